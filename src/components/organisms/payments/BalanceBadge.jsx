import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { countDaysUntil } from '../../../utils/dates';
import Badge from '../../atoms/Badge';

const STATUS_TONES = { unpaid: 'blue', partially_paid: 'amber', paid: 'green', to_refund: 'teal' };

function getPaymentStatus(paid, balance) {
  if (balance.lt(0)) return 'to_refund';
  if (balance.eq(0)) return 'paid';
  return paid.gt(0) ? 'partially_paid' : 'unpaid';
}

/** The payment status of a document, or how many days it is overdue. */
export default function BalanceBadge({ paid, balance, dueDate }) {
  const { t } = useTranslation('payments');
  const daysOverdue = -countDaysUntil(dueDate);
  if (Big(balance).gt(0) && daysOverdue > 0) {
    return <Badge tone="red" label={t('daysOverdue', { count: daysOverdue })} />;
  }
  const status = getPaymentStatus(Big(paid), Big(balance));
  return <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}
