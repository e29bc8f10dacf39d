import unionBy from 'lodash/unionBy';
import xorBy from 'lodash/xorBy';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CheckboxIcon,
  DeviceRow,
  EmptyCard,
  ErrorNotice,
  FieldMessage,
  RecordPicker,
  Section,
  Skeleton,
  useFormField,
} from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useDeviceList } from '../../../hooks/devices/useDevices';

const MAX_INLINE_DEVICE_COUNT = 6;

/** Its value is a list of the customer's devices. A search holds those that do not fit inline. */
export default function CoveredDevicesField({ customerId }) {
  const { t } = useTranslation('contracts');
  const { value: coveredDevices, setValue } = useFormField('devices');
  const picker = useDisclosure();
  const { items: devices, error } = useDeviceList({ customerId });
  const inlineDevices = unionBy(devices?.slice(0, MAX_INLINE_DEVICE_COUNT), coveredDevices, 'id');
  const searchAction = devices?.length > MAX_INLINE_DEVICE_COUNT && {
    label: t('filters.all'),
    icon: 'magnify',
    onPress: picker.open,
  };

  function renderDevice(device) {
    const isCovered = coveredDevices.some(({ id }) => id === device.id);
    return (
      <DeviceRow
        key={device.id}
        role="checkbox"
        aria-checked={isCovered}
        device={device}
        trailing={<CheckboxIcon isChecked={isCovered} size={22} />}
        onPress={() => setValue(xorBy(coveredDevices, [device], 'id'))}
      />
    );
  }

  function renderInlineDevices() {
    if (inlineDevices.length > 0) return <Card isList>{inlineDevices.map(renderDevice)}</Card>;
    if (devices) return <EmptyCard message={t('noCustomerDevices')} />;
    return error ? <ErrorNotice error={error} /> : <Skeleton rowCount={1} />;
  }

  return (
    <Section isMinor title={t('fields.devices')} action={searchAction}>
      {renderInlineDevices()}
      <FieldMessage hint={t('devicesHint')} />
      {picker.isOpen && (
        <RecordPicker
          title={t('selectedDevices', { deviceCount: coveredDevices.length })}
          searchPlaceholder={t('devices:searchPlaceholder')}
          useList={useDeviceList}
          filters={{ customerId }}
          renderItem={renderDevice}
          emptyState={{ icon: 'devices', title: t('devices:emptyTitle') }}
          onClose={picker.close}
        />
      )}
    </Section>
  );
}
