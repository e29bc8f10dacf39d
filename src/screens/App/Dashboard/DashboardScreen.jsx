import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';

import { CreateButton, Screen, ScrollContent } from '../../../components';
import { OPEN_STATUSES } from '../../../constants/orders';
import { useRefetchOnFocus } from '../../../hooks/common/useRefresh';
import { useDashboard } from '../../../hooks/dashboard/useDashboard';
import { useOrderList } from '../../../hooks/orders/useOrders';
import { useWriteQueue } from '../../../hooks/sync/useWriteQueue';
import { useIsOffline } from '../../../stores/connectionStore';
import { useCompany, useCurrentUser } from '../../../stores/sessionStore';
import { formatDate, getToday } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import OpenJobsSection from './OpenJobsSection';
import StatusCounts from './StatusCounts';

function useSyncIcon() {
  const hasUnsyncedChanges = useWriteQueue((state) => state.mutations.length > 0);
  if (useIsOffline()) return 'cloud-off-outline';
  return hasUnsyncedChanges ? 'cloud-upload-outline' : 'cloud-check-outline';
}

export default function DashboardScreen({ navigation }) {
  const { t } = useTranslation('dashboard');
  const dashboardQuery = useDashboard();
  const openJobFilters = {
    technicianId: useCurrentUser().id,
    status: OPEN_STATUSES,
    sort: 'due_date',
  };
  const openJobs = useOrderList(openJobFilters);
  useRefetchOnFocus(dashboardQuery);
  useRefetchOnFocus(openJobs);
  const openOrderList = (filters) => navigation.navigate('Orders', { filters });

  return (
    <Screen
      isRoot
      title={t('title')}
      subtitle={joinDetails(upperFirst(formatDate(getToday(), 'EEEE, d MMMM')), useCompany().name)}
      actions={[
        {
          icon: useSyncIcon(),
          label: t('sync:title'),
          onPress: () => navigation.navigate('UnsyncedChanges'),
        },
      ]}
      headerContent={
        <StatusCounts
          counts={dashboardQuery.data?.todayOrderCounts}
          onSelect={(status) => openOrderList({ isToday: true, status })}
        />
      }
    >
      <ScrollContent
        hasCreateButton
        onRefresh={() => Promise.all([dashboardQuery.refetch(), openJobs.refetch()])}
      >
        <OpenJobsSection
          list={openJobs}
          totalCount={dashboardQuery.data?.myOpenOrderCount}
          onSeeAll={() => openOrderList(openJobFilters)}
        />
      </ScrollContent>
      <CreateButton
        isExtended
        label={t('orders:new')}
        onPress={() => navigation.navigate('OrderEditor')}
      />
    </Screen>
  );
}
