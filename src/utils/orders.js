import { addMinutes } from 'date-fns/addMinutes';

import { OPEN_STATUSES, UNFINISHED_STATUSES } from '../constants/orders';
import { formatAddress } from './contactDetails';
import { countDaysUntil, formatInstant, formatTime } from './dates';

/** Returns how many days an unfinished `order` is past its due date, or 0. */
export function countDaysLate(order) {
  if (!order.dueDate || !UNFINISHED_STATUSES.includes(order.status)) return 0;
  return Math.max(0, -countDaysUntil(order.dueDate));
}

export function canEditFields(order) {
  return order.canEdit && OPEN_STATUSES.includes(order.status);
}

export function canEditLines(order) {
  return order.canEdit && UNFINISHED_STATUSES.includes(order.status);
}

/** Returns where the work is done. `customer` is undefined while it is not loaded. */
export function getSiteAddress(order, customer) {
  return order.siteAddress ?? (customer ? formatAddress(customer) : '');
}

/** Returns the instant at which the visit of a scheduled `order` ends. */
export function getVisitEnd({ scheduledAt, durationMinutes }) {
  return addMinutes(scheduledAt, durationMinutes).toISOString();
}

export function formatVisit(order) {
  return `${formatInstant(order.scheduledAt)}–${formatTime(getVisitEnd(order))}`;
}
