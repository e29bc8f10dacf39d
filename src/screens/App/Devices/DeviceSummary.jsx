import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, ListRow, Section } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { isUnderWarranty } from '../../../utils/devices';
import DeviceServiceCard from '../Inspections/DeviceServiceCard';
import CountersSection from './CountersSection';
import DeviceContractsCard from './DeviceContractsCard';

export default function DeviceSummary({ device, onEnterReadings }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const { customerId, warrantyEnd } = device;
  const warrantyText =
    warrantyEnd &&
    t(isUnderWarranty(device) ? 'warrantyUntil' : 'warrantyEnded', {
      date: formatDate(warrantyEnd),
    });

  return (
    <>
      <Card>
        <DetailRow label={t('fields.kind')} value={device.kind} />
        <DetailRow label={t('fields.make')} value={device.make} />
        <DetailRow label={t('fields.model')} value={device.model} />
        <DetailRow label={t('fields.serial')} value={device.serial} />
        <DetailRow label={t('warranty')} value={warrantyText} />
      </Card>
      <Card isList>
        <ListRow
          icon="card-account-details-outline"
          title={device.customerName}
          subtitle={t('owner')}
          onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        />
      </Card>
      <DeviceContractsCard device={device} />
      <CountersSection device={device} onEnterReadings={onEnterReadings} />
      <DeviceServiceCard device={device} />
      <Section title={t('serviceHistory')} />
    </>
  );
}
