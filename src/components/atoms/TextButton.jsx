import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../../themes';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function TextButton({ label, icon, color = 'primary', disabled, onPress }) {
  const foreground = disabled ? 'onSurfaceDisabled' : color;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
