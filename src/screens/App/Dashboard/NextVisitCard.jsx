import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  ContactButtons,
  MessageButton,
  OrderStatusBadge,
  Row,
  Text,
  TextButton,
  Touchable,
} from '../../../components';
import { SCHEDULE_ICON } from '../../../constants/orders';
import { useCustomer } from '../../../hooks/customers/useCustomers';
import { useOrder } from '../../../hooks/orders/useOrders';
import { useCurrentUser } from '../../../stores/sessionStore';
import { spacing } from '../../../themes';
import { formatInstant, getBusinessDate } from '../../../utils/dates';
import { getSiteAddress } from '../../../utils/orders';
import { joinDetails } from '../../../utils/text';

export default function NextVisitCard({ visit }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { id: orderId, customerId } = visit;
  const isOwnVisit = useCurrentUser().id === visit.technicianId;
  const customer = useCustomer(customerId).data;
  // A list row has no `siteAddress`, so the destination is unknown until the order is loaded.
  const order = useOrder(orderId).data;
  const address = order && getSiteAddress(order, customer);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('OrderDetail', { orderId })}>
        <Row>
          <Text fill variant="label" color="textSecondary">
            {joinDetails(t('nextVisit'), formatInstant(visit.scheduledAt))}
          </Text>
          <OrderStatusBadge status={visit.status} />
        </Row>
        <Text variant="heading" numberOfLines={2}>
          {visit.customerName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails(address, visit.fault)}
        </Text>
        {!isOwnVisit && (
          <Text variant="caption" color="textSecondary">
            {t('orders:fields.technician')}: {visit.technicianName ?? t('orders:unassigned')}
          </Text>
        )}
      </Touchable>
      <ContactButtons phone={customer?.phone} address={address} style={styles.buttons}>
        {Boolean(customer?.phone || customer?.email) && (
          <MessageButton
            label={isOwnVisit ? t('onMyWay') : undefined}
            customerId={customerId}
            orderId={orderId}
            templateKey="on_my_way"
          />
        )}
      </ContactButtons>
      <TextButton
        icon={SCHEDULE_ICON}
        label={t('schedule:open')}
        onPress={() =>
          navigation.navigate('Schedule', { date: getBusinessDate(visit.scheduledAt) })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  buttons: { flexWrap: 'wrap', rowGap: spacing.sm },
});
