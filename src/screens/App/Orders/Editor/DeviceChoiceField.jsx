import unionBy from 'lodash/unionBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  DeviceRow,
  Overlay,
  RecordPicker,
  RecordScanner,
  Row,
  Section,
  useFormField,
} from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useDeviceList } from '../../../../hooks/devices/useDevices';
import { joinDetails } from '../../../../utils/text';
import NewDeviceSheet from './NewDeviceSheet';

const MAX_CHIP_COUNT = 5;

/** Adds the serial number where the customer has two devices of the same name. */
function getChipLabel(device, devices) {
  const isAmbiguous = devices.some(({ id, name }) => name === device.name && id !== device.id);
  return joinDetails(device.name, isAmbiguous && device.serial);
}

export default function DeviceChoiceField({ customer, onSelect }) {
  const { t } = useTranslation('devices');
  const { value, setValue } = useFormField('device');
  const picker = useDisclosure();
  const scanner = useDisclosure();
  const [newDeviceSerial, setNewDeviceSerial] = useState(null);
  const filters = { customerId: customer.id };
  const devices = useDeviceList(filters).items ?? [];
  const chipDevices = unionBy(devices.slice(0, MAX_CHIP_COUNT), value ? [value] : [], 'id');

  function selectDevice(device) {
    picker.close();
    scanner.close();
    setValue(device);
    onSelect();
  }

  function createScannedDevice(serial) {
    scanner.close();
    setNewDeviceSerial(serial);
  }

  return (
    <Section isMinor title={t('orders:fields.optionalDevice')}>
      <Row wrap>
        {chipDevices.map((device) => (
          <Chip
            key={device.id}
            label={getChipLabel(device, devices)}
            isSelected={device.id === value?.id}
            onPress={() => (device.id === value?.id ? setValue(null) : selectDevice(device))}
          />
        ))}
        {devices.length > MAX_CHIP_COUNT && (
          <Chip icon="magnify" label={t('showAll')} onPress={picker.open} />
        )}
        <Chip icon="barcode-scan" label={t('scanner:title')} onPress={scanner.open} />
        <Chip
          icon="plus"
          label={t('new')}
          isIconOnly={devices.length > 0}
          onPress={() => setNewDeviceSerial('')}
        />
      </Row>
      {picker.isOpen && (
        <RecordPicker
          title={t('choose')}
          searchPlaceholder={t('searchPlaceholder')}
          useList={useDeviceList}
          filters={filters}
          renderItem={(device) => (
            <DeviceRow device={device} trailing={null} onPress={() => selectDevice(device)} />
          )}
          emptyState={{ icon: 'devices', title: t('emptyTitle') }}
          onClose={picker.close}
        />
      )}
      {scanner.isOpen && (
        <Overlay label={t('scanner:scanSerial')} onClose={scanner.close}>
          <RecordScanner
            kinds={['device']}
            title={t('scanner:scanSerial')}
            notFoundTitle={t('scanner:notFound.device')}
            filterMatch={({ record }) => record.customerId === customer.id}
            createActions={[{ label: t('new'), onPress: createScannedDevice }]}
            onMatch={({ record }) => selectDevice(record)}
            onClose={scanner.close}
          />
        </Overlay>
      )}
      {newDeviceSerial !== null && (
        <NewDeviceSheet
          customer={customer}
          serial={newDeviceSerial}
          onCreate={selectDevice}
          onClose={() => setNewDeviceSerial(null)}
        />
      )}
    </Section>
  );
}
