import { UNFINISHED_STATUSES } from '../../constants/orders';
import { getBusinessDate, getToday } from '../../utils/dates';
import { matchesSearch } from '../../utils/text';
import { checklistReducers } from './checklistReducers';
import { compareNewestFirst } from './comparators';
import { estimateReducers } from './estimateReducers';
import { createPendingOrder, orderReducers } from './orderReducers';

const EQUALITY_FILTERS = [
  'technicianId',
  'customerId',
  'deviceId',
  'contractId',
  'location',
  'isInspection',
];
const MAX_DATE = '9999-12-31';

/** Orders without a value in `field` come last. Ties sort by id, as on the server. */
function createDateComparator(field) {
  return (first, second) =>
    Date.parse(first[field] ?? MAX_DATE) - Date.parse(second[field] ?? MAX_DATE) ||
    (first.id < second.id ? -1 : 1);
}

const COMPARATORS = {
  newest: compareNewestFirst,
  oldest: (first, second) => compareNewestFirst(second, first),
  due_date: createDateComparator('dueDate'),
  scheduled_at: createDateComparator('scheduledAt'),
};

function isTodayOrder(order) {
  const today = getToday();
  const instants = [order.createdAt, order.scheduledAt, order.finishedAt, order.closedAt];
  return (
    instants.some((instant) => instant && getBusinessDate(instant) === today) ||
    order.dueDate === today ||
    (Boolean(order.dueDate) && order.dueDate < today && UNFINISHED_STATUSES.includes(order.status))
  );
}

function matchesPeriod(order, { dateFrom, dateTo }) {
  if (!dateFrom && !dateTo) return true;
  const plannedDates = [
    order.scheduledAt && getBusinessDate(order.scheduledAt),
    order.dueDate,
  ].filter(Boolean);
  const dates = plannedDates.length > 0 ? plannedDates : [getBusinessDate(order.createdAt)];
  return dates.some((date) => date >= (dateFrom ?? date) && date <= (dateTo ?? date));
}

function matchesVisit({ scheduledAt }, { isScheduled, scheduledFrom, scheduledTo }) {
  if (isScheduled !== undefined && isScheduled !== Boolean(scheduledAt)) return false;
  if (!scheduledFrom && !scheduledTo) return true;
  if (!scheduledAt) return false;
  const date = getBusinessDate(scheduledAt);
  return date >= (scheduledFrom ?? date) && date <= (scheduledTo ?? date);
}

function needsServer(filters) {
  return Boolean(filters.isUninvoiced);
}

function matchesFilters(order, filters) {
  return (
    !needsServer(filters) &&
    EQUALITY_FILTERS.every((name) => !filters[name] || filters[name] === order[name]) &&
    (!filters.status?.length || filters.status.includes(order.status)) &&
    (!filters.isToday || isTodayOrder(order)) &&
    matchesPeriod(order, filters) &&
    matchesVisit(order, filters) &&
    matchesSearch(
      [order.number, order.customerName, order.deviceName, order.deviceSerial],
      filters.q,
    )
  );
}

export const orderEntity = {
  name: 'order',
  selectRecords: ({ orders = [], historyOrders = [] }) => [...orders, ...historyOrders],
  isSummary: (order) => !order.lines,
  needsServer,
  matchesFilters,
  getComparator: ({ sort = 'newest' }) => COMPARATORS[sort],
  createRecord: createPendingOrder,
  reducers: { ...orderReducers, ...checklistReducers, ...estimateReducers },
};
