import { Pressable, StyleSheet } from 'react-native';

/** A button with its own layout, which dims while it is pressed. */
export default function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable {...props} role={role} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
