import { useMemo } from 'react';

import { OPEN_STATUSES, UNFINISHED_STATUSES } from '../../constants/orders';
import { OFFICE_ROLES } from '../../constants/roles';
import { useCurrentUser, useHasRole } from '../../stores/sessionStore';
import { addDaysToDate } from '../../utils/dates';
import { DAYS_PER_WEEK, listDayVisits, listWeekDates, markOverlaps } from '../../utils/schedule';
import { useCompleteOrderList } from '../orders/useCompleteOrderList';
import { useOrderList } from '../orders/useOrders';

/** Returns the user's id if they can plan only their own work, and undefined for the office. */
export function useOwnTechnicianId() {
  const userId = useCurrentUser().id;
  return useHasRole(OFFICE_ROLES) ? undefined : userId;
}

/**
 * The visits in the week of `date`, of one technician or of everyone. `days` holds seven
 * `{ date, visits }`, which are empty while `items` is undefined.
 */
export function useWeekSchedule({ date, technicianId }) {
  const [monday] = listWeekDates(date);
  // A visit lasts up to 24 hours, so one from an adjacent day can reach or overlap this week's.
  const list = useCompleteOrderList({
    technicianId,
    status: [...OPEN_STATUSES, 'handed_over'],
    scheduledFrom: addDaysToDate(monday, -1),
    scheduledTo: addDaysToDate(monday, DAYS_PER_WEEK),
    sort: 'scheduled_at',
  });
  const days = useMemo(() => {
    const visits = markOverlaps(list.items ?? []);
    return listWeekDates(monday).map((day) => ({ date: day, visits: listDayVisits(visits, day) }));
  }, [list.items, monday]);
  return { ...list, days };
}

/** The unfinished orders at `location` that have no visit time and that the user can plan. */
export function useUnscheduledOrders(location) {
  return useOrderList({
    technicianId: useOwnTechnicianId(),
    location,
    status: UNFINISHED_STATUSES,
    isScheduled: false,
    sort: 'due_date',
  });
}
