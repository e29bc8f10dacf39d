import { StyleSheet, View } from 'react-native';

import { radius, spacing, TOUCH_TARGET_SIZE } from '../../themes';
import { useStyles } from '../../themes/useStyles';
import Icon from '../atoms/Icon';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';

/** One of a few `options` of `{ value, label, icon }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text variant="label" color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, dark }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radius.card,
      backgroundColor: colors.surfaceVariant,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: TOUCH_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.card,
      borderWidth: 3,
      borderColor: colors.surfaceVariant,
    },
    selected: { backgroundColor: dark ? colors.headerField : colors.surface },
  });
