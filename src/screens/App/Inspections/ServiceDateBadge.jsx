import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { countDaysUntil } from '../../../utils/dates';

export default function ServiceDateBadge({ date }) {
  const { t } = useTranslation('schedule');
  const dayCount = countDaysUntil(date);
  if (dayCount < 0) return <Badge tone="red" label={t('due.overdue', { count: -dayCount })} />;
  return (
    <Badge
      tone="amber"
      label={dayCount === 0 ? t('dates.today') : t('due.inDays', { count: dayCount })}
    />
  );
}
