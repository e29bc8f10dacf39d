import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDeviceKindDetail, isUnderWarranty } from '../../../utils/devices';
import { joinDetails } from '../../../utils/text';
import Badge from '../../atoms/Badge';
import ListRow from '../../molecules/ListRow';

/** Opens the device's card, unless `onPress` is given. */
export default function DeviceRow({ device, showsOwner, ...props }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="devices"
      title={device.name}
      subtitle={joinDetails(
        showsOwner ? device.customerName : getDeviceKindDetail(device),
        device.serial && `S/N\u00A0${device.serial}`,
      )}
      syncState={device.syncState}
      badge={isUnderWarranty(device) && <Badge tone="green" label={t('warranty')} />}
      onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
      {...props}
    />
  );
}
