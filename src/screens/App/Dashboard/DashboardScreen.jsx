import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';

import { CreateButton, Screen, ScrollContent } from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/common/useRefresh';
import { useDashboard } from '../../../hooks/dashboard/useDashboard';
import { useNextVisit } from '../../../hooks/dashboard/useNextVisit';
import { useWriteQueue } from '../../../hooks/sync/useWriteQueue';
import { useIsOffline } from '../../../stores/connectionStore';
import { useCompany } from '../../../stores/sessionStore';
import { formatDate, getToday } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import DueDevicesCard from './DueDevicesCard';
import FirstStepsSection from './FirstStepsSection';
import NextVisitCard from './NextVisitCard';
import OpenJobsSection from './OpenJobsSection';
import PendingIssuesSection from './PendingIssuesSection';
import StatusCounts from './StatusCounts';
import SummaryTiles from './SummaryTiles';

function useSyncIcon() {
  const hasUnsyncedChanges = useWriteQueue((state) => state.mutations.length > 0);
  if (useIsOffline()) return 'cloud-off-outline';
  return hasUnsyncedChanges ? 'cloud-upload-outline' : 'cloud-check-outline';
}

export default function DashboardScreen({ navigation }) {
  const { t } = useTranslation('dashboard');
  const dashboardQuery = useDashboard();
  const nextVisit = useNextVisit();
  useRefetchOnFocus();
  const { todayOrderCounts, firstSteps, pendingStockIssues, dueDeviceCount } =
    dashboardQuery.data ?? {};

  return (
    <Screen
      isRoot
      title={t('title')}
      subtitle={joinDetails(upperFirst(formatDate(getToday(), 'EEEE, d MMMM')), useCompany().name)}
      actions={[
        { icon: 'barcode-scan', label: t('scan'), onPress: () => navigation.navigate('Scanner') },
        {
          icon: useSyncIcon(),
          label: t('sync:title'),
          onPress: () => navigation.navigate('UnsyncedChanges'),
        },
      ]}
      headerContent={
        <StatusCounts
          counts={todayOrderCounts}
          onSelect={(status) =>
            navigation.navigate('Orders', { filters: { isToday: true, status } })
          }
        />
      }
    >
      <ScrollContent hasCreateButton isRefreshable>
        {firstSteps && <FirstStepsSection firstSteps={firstSteps} />}
        <SummaryTiles query={dashboardQuery} />
        {nextVisit && <NextVisitCard visit={nextVisit} />}
        {dueDeviceCount > 0 && <DueDevicesCard deviceCount={dueDeviceCount} />}
        {pendingStockIssues?.length > 0 && <PendingIssuesSection issues={pendingStockIssues} />}
        <OpenJobsSection dashboard={dashboardQuery.data} />
      </ScrollContent>
      <CreateButton
        isExtended
        label={t('orders:new')}
        onPress={() => navigation.navigate('OrderEditor')}
      />
    </Screen>
  );
}
