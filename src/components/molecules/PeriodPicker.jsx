import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';

import { serializeDate } from '../../utils/dates';

/** A calendar for a `{ dateFrom, dateTo }` period, open while it is mounted. */
export default function PeriodPicker({ value: { dateFrom, dateTo }, onChange, onClose }) {
  const { i18n } = useTranslation();

  function confirmPeriod({ startDate, endDate }) {
    onClose();
    if (startDate)
      onChange({ dateFrom: serializeDate(startDate), dateTo: serializeDate(endDate ?? startDate) });
  }

  return (
    <DatePickerModal
      visible
      mode="range"
      startWeekOnMonday
      locale={i18n.language}
      startDate={dateFrom ? parseISO(dateFrom) : undefined}
      endDate={dateTo ? parseISO(dateTo) : undefined}
      onConfirm={confirmPeriod}
      onDismiss={onClose}
    />
  );
}
