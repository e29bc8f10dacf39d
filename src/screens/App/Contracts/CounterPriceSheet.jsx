import { useTranslation } from 'react-i18next';

import { Button, FormSheet, SelectField, TextField } from '../../../components';
import { useForm } from '../../../hooks/common/useForm';
import { useDevice } from '../../../hooks/devices/useDevices';
import { isSameCounterName } from '../../../utils/counters';
import { formatDecimalInput } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/text';
import { createCounterPriceSchema } from '../../../validation/contracts';

/** Edits `price`, or adds one if that is absent. `devices` are those that it can belong to. */
export default function CounterPriceSheet({
  price,
  otherPrices,
  devices,
  onSave,
  onRemove,
  onClose,
}) {
  const { t } = useTranslation('contracts');
  const form = useForm({
    initialValues: {
      deviceId: price?.deviceId ?? (devices.length === 1 ? devices[0].id : null),
      counterName: price?.counterName ?? '',
      includedUnits: price?.includedUnits ?? '',
      unitNet: formatDecimalInput(price?.unitNet),
    },
    validationSchema: createCounterPriceSchema(otherPrices),
    onSubmit(values) {
      const device = devices.find(({ id }) => id === values.deviceId);
      return onSave({
        ...price,
        ...values,
        includedUnits: values.includedUnits ?? 0,
        ...(device && { deviceName: device.name, deviceSerial: device.serial }),
      });
    },
  });
  const { deviceId, counterName } = form.values;
  const counterNames = useDevice(deviceId).data?.counters.map(({ name }) => name);
  const isNewCounter =
    Boolean(counterName) &&
    counterNames?.every((name) => !isSameCounterName(name, counterName.trim()));

  return (
    <FormSheet
      form={form}
      title={t('prices.price')}
      submitLabel={t('actions.done')}
      footer={price && <Button variant="danger" label={t('prices.remove')} onPress={onRemove} />}
      onClose={onClose}
    >
      <SelectField
        name="deviceId"
        label={t('devices:device')}
        options={devices.map(({ id, name, serial }) => ({
          value: id,
          label: joinDetails(name, serial),
        }))}
      />
      <TextField
        name="counterName"
        label={t('devices:counters.name')}
        placeholder={t('prices.namePlaceholder')}
        suggestions={counterNames}
        hint={isNewCounter && t('prices.newCounterHint')}
      />
      <TextField name="includedUnits" type="integer" label={t('prices.includedUnits')} />
      <TextField
        name="unitNet"
        type="decimal"
        suffix="zł"
        label={t('prices.unitNet')}
        hint={t('prices.unitNetHint')}
      />
    </FormSheet>
  );
}
