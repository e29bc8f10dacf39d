import { Platform } from 'react-native';

// The decimal keypad has no minus key.
export const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});
