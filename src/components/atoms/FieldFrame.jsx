import { StyleSheet, View } from 'react-native';

import { FIELD_HEIGHT, FIELD_LABEL_MARGIN, radius, spacing } from '../../themes';
import { useStyles } from '../../themes/useStyles';
import Icon from './Icon';
import Text from './Text';

/** The look of an outlined input, for a field whose value is picked instead of typed. */
export default function FieldFrame({ label, valueText, icon, hasError }) {
  const styles = useStyles(createStyles);
  const labelColor = hasError ? 'red' : 'textSecondary';
  return (
    <View style={[styles.frame, hasError && styles.errorFrame]}>
      {Boolean(valueText) && (
        <Text variant="small" color={labelColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
      <Text fill color={valueText ? 'text' : labelColor} numberOfLines={2}>
        {valueText || label}
      </Text>
      <View style={styles.icon}>{icon && <Icon name={icon} />}</View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      minHeight: FIELD_HEIGHT,
      marginTop: FIELD_LABEL_MARGIN,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingLeft: 15,
      paddingRight: 14,
      paddingVertical: 10,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    errorFrame: { borderColor: colors.error, borderWidth: 2 },
    label: {
      position: 'absolute',
      top: -9,
      left: 10,
      paddingHorizontal: 5,
      backgroundColor: colors.surface,
    },
    icon: { width: 22 },
  });
