import { ActionBar, Card, ScrollContent } from '../../../../components';
import { UNFINISHED_STATUSES, UNSTARTED_STATUSES } from '../../../../constants/orders';
import { OFFICE_ROLES } from '../../../../constants/roles';
import { useHasRole } from '../../../../stores/sessionStore';
import { canEditFields } from '../../../../utils/orders';
import DocumentRow from '../Documents/DocumentRow';
import DocumentsSection from '../Documents/DocumentsSection';
import IntakePrintCard from '../Documents/IntakePrintCard';
import EstimateSection from '../Estimate/EstimateSection';
import CoverageCard from './CoverageCard';
import CustomerCard from './CustomerCard';
import FaultCard from './FaultCard';
import InvoicesSection from './InvoicesSection';
import PlanCard from './PlanCard';
import StatusActions from './StatusActions';
import StatusHistory from './StatusHistory';
import StatusProgress from './StatusProgress';

export default function OverviewTab({ order, isNew }) {
  const isIntake =
    isNew && order.location === 'workshop' && UNSTARTED_STATUSES.includes(order.status);
  const invoicesSection = useHasRole(OFFICE_ROLES) && <InvoicesSection order={order} />;
  const isUnfinished = UNFINISHED_STATUSES.includes(order.status);
  return (
    <>
      <ScrollContent>
        {isIntake && <IntakePrintCard order={order} />}
        <StatusProgress order={order} />
        {!isUnfinished && (
          <Card isList>
            <DocumentRow order={order} kind="service-report" />
          </Card>
        )}
        {!isUnfinished && invoicesSection}
        <EstimateSection order={order} />
        <FaultCard order={order} />
        <CustomerCard order={order} />
        <PlanCard order={order} />
        <CoverageCard order={order} />
        {isUnfinished && invoicesSection}
        <DocumentsSection order={order} showsReport={isUnfinished} />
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
