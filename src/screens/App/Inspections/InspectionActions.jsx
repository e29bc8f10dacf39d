import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, ListRow, MessageButton, OrderStatusBadge } from '../../../components';
import { useCreateInspection } from '../../../hooks/inspections/useInspections';
import { showError, showSnackbar } from '../../../stores/feedbackStore';
import { spacing } from '../../../themes';
import { formatVisit } from '../../../utils/orders';
import { abbreviateName, joinDetails } from '../../../utils/text';

function OpenOrderRow({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="wrench-outline"
      title={order.number ?? t('numberPending')}
      subtitle={joinDetails(
        order.scheduledAt ? formatVisit(order) : t('notScheduled'),
        order.technicianName && abbreviateName(order.technicianName),
      )}
      syncState={order.syncState}
      trailing={<OrderStatusBadge status={order.status} />}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}

/** A card's row with the device's `openOrder`, or else with the buttons that arrange one. */
export default function InspectionActions({ device, openOrder, canRemind }) {
  const { t } = useTranslation('schedule');
  const createInspection = useCreateInspection();
  const isCreatingRef = useRef(false);

  // The ref changes at once, so the second tap of a double tap finds it set.
  async function createOrderOnce() {
    if (isCreatingRef.current) return;
    isCreatingRef.current = true;
    await createInspection(device).then(() => showSnackbar(t('orders:created')), showError);
    isCreatingRef.current = false;
  }

  if (openOrder) return <OpenOrderRow order={openOrder} />;
  return (
    <ButtonRow style={styles.buttons}>
      {canRemind && (
        <MessageButton
          label={t('due.remind')}
          customerId={device.customerId}
          deviceId={device.id}
          templateKey="service_due"
        />
      )}
      <Button
        fill
        isCompact
        variant="tonal"
        icon="plus"
        label={t('due.createOrder')}
        onPress={createOrderOnce}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.lg, paddingVertical: 9 },
});
