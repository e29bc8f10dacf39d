import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  ContactButtons,
  CustomerRow,
  DeviceRow,
  MessageButton,
  MessageRow,
} from '../../../../components';
import { useCustomer } from '../../../../hooks/customers/useCustomers';
import { useDevice } from '../../../../hooks/devices/useDevices';
import { useMessageList } from '../../../../hooks/messages/useMessages';
import { spacing } from '../../../../themes';
import { getSuggestedTemplateKey } from '../../../../utils/messages';
import { getSiteAddress } from '../../../../utils/orders';

/** The order's customer, device and last message. Its own copy of a name shows during loading. */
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
  const lastMessage = useMessageList({ orderId: order.id, limit: 1 }).items?.[0];

  return (
    <Card isList>
      <View>
        <CustomerRow
          customer={customer}
          {...(address && { subtitle: address })}
          onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        />
        <ContactButtons phone={customer.phone} address={address} style={styles.contactButtons}>
          <MessageButton
            customerId={customerId}
            orderId={order.id}
            templateKey={getSuggestedTemplateKey(order)}
          />
        </ContactButtons>
      </View>
      {Boolean(deviceId) && <DeviceRow device={device} />}
      {lastMessage && <MessageRow message={lastMessage} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  contactButtons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
