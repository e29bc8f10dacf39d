import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import { getToday, serializeDate } from './dates';

/** The server lists a device as due this many days before its service date. */
export const SERVICE_LEAD_DAY_COUNT = 30;

/** Returns the date that the server gives a device with only an interval, or null without one. */
export function getDefaultServiceDate(intervalMonths) {
  return intervalMonths ? serializeDate(addMonths(parseISO(getToday()), intervalMonths)) : null;
}

/** A device that is not synced yet can lack its `nextServiceDate`. */
export function getNextServiceDate({ nextServiceDate, serviceIntervalMonths }) {
  return nextServiceDate ?? getDefaultServiceDate(serviceIntervalMonths);
}
