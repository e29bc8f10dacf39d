import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DeviceRow, PagedList } from '../../../components';
import { useDeviceList } from '../../../hooks/devices/useDevices';

export default function CustomerDevicesTab({ customer }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  return (
    <PagedList
      list={useDeviceList({ customerId: customer.id })}
      renderItem={(device) => <DeviceRow device={device} />}
      emptyState={{ icon: 'devices', title: t('emptyTitle'), message: t('emptyMessage') }}
      createAction={{
        label: t('new'),
        onPress: () => navigation.navigate('DeviceEditor', { customer }),
      }}
    />
  );
}
