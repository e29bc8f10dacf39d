import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';

import { serializeDate } from '../../utils/dates';

/** A calendar, open while it is mounted. Tapping a day chooses it. */
export default function DatePicker({ label, value, onChange, onClose }) {
  const { i18n } = useTranslation();

  function selectDate({ date }) {
    onClose();
    if (date) onChange(serializeDate(date));
  }

  return (
    <DatePickerModal
      visible
      mode="single"
      startWeekOnMonday
      allowEditing={false}
      inputEnabled={false}
      locale={i18n.language}
      label={label}
      date={value ? parseISO(value) : undefined}
      onChange={selectDate}
      onConfirm={selectDate}
      onDismiss={onClose}
    />
  );
}
