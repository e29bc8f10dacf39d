import { TextField } from '../../../components';
import { SIGNED_KEYBOARD_TYPE } from '../../../constants/keyboards';

export default function SignedAmountField(props) {
  return (
    <TextField type="verbatim" selectTextOnFocus keyboardType={SIGNED_KEYBOARD_TYPE} {...props} />
  );
}
