import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { formatDate } from '../../../utils/dates';
import DatePicker from '../DatePicker';
import PickerButton from '../PickerButton';
import { useFormField } from './useFormField';

/** Its value is a "YYYY-MM-DD" string, or null. */
export default function DateField({ name, label, isOptional, ...props }) {
  const { value, setValue, errorText } = useFormField(name);
  const picker = useDisclosure();
  return (
    <>
      <PickerButton
        {...props}
        label={label}
        valueText={value && formatDate(value)}
        icon="calendar-outline"
        errorText={errorText}
        onPress={picker.open}
        onClear={isOptional ? () => setValue(null) : undefined}
      />
      {picker.isOpen && (
        <DatePicker label={label} value={value} onChange={setValue} onClose={picker.close} />
      )}
    </>
  );
}
