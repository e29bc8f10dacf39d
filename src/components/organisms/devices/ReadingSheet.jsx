import { useTranslation } from 'react-i18next';

import { COUNTER_ICON, DEFAULT_COUNTER_NAME, MAX_COUNTER_COUNT } from '../../../constants/counters';
import { useForm } from '../../../hooks/common/useForm';
import { useCreateReadings, useKnownReadings } from '../../../hooks/devices/useReadings';
import { showSnackbar } from '../../../stores/feedbackStore';
import { findAdjacentReadings } from '../../../utils/counters';
import { getToday } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { createReadingsSchema } from '../../../validation/readings';
import Row from '../../atoms/Row';
import TextButton from '../../atoms/TextButton';
import DateField from '../../molecules/fields/DateField';
import FormSheet from '../forms/FormSheet';
import ReadingFields from './ReadingFields';

const EMPTY_ROW = { counterName: '', value: '', isCounterReplaced: false, initialValue: '' };

function buildInitialRows(counters) {
  if (counters.length === 0)
    return [{ ...EMPTY_ROW, counterName: DEFAULT_COUNTER_NAME, isNewCounter: true }];
  return counters.map(({ id, name }) => ({ ...EMPTY_ROW, counterId: id, counterName: name }));
}

function convertRow({ counterId, counterName, value, isCounterReplaced, initialValue }) {
  return {
    counterId,
    counterName,
    value,
    ...(isCounterReplaced && { isCounterReplaced, initialValue }),
  };
}

/** Queues a reading for each counter of `device` that the user fills in. */
export default function ReadingSheet({ device, initialDate = getToday(), onClose }) {
  const { t } = useTranslation('devices');
  const knownReadings = useKnownReadings(device);
  const createReadings = useCreateReadings(device);
  const form = useForm({
    initialValues: { date: initialDate, readings: buildInitialRows(device.counters) },
    validationSchema: createReadingsSchema(knownReadings),
    async onSubmit({ readings, date }) {
      await createReadings(readings.filter(({ value }) => value !== null).map(convertRow), date);
      showSnackbar(t('readings.saved'));
    },
  });
  const { readings: rows } = form.values;

  return (
    <FormSheet
      form={form}
      icon={COUNTER_ICON}
      title={t('readings.title')}
      subtitle={joinDetails(device.name, device.serial)}
      submitLabel={t('readings.save')}
      onClose={onClose}
    >
      <DateField name="date" label={t('readings.date')} />
      {rows.map(({ counterName }, index) => (
        <ReadingFields
          key={index}
          name={`readings.${index}`}
          previousReading={
            findAdjacentReadings(knownReadings, { counterName, date: form.values.date }).previous
          }
        />
      ))}
      {rows.length < MAX_COUNTER_COUNT && (
        <Row>
          <TextButton
            icon="plus"
            label={t('counters.add')}
            onPress={() =>
              form.setFieldValue('readings', [...rows, { ...EMPTY_ROW, isNewCounter: true }])
            }
          />
        </Row>
      )}
    </FormSheet>
  );
}
