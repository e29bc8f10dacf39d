import { StyleSheet, View } from 'react-native';

import { radius, spacing, TOUCH_TARGET_SIZE } from '../../themes';
import { useStyles } from '../../themes/useStyles';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** With `isSelected` it is a choice, with `hasMenu` it opens one, and otherwise it is a button. */
export default function Chip({ label, icon, isIconOnly, isSelected, hasMenu, onPress }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  const isChoice = isSelected !== undefined && !hasMenu;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isChoice ? isSelected : undefined}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        {!isIconOnly && (
          <Text variant="label" color={color} numberOfLines={1}>
            {label}
          </Text>
        )}
        {hasMenu && <Icon name="menu-down" size={18} color={color} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    touchTarget: { minHeight: TOUCH_TARGET_SIZE, maxWidth: 300, justifyContent: 'center' },
    chip: {
      minHeight: 34,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  });
