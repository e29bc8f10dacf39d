import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, QueryBoundary, ReadingSheet, Screen } from '../../../components';
import { COUNTER_ICON } from '../../../constants/counters';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useDevice } from '../../../hooks/devices/useDevices';
import { useReadingList } from '../../../hooks/devices/useReadings';
import { useHasRole } from '../../../stores/sessionStore';
import CounterNameSheet from './CounterNameSheet';
import ReadingRow from './ReadingRow';

function CounterHistory({ device, counter }) {
  const { t } = useTranslation('devices');
  const canRename = useHasRole(OFFICE_ROLES) && Boolean(counter.id);
  const nameSheet = useDisclosure();
  const readingSheet = useDisclosure();
  const list = useReadingList(device, counter);

  return (
    <Screen
      title={counter.name}
      subtitle={device.name}
      actions={[
        canRename && {
          icon: 'pencil-outline',
          label: t('counters.rename'),
          onPress: nameSheet.open,
        },
      ]}
    >
      <PagedList
        list={list}
        renderItem={(reading, index) => (
          <ReadingRow reading={reading} previousReading={list.items[index + 1]} />
        )}
        emptyState={{
          icon: COUNTER_ICON,
          title: t(counter.readAt ? 'states.notDownloadedTitle' : 'readings.emptyTitle'),
        }}
        createAction={{ label: t('readings.enter'), isExtended: true, onPress: readingSheet.open }}
      />
      {nameSheet.isOpen && (
        <CounterNameSheet device={device} counter={counter} onClose={nameSheet.close} />
      )}
      {readingSheet.isOpen && <ReadingSheet device={device} onClose={readingSheet.close} />}
    </Screen>
  );
}

/** Params: `deviceId` and `counterIndex`, because a counter has no id until it is synced. */
export default function CounterHistoryScreen({ route }) {
  const { t } = useTranslation('devices');
  const { deviceId, counterIndex } = route.params;

  function renderHistory(device) {
    const counter = device.counters[counterIndex];
    if (counter) return <CounterHistory device={device} counter={counter} />;
    // The queued reading that added the counter was refused or discarded.
    return (
      <Screen title={device.name}>
        <EmptyState icon={COUNTER_ICON} title={t('readings.emptyTitle')} />
      </Screen>
    );
  }

  return (
    <QueryBoundary query={useDevice(deviceId)} screenTitle={t('readings.title')}>
      {renderHistory}
    </QueryBoundary>
  );
}
