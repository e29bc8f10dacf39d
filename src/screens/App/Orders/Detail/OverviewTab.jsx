import { useTranslation } from 'react-i18next';

import { ActionBar, Badge, Card, Row, ScrollContent, Text } from '../../../../components';
import { PRIORITY_TONES, UNFINISHED_STATUSES } from '../../../../constants/orders';
import { OFFICE_ROLES } from '../../../../constants/roles';
import { useHasRole } from '../../../../stores/sessionStore';
import { canEditFields } from '../../../../utils/orders';
import CoverageCard from './CoverageCard';
import CustomerCard from './CustomerCard';
import InvoicesSection from './InvoicesSection';
import PlanCard from './PlanCard';
import StatusActions from './StatusActions';
import StatusHistory from './StatusHistory';
import StatusProgress from './StatusProgress';

export default function OverviewTab({ order }) {
  const { t } = useTranslation('orders');
  const priorityTone = PRIORITY_TONES[order.priority];
  const invoicesSection = useHasRole(OFFICE_ROLES) && <InvoicesSection order={order} />;
  const isUnfinished = UNFINISHED_STATUSES.includes(order.status);
  return (
    <>
      <ScrollContent>
        <StatusProgress order={order} />
        {!isUnfinished && invoicesSection}
        <Card>
          <Row wrap>
            <Text fill role="heading" variant="heading">
              {t('fields.fault')}
            </Text>
            {priorityTone && (
              <Badge tone={priorityTone} label={t(`priorityBadges.${order.priority}`)} />
            )}
            <Badge label={t(`locations.${order.location}`)} />
          </Row>
          <Text selectable>{order.fault}</Text>
        </Card>
        <CustomerCard order={order} />
        <PlanCard order={order} />
        <CoverageCard order={order} />
        {isUnfinished && invoicesSection}
        <StatusHistory order={order} />
      </ScrollContent>
      {canEditFields(order) && (
        <ActionBar>
          <StatusActions order={order} showsSecondary />
        </ActionBar>
      )}
    </>
  );
}
