import { useTranslation } from 'react-i18next';

import { orderStatusTones } from '../../../themes';
import Badge from '../../atoms/Badge';

export default function OrderStatusBadge({ status }) {
  const { t } = useTranslation('orders');
  return <Badge label={t(`statuses.${status}`)} tone={orderStatusTones[status]} />;
}
