import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CustomerPickerField, DeviceFields, FormScreen, QueryBoundary } from '../../../components';
import { useDraftForm } from '../../../hooks/common/useDraft';
import { useDevice, useDeviceWrites } from '../../../hooks/devices/useDevices';
import { getInitialValues } from '../../../utils/formValues';
import { deviceSchema, EMPTY_DEVICE, newDeviceSchema } from '../../../validation/devices';
import ServiceFields from './ServiceFields';

const MERGE_RULES = { linkedFields: [['serviceIntervalMonths', 'nextServiceDate']] };

function NewDeviceForm({ initialCustomer = null, serial = '' }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const { createDevice } = useDeviceWrites();
  const form = useDraftForm({
    draftKey: ['newDevice', initialCustomer?.id, serial].join(':'),
    initialValues: { ...EMPTY_DEVICE, serial, customer: initialCustomer },
    validationSchema: newDeviceSchema,
    onSubmit: ({ customer, ...values }, _changes, { recordId }) =>
      createDevice(customer, { ...values, id: recordId }),
  });
  return (
    <FormScreen
      form={form}
      title={t('new')}
      submitLabel={t('save')}
      successMessage={t('saved')}
      onSubmitted={({ id }) => navigation.replace('DeviceDetail', { deviceId: id })}
    >
      <CustomerPickerField label={t('owner')} />
      <DeviceFields />
      <ServiceFields />
    </FormScreen>
  );
}

function EditDeviceForm({ device }) {
  const { t } = useTranslation('devices');
  const { updateDevice } = useDeviceWrites();
  const form = useDraftForm({
    draftKey: `device:${device.id}`,
    hasServerValues: true,
    mergeRules: MERGE_RULES,
    initialValues: getInitialValues(EMPTY_DEVICE, device),
    validationSchema: deviceSchema,
    onSubmit: (_values, changes) => updateDevice(device, changes),
  });
  return (
    <FormScreen
      form={form}
      title={t('edit')}
      subtitle={device.customerName}
      submitLabel={t('save')}
      successMessage={t('saved')}
    >
      <DeviceFields hasCounter={false} />
      <ServiceFields />
    </FormScreen>
  );
}

/** Params: `deviceId` to edit, or an optional `customer` and `serial` for a new device. */
export default function DeviceEditorScreen({ route }) {
  const { t } = useTranslation('devices');
  const { deviceId, customer, serial } = route.params ?? {};
  const deviceQuery = useDevice(deviceId);
  if (!deviceId) return <NewDeviceForm initialCustomer={customer} serial={serial} />;
  return (
    <QueryBoundary query={deviceQuery} screenTitle={t('edit')}>
      {(device) => <EditDeviceForm device={device} />}
    </QueryBoundary>
  );
}
