import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Column,
  Notice,
  ScrollContent,
  SegmentedControl,
  Totals,
} from '../../../../components';
import { PRICE_MODES } from '../../../../constants/pricing';
import { useOrderWrites } from '../../../../hooks/orders/useOrderWrites';
import { showError } from '../../../../stores/feedbackStore';
import { canEditFields, canEditLines } from '../../../../utils/orders';
import EstimateSection from '../Estimate/EstimateSection';
import ChecklistSection from './ChecklistSection';
import LineSection from './LineSection';
import NotChargedNote from './NotChargedNote';
import StatusActions from './StatusActions';
import StockIssueSection from './StockIssueSection';
import WorkPerformedSection from './WorkPerformedSection';

export default function WorkTab({ order }) {
  const { t } = useTranslation('orders');
  const { updateOrder } = useOrderWrites(order);
  return (
    <>
      <ScrollContent hasInputs>
        {order.canEdit && !canEditLines(order) && (
          <Notice
            tone="gray"
            icon="lock-outline"
            text={t(order.status === 'done' ? 'errors.order_lines_locked' : 'errors.order_closed')}
          />
        )}
        <ChecklistSection order={order} />
        {canEditLines(order) && order.lines.length === 0 && (
          <SegmentedControl
            label={t('pricing.priceMode')}
            options={PRICE_MODES.map((value) => ({
              value,
              label: t(`pricing.priceModes.${value}`),
            }))}
            value={order.priceMode}
            onChange={(priceMode) => updateOrder({ priceMode }).catch(showError)}
          />
        )}
        <LineSection order={order} kind="labour" />
        <LineSection order={order} kind="part" />
        <StockIssueSection order={order} />
        {canEditLines(order) && <EstimateSection offersCreate order={order} />}
        <WorkPerformedSection order={order} />
      </ScrollContent>
      <ActionBar>
        <Column gap="xs">
          <Totals totals={order} />
          <NotChargedNote order={order} />
        </Column>
        {canEditFields(order) && (
          <StatusActions order={order} showsSecondary={order.status === 'done'} />
        )}
      </ActionBar>
    </>
  );
}
