import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components';
import { getCostLimitExcess } from '../../../../utils/estimates';
import { formatMoney } from '../../../../utils/formatNumbers';

export default function CostLimitNotice({ order }) {
  const { t } = useTranslation('intake');
  const excess = getCostLimitExcess(order);
  if (!excess) return null;
  const amounts = { excess: formatMoney(excess), limit: formatMoney(order.costLimitGross) };
  return <Notice tone="amber" icon="alert-outline" text={t('costLimitExceeded', amounts)} />;
}
