import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Notice } from '../../../components';
import { useStaff } from '../../../hooks/users/useStaff';
import { useIsOffline } from '../../../stores/connectionStore';
import { useCurrentUser } from '../../../stores/sessionStore';
import { formatInstant } from '../../../utils/dates';
import { buildColumns } from '../../../utils/dayLayout';
import { joinDetails } from '../../../utils/text';
import DayGrid from './DayGrid';

/** Returns who has a column even without visits. A company with no technicians shows the user. */
function useColumnTechnicians(technicianId) {
  const user = useCurrentUser();
  const technicians = useStaff().filter(({ id, role, active }) =>
    technicianId ? id === technicianId : active && role === 'technician',
  );
  return technicians.length > 0 ? technicians : [user];
}

function DayNotice({ visits, onSelectVisit }) {
  const { t } = useTranslation('schedule');
  const isOffline = useIsOffline();
  if (visits.length === 0) {
    const text = t(isOffline ? 'noDownloadedVisits' : 'emptyDay');
    return <Notice isBanner tone="gray" icon="calendar-blank-outline" text={text} />;
  }
  const overlappingVisits = visits.filter((visit) => visit.hasOverlap);
  if (overlappingVisits.length === 0) return null;
  return (
    <Notice
      isBanner
      tone="red"
      icon="alert"
      text={t('overlap.count', { count: overlappingVisits.length })}
      action={{ label: t('overlap.show'), onPress: () => onSelectVisit(overlappingVisits.at(-1)) }}
    />
  );
}

function SlotSheet({ slot: { scheduledAt, technician }, onClose }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const proposal = { scheduledAt, technicianId: technician.id };
  return (
    <ActionSheet
      title={joinDetails(formatInstant(scheduledAt), technician.name)}
      actions={[
        {
          icon: 'calendar-import',
          label: t('unscheduled.choose'),
          onPress: () => navigation.navigate('UnscheduledOrders', { proposal, closesOnSave: true }),
        },
        {
          icon: 'plus',
          label: t('orders:new'),
          onPress: () => navigation.navigate('OrderEditor', { ...proposal, location: 'mobile' }),
        },
      ]}
      onClose={onClose}
    />
  );
}

export default function DayView({ day, technicianId, onSelectVisit }) {
  const technicians = useColumnTechnicians(technicianId);
  const [selectedSlot, setSelectedSlot] = useState(null);
  return (
    <>
      <DayNotice visits={day.visits} onSelectVisit={onSelectVisit} />
      <DayGrid
        key={`${day.date}:${technicianId}`}
        date={day.date}
        columns={buildColumns({ ...day, technicians })}
        onSelectVisit={onSelectVisit}
        onSelectSlot={setSelectedSlot}
      />
      {selectedSlot && <SlotSheet slot={selectedSlot} onClose={() => setSelectedSlot(null)} />}
    </>
  );
}
