import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ErrorNotice, QueryBoundary, Screen } from '../../../components';
import { useRefreshScreen } from '../../../hooks/common/useRefresh';
import { useOwnTechnicianId, useWeekSchedule } from '../../../hooks/schedule/useSchedule';
import { useIsOffline } from '../../../stores/connectionStore';
import { addDaysToDate, formatMonth, getToday } from '../../../utils/dates';
import { DAYS_PER_WEEK, findOverlaps } from '../../../utils/schedule';
import DayView from './DayView';
import ScheduleActions from './ScheduleActions';
import ScheduleToolbar from './ScheduleToolbar';
import VisitSheet from './VisitSheet';
import WeekStrip from './WeekStrip';
import WeekView from './WeekView';

/** Params: optionally the `date` and the `technicianId` to start on. */
export default function ScheduleScreen({ route }) {
  const { t } = useTranslation('schedule');
  const isOffline = useIsOffline();
  const ownTechnicianId = useOwnTechnicianId();
  const [view, setView] = useState(() => ({
    period: 'day',
    date: getToday(),
    technicianId: ownTechnicianId,
    ...route.params,
  }));
  const [selectedVisit, setSelectedVisit] = useState(null);
  const { period, date, technicianId } = view;
  const schedule = useWeekSchedule({ date, technicianId });
  const refreshScreen = useRefreshScreen();

  const changeView = (changes) => setView({ ...view, ...changes });
  const openDay = (newDate) => changeView({ period: 'day', date: newDate });
  const moveWeeks = (weekCount) =>
    changeView({ date: addDaysToDate(date, weekCount * DAYS_PER_WEEK) });

  function renderPeriod() {
    if (period === 'week') {
      return (
        <WeekView schedule={schedule} onSelectDate={openDay} onSelectVisit={setSelectedVisit} />
      );
    }
    const day = schedule.days.find((weekDay) => weekDay.date === date);
    return <DayView day={day} technicianId={technicianId} onSelectVisit={setSelectedVisit} />;
  }

  return (
    <Screen
      title={t('title')}
      subtitle={formatMonth(date)}
      background="surface"
      actions={[
        date !== getToday() && {
          icon: 'calendar-today',
          label: t('showToday'),
          onPress: () => changeView({ date: getToday() }),
        },
        { icon: 'chevron-left', label: t('previousWeek'), onPress: () => moveWeeks(-1) },
        { icon: 'chevron-right', label: t('nextWeek'), onPress: () => moveWeeks(1) },
      ]}
      headerContent={
        <WeekStrip
          days={schedule.days}
          selectedDate={period === 'day' ? date : null}
          onSelect={openDay}
        />
      }
    >
      <ScheduleToolbar view={view} onChange={changeView} />
      {Boolean(schedule.items) && !isOffline && (
        <ErrorNotice isBanner error={schedule.error} onRetry={refreshScreen} />
      )}
      <Column fill>
        <QueryBoundary query={{ ...schedule, data: schedule.items }}>{renderPeriod}</QueryBoundary>
      </Column>
      <ScheduleActions date={date} technicianId={technicianId} />
      {selectedVisit && (
        <VisitSheet
          visit={selectedVisit}
          overlaps={findOverlaps(selectedVisit, schedule.items ?? [])}
          onClose={() => setSelectedVisit(null)}
        />
      )}
    </Screen>
  );
}
