import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  Card,
  ContactButtons,
  ListRow,
  OrderPlanSheet,
  OverlapNotice,
  Row,
} from '../../../components';
import { LOCATION_ICONS, OPEN_STATUSES } from '../../../constants/orders';
import { useCustomer } from '../../../hooks/customers/useCustomers';
import { useOwnTechnicianId } from '../../../hooks/schedule/useSchedule';
import { formatVisit, getSiteAddress } from '../../../utils/orders';
import { joinDetails } from '../../../utils/text';

/** A visit's details, with its `overlaps`. Reschedule replaces it with the plan form. */
export default function VisitSheet({ visit, overlaps, onClose }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const customer = useCustomer(visit.customerId).data;
  const ownTechnicianId = useOwnTechnicianId();
  const [isRescheduling, setIsRescheduling] = useState(false);
  const canReschedule =
    OPEN_STATUSES.includes(visit.status) &&
    (!ownTechnicianId || ownTechnicianId === visit.technicianId);

  // An order that is not synced yet has no `visitAddress`.
  const address =
    visit.location === 'mobile' ? (visit.visitAddress ?? getSiteAddress(visit, customer)) : null;

  function openOrder() {
    onClose();
    navigation.navigate('OrderDetail', { orderId: visit.id });
  }

  if (isRescheduling) return <OrderPlanSheet order={visit} onClose={onClose} />;
  return (
    <BottomSheet
      title={visit.customerName}
      subtitle={joinDetails(visit.number ?? t('numberPending'), t(`statuses.${visit.status}`))}
      onClose={onClose}
      footer={
        <Row align="stretch">
          {canReschedule && (
            <Button
              fill
              variant="outlined"
              icon="calendar-edit"
              label={t('schedule:reschedule')}
              onPress={() => setIsRescheduling(true)}
            />
          )}
          <Button fill label={t('schedule:openOrder')} onPress={openOrder} />
        </Row>
      }
    >
      {overlaps.length > 0 && <OverlapNotice visits={overlaps} />}
      <Card isList>
        <ListRow
          icon="calendar-clock-outline"
          title={formatVisit(visit)}
          subtitle={visit.technicianName ?? t('unassigned')}
          syncState={visit.syncState}
        />
        <ListRow icon="wrench-outline" title={visit.fault} subtitle={visit.deviceName} />
        <ListRow
          icon={LOCATION_ICONS[visit.location]}
          title={address || t(`locations.${visit.location}`)}
        />
      </Card>
      <ContactButtons phone={customer?.phone} address={address} />
    </BottomSheet>
  );
}
