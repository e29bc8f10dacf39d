import minBy from 'lodash/minBy';
import { useEffect } from 'react';

import { UNFINISHED_STATUSES, UNSTARTED_STATUSES } from '../../constants/orders';
import { OFFICE_ROLES } from '../../constants/roles';
import { useCurrentUser, useHasRole } from '../../stores/sessionStore';
import { MAX_PAGE_SIZE } from '../../sync/prefetchWorkingSet';
import { addDaysToDate, getBusinessDate, getToday } from '../../utils/dates';
import { getVisitEnd } from '../../utils/orders';
import { useOrderList } from '../orders/useOrders';

const LOOKAHEAD_DAY_COUNT = 7;

/** A visit of today that has not started stays upcoming, because its technician may be late. */
function isUpcomingVisit(order) {
  if (!order.scheduledAt) return false;
  const isUnstartedToday =
    UNSTARTED_STATUSES.includes(order.status) && getBusinessDate(order.scheduledAt) === getToday();
  return isUnstartedToday || Date.parse(getVisitEnd(order)) > Date.now();
}

/** `visit` is the user's next on-site order, or the company's for an office user who has none. */
export function useNextVisit() {
  const userId = useCurrentUser().id;
  const {
    items = [],
    error,
    isStale,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useOrderList({
    technicianId: useHasRole(OFFICE_ROLES) ? undefined : userId,
    location: 'mobile',
    status: UNFINISHED_STATUSES,
    dateFrom: getToday(),
    dateTo: addDaysToDate(getToday(), LOOKAHEAD_DAY_COUNT),
    limit: MAX_PAGE_SIZE,
  });

  // The list is not sorted by visit time, so the earliest visit can be on any page.
  useEffect(() => {
    if (hasNextPage && !error) fetchNextPage();
  }, [hasNextPage, error, fetchNextPage]);

  const visits = items.filter(isUpcomingVisit);
  const ownVisits = visits.filter(({ technicianId }) => technicianId === userId);
  const visit = minBy(ownVisits.length > 0 ? ownVisits : visits, ({ scheduledAt }) =>
    Date.parse(scheduledAt),
  );
  return { visit, isStale, refetch };
}
