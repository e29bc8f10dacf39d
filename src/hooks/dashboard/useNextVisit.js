import { UNFINISHED_STATUSES, UNSTARTED_STATUSES } from '../../constants/orders';
import { useCurrentUser } from '../../stores/sessionStore';
import { addDaysToDate, getBusinessDate, getToday } from '../../utils/dates';
import { getVisitEnd } from '../../utils/orders';
import { useCompleteOrderList } from '../orders/useCompleteOrderList';
import { useOwnTechnicianId } from '../schedule/useSchedule';

const LOOKAHEAD_DAY_COUNT = 7;

/** A visit of today that has not started stays upcoming, because its technician may be late. */
function isUpcomingVisit(order) {
  const isUnstartedToday =
    UNSTARTED_STATUSES.includes(order.status) && getBusinessDate(order.scheduledAt) === getToday();
  return isUnstartedToday || Date.parse(getVisitEnd(order)) > Date.now();
}

/** Returns the user's next on-site order, or the company's for an office user who has none. */
export function useNextVisit() {
  const userId = useCurrentUser().id;
  const { items = [] } = useCompleteOrderList({
    technicianId: useOwnTechnicianId(),
    location: 'mobile',
    status: UNFINISHED_STATUSES,
    // Yesterday's visit can run past midnight.
    scheduledFrom: addDaysToDate(getToday(), -1),
    scheduledTo: addDaysToDate(getToday(), LOOKAHEAD_DAY_COUNT),
    sort: 'scheduled_at',
  });
  const visits = items.filter(isUpcomingVisit);
  return visits.find(({ technicianId }) => technicianId === userId) ?? visits[0];
}
