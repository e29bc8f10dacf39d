import { Platform } from 'react-native';

import { TextField } from '../../../components';

// The decimal keypad has no minus key.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

export default function SignedAmountField(props) {
  return <TextField type="verbatim" selectTextOnFocus keyboardType={KEYBOARD_TYPE} {...props} />;
}
