import { useTranslation } from 'react-i18next';

import { DeviceFields, FormSheet } from '../../../../components';
import { useForm } from '../../../../hooks/common/useForm';
import { useDeviceWrites } from '../../../../hooks/devices/useDevices';
import { deviceSchema, EMPTY_DEVICE } from '../../../../validation/devices';

export default function NewDeviceSheet({ customer, serial, onCreate, onClose }) {
  const { t } = useTranslation('devices');
  const { createDevice } = useDeviceWrites();
  const form = useForm({
    initialValues: { ...EMPTY_DEVICE, serial },
    validationSchema: deviceSchema,
    onSubmit: async (values) => onCreate(await createDevice(customer, values)),
  });
  return (
    <FormSheet
      form={form}
      title={t('new')}
      subtitle={customer.name}
      submitLabel={t('save')}
      onClose={onClose}
    >
      <DeviceFields />
    </FormSheet>
  );
}
