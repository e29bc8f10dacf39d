import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';

import {
  FIELD_HEIGHT,
  FIELD_LABEL_MARGIN,
  radius,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
} from '../../themes';
import FieldMessage from './FieldMessage';

/** A text input outside a form. `trailing` is an icon, a button or a unit at its right edge. */
export default function OutlinedInput({
  label,
  isLabelHidden,
  errorText,
  hasError = Boolean(errorText),
  hint,
  trailing,
  fill,
  multiline,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <View style={fill && styles.fill}>
      <TextInput
        {...props}
        mode="outlined"
        label={isLabelHidden ? undefined : label}
        aria-label={label}
        error={hasError}
        multiline={multiline}
        outlineStyle={styles.outline}
        contentStyle={[
          multiline && styles.multilineContent,
          trailing && styles.contentBeforeTrailing,
        ]}
        style={[styles.input, !multiline && styles.singleLine, { backgroundColor: colors.surface }]}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      <FieldMessage errorText={errorText} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  input: { fontSize: typography.body.fontSize },
  // Paper draws the outline 2 pt taller than `height`.
  singleLine: { height: FIELD_HEIGHT - 2 },
  multilineContent: { minHeight: 96, paddingTop: spacing.lg },
  contentBeforeTrailing: { paddingRight: TOUCH_TARGET_SIZE + spacing.xs },
  outline: { borderRadius: radius.input },
  trailing: {
    position: 'absolute',
    top: FIELD_LABEL_MARGIN,
    right: spacing.xs,
    height: FIELD_HEIGHT,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
