import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card, ContactButtons, CustomerRow, DeviceRow } from '../../../../components';
import { useCustomer } from '../../../../hooks/customers/useCustomers';
import { useDevice } from '../../../../hooks/devices/useDevices';
import { spacing } from '../../../../themes';
import { getSiteAddress } from '../../../../utils/orders';

/** The order's customer and device. The order's own copy of their names shows until they load. */
export default function CustomerCard({ order }) {
  const navigation = useNavigation();
  const { customerId, deviceId } = order;
  const customer = useCustomer(customerId).data ?? { name: order.customerName };
  const device = useDevice(deviceId).data ?? {
    id: deviceId,
    name: order.deviceName,
    serial: order.deviceSerial,
  };
  const address = getSiteAddress(order, customer);

  return (
    <Card isList>
      <View>
        <CustomerRow
          customer={customer}
          {...(address && { subtitle: address })}
          onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        />
        <ContactButtons phone={customer.phone} address={address} style={styles.contactButtons} />
      </View>
      {Boolean(deviceId) && <DeviceRow device={device} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  contactButtons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
