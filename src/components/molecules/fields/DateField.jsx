import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { formatDate } from '../../../utils/dates';
import DatePicker from '../DatePicker';
import PickerButton from '../PickerButton';
import { useFormField } from './useFormField';

/** Its value is a "YYYY-MM-DD" string, or null. `defaultDate` shows in place of null. */
export default function DateField({ name, label, isOptional, defaultDate, ...props }) {
  const { value, setValue, errorText } = useFormField(name);
  const picker = useDisclosure();
  const date = value ?? defaultDate;
  return (
    <>
      <PickerButton
        {...props}
        label={label}
        valueText={date && formatDate(date)}
        icon="calendar-outline"
        errorText={errorText}
        onPress={picker.open}
        onClear={isOptional && value ? () => setValue(null) : undefined}
      />
      {picker.isOpen && (
        <DatePicker label={label} value={date} onChange={setValue} onClose={picker.close} />
      )}
    </>
  );
}
