import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../themes';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color = 'primary',
  size = 24,
  disabled,
  onPress,
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
