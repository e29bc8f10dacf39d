import { useTranslation } from 'react-i18next';

import { Badge, Card, ListRow, OrderPlanSheet } from '../../../../components';
import { INSPECTION_ICON, OPEN_STATUSES } from '../../../../constants/orders';
import { OFFICE_ROLES } from '../../../../constants/roles';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useHasRole } from '../../../../stores/sessionStore';
import { formatShortDate } from '../../../../utils/dates';
import { canEditFields, countDaysLate, formatVisit } from '../../../../utils/orders';

/** Who does the order, and when. */
export default function PlanCard({ order }) {
  const { t } = useTranslation('orders');
  const sheet = useDisclosure();
  const canAssign = useHasRole(OFFICE_ROLES);
  const openSheet = canEditFields(order) ? sheet.open : undefined;
  const daysLate = countDaysLate(order);

  return (
    <>
      <Card isList>
        <ListRow
          icon="account-hard-hat-outline"
          title={order.technicianName ?? t('unassigned')}
          subtitle={t('fields.technician')}
          onPress={canAssign ? openSheet : undefined}
        />
        <ListRow
          icon="calendar-clock-outline"
          title={order.scheduledAt ? formatVisit(order) : t('notScheduled')}
          subtitle={
            order.dueDate ? t('due', { date: formatShortDate(order.dueDate) }) : t('noDueDate')
          }
          trailing={
            daysLate > 0 ? (
              <Badge tone="red" label={t('daysLate', { count: daysLate })} />
            ) : undefined
          }
          onPress={openSheet}
        />
        {order.isInspection && Boolean(order.deviceId) && (
          <ListRow
            icon={INSPECTION_ICON}
            title={t('schedule:inspection.title')}
            subtitle={OPEN_STATUSES.includes(order.status) && t('schedule:inspection.hint')}
          />
        )}
      </Card>
      {sheet.isOpen && <OrderPlanSheet order={order} onClose={sheet.close} />}
    </>
  );
}
