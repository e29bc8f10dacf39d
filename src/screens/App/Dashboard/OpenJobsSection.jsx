import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { OPEN_STATUSES, UNFINISHED_STATUSES } from '../../../constants/orders';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useOrderList } from '../../../hooks/orders/useOrders';
import { useCurrentUser, useHasRole } from '../../../stores/sessionStore';
import OrderSection from './OrderSection';

function TodayOrdersSection({ counts }) {
  const { t } = useTranslation('dashboard');
  const filters = { isToday: true, status: UNFINISHED_STATUSES, sort: 'due_date' };
  const list = useOrderList(filters);
  return (
    <OrderSection
      title={t('todayOrders')}
      list={list}
      filters={filters}
      totalCount={sumBy(UNFINISHED_STATUSES, (status) => counts?.[status])}
      emptyMessage={t('noTodayOrders')}
    />
  );
}

/** The user's open orders. An office user who has none gets today's unfinished orders. */
export default function OpenJobsSection({ dashboard }) {
  const { t } = useTranslation('dashboard');
  const isOfficeUser = useHasRole(OFFICE_ROLES);
  const filters = { technicianId: useCurrentUser().id, status: OPEN_STATUSES, sort: 'due_date' };
  const list = useOrderList(filters);

  if (isOfficeUser && list.items?.length === 0) {
    return <TodayOrdersSection counts={dashboard?.todayOrderCounts} />;
  }
  return (
    <OrderSection
      title={t('openJobs')}
      list={list}
      filters={filters}
      totalCount={dashboard?.myOpenOrderCount}
      emptyMessage={t('noOpenJobs')}
    />
  );
}
