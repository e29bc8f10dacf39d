import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIELD_LABEL_MARGIN, spacing } from '../../themes';
import FieldFrame from '../atoms/FieldFrame';
import FieldMessage from '../atoms/FieldMessage';
import IconButton from '../atoms/IconButton';
import Touchable from '../atoms/Touchable';

/** A field that opens a picker. With `onClear`, a chosen value can be removed. */
export default function PickerButton({
  label,
  valueText,
  icon,
  errorText,
  hint,
  fill,
  disabled,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const isClearable = Boolean(onClear && valueText) && !disabled;
  return (
    <View style={fill && styles.fill}>
      <Touchable
        aria-label={valueText ? `${label}: ${valueText}` : label}
        disabled={disabled}
        onPress={() => onPress()}
      >
        <FieldFrame
          label={label}
          valueText={valueText}
          icon={isClearable || disabled ? null : icon}
          hasError={Boolean(errorText)}
        />
      </Touchable>
      {isClearable && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            size={20}
            color="textSecondary"
            label={t('actions.clearField', { label })}
            onPress={() => onClear()}
          />
        </View>
      )}
      <FieldMessage errorText={errorText} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clearButton: { position: 'absolute', top: FIELD_LABEL_MARGIN + spacing.xs, right: spacing.xs },
});
