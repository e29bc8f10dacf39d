import { parseISO } from 'date-fns/parseISO';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/common/useDisclosure';
import { formatDate, formatDuration } from '../../utils/dates';
import Column from '../atoms/Column';
import Row from '../atoms/Row';
import DatePicker from '../molecules/DatePicker';
import SelectField from '../molecules/fields/SelectField';
import { useFormField } from '../molecules/fields/useFormField';
import PickerButton from '../molecules/PickerButton';
import Select from '../molecules/Select';

const DEFAULT_TIME = '09:00';
const DURATIONS_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 360, 480];
const TIMES = range(5, 23).flatMap((hour) =>
  ['00', '15', '30', '45'].map((minute) => `${String(hour).padStart(2, '0')}:${minute}`),
);

/** Edits the form's `scheduledAt` and `durationMinutes`, in the phone's time zone. */
export default function VisitField() {
  const { t } = useTranslation('orders');
  const { value: scheduledAt, setValue, errorText } = useFormField('scheduledAt');
  const { value: durationMinutes } = useFormField('durationMinutes');
  const picker = useDisclosure();
  const date = scheduledAt && formatDate(scheduledAt, 'yyyy-MM-dd');
  const time = scheduledAt ? formatDate(scheduledAt, 'HH:mm') : DEFAULT_TIME;
  const setStart = (newDate, newTime) => setValue(parseISO(`${newDate}T${newTime}`).toISOString());

  return (
    <>
      <PickerButton
        label={t('fields.visitDate')}
        valueText={date && formatDate(date, 'EEEE, d MMM yyyy')}
        icon="calendar-clock-outline"
        errorText={errorText}
        onPress={picker.open}
        onClear={() => setValue(null)}
      />
      {Boolean(scheduledAt) && (
        <Row gap="md">
          <Column fill>
            <Select
              label={t('fields.visitTime')}
              options={sortBy(union(TIMES, [time])).map((value) => ({ value, label: value }))}
              value={time}
              onChange={(newTime) => setStart(date, newTime)}
            />
          </Column>
          <SelectField
            fill
            name="durationMinutes"
            label={t('fields.duration')}
            options={sortBy(union(DURATIONS_MINUTES, [durationMinutes])).map((value) => ({
              value,
              label: formatDuration(value),
            }))}
          />
        </Row>
      )}
      {picker.isOpen && (
        <DatePicker
          label={t('fields.visitDate')}
          value={date}
          onChange={(newDate) => setStart(newDate, time)}
          onClose={picker.close}
        />
      )}
    </>
  );
}
