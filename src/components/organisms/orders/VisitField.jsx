import { useFormikContext } from 'formik';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../../hooks/common/useDisclosure';
import {
  buildBusinessInstant,
  formatDate,
  formatDuration,
  getBusinessDate,
  getBusinessTime,
} from '../../../utils/dates';
import { getDefaultVisitStart } from '../../../utils/schedule';
import Column from '../../atoms/Column';
import Row from '../../atoms/Row';
import DatePicker from '../../molecules/DatePicker';
import SelectField from '../../molecules/fields/SelectField';
import { useFormField } from '../../molecules/fields/useFormField';
import PickerButton from '../../molecules/PickerButton';
import Select from '../../molecules/Select';
import AvailabilityNotice from './AvailabilityNotice';

const DURATIONS_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 360, 480];
const TIMES = range(5, 23).flatMap((hour) =>
  ['00', '15', '30', '45'].map((minute) => `${String(hour).padStart(2, '0')}:${minute}`),
);

/**
 * Edits the form's `scheduledAt` and `durationMinutes`, and shows whether its `technicianId` is
 * free then. `orderId` is absent for a new order.
 */
export default function VisitField({ orderId }) {
  const { t } = useTranslation('orders');
  const { value: scheduledAt, setValue, errorText } = useFormField('scheduledAt');
  const { durationMinutes, technicianId } = useFormikContext().values;
  const picker = useDisclosure();
  const date = scheduledAt && getBusinessDate(scheduledAt);
  const time = scheduledAt && getBusinessTime(scheduledAt);

  function changeDate(newDate) {
    setValue(time ? buildBusinessInstant(newDate, time) : getDefaultVisitStart(newDate));
  }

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
              onChange={(newTime) => setValue(buildBusinessInstant(date, newTime))}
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
      {Boolean(scheduledAt && technicianId) && (
        <AvailabilityNotice visit={{ id: orderId, technicianId, scheduledAt, durationMinutes }} />
      )}
      {picker.isOpen && (
        <DatePicker
          label={t('fields.visitDate')}
          value={date}
          onChange={changeDate}
          onClose={picker.close}
        />
      )}
    </>
  );
}
