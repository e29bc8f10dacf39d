import { useTranslation } from 'react-i18next';

import { useWeekSchedule } from '../../../hooks/schedule/useSchedule';
import { useIsOffline } from '../../../stores/connectionStore';
import { getBusinessDate } from '../../../utils/dates';
import { findOverlaps, formatVisitList, listDayVisits } from '../../../utils/schedule';
import Notice from '../../molecules/Notice';
import OverlapNotice from './OverlapNotice';

/** Warns if a proposed `visit` overlaps, and otherwise lists its technician's visits that day. */
export default function AvailabilityNotice({ visit }) {
  const { t } = useTranslation('schedule', { keyPrefix: 'availability' });
  const isOffline = useIsOffline();
  const date = getBusinessDate(visit.scheduledAt);
  const { items, error } = useWeekSchedule({ date, technicianId: visit.technicianId });
  const otherVisits = (items ?? []).filter(({ id }) => id !== visit.id);
  const overlaps = findOverlaps({ ...visit, status: 'assigned' }, otherVisits);
  if (overlaps.length > 0) return <OverlapNotice visits={overlaps} />;

  function describeDay() {
    if (!items) return t(error ? 'unknown' : 'checking');
    const dayVisits = listDayVisits(otherVisits, date);
    if (dayVisits.length > 0) return `${t('otherVisits')}\n${formatVisitList(dayVisits)}`;
    return t(isOffline ? 'noneDownloaded' : 'free');
  }

  return <Notice tone="gray" icon="calendar-blank-outline" text={describeDay()} />;
}
