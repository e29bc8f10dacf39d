// A date is a "YYYY-MM-DD" string and an instant is an ISO 8601 string, as in the API.
// Clock times are Warsaw's, as on documents and in messages, whatever the phone's time zone.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';
import { parseISO } from 'date-fns/parseISO';
import upperFirst from 'lodash/upperFirst';

import { i18n } from '../i18n';

const DATE_LOCALES = { pl, en: enGB };
const RELATIVE_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };

const businessDateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Europe/Warsaw',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

const businessTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Warsaw',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/** Returns the date that `instant` has in Warsaw. */
export function getBusinessDate(instant) {
  const [month, day, year] = businessDateFormat.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the "HH:mm" time that `instant` has in Warsaw. */
export function getBusinessTime(instant) {
  return businessTimeFormat.format(new Date(instant));
}

function getBusinessOffsetMs(timestamp) {
  return Date.parse(`${getBusinessDate(timestamp)}T${getBusinessTime(timestamp)}:00Z`) - timestamp;
}

/** Returns the instant at which clocks in Warsaw show the "HH:mm" `time` on `date`. */
export function buildBusinessInstant(date, time) {
  const clockTimestamp = Date.parse(`${date}T${time}:00Z`);
  // The first offset can belong to the other side of a daylight saving change.
  const estimatedTimestamp = clockTimestamp - getBusinessOffsetMs(clockTimestamp);
  return new Date(clockTimestamp - getBusinessOffsetMs(estimatedTimestamp)).toISOString();
}

export function getToday() {
  return getBusinessDate(Date.now());
}

/** Returns the date of a `Date` object, such as a calendar's, in the phone's time zone. */
export function serializeDate(dateObject) {
  return format(dateObject, 'yyyy-MM-dd');
}

export function addDaysToDate(date, dayCount) {
  return serializeDate(addDays(parseISO(date), dayCount));
}

/** Returns the first day of the month that is `monthOffset` months from the current one. */
export function getMonthStart(monthOffset = 0) {
  return format(addMonths(parseISO(getToday()), monthOffset), 'yyyy-MM-01');
}

/** Returns the number of days from today to `date`: negative in the past. */
export function countDaysUntil(date) {
  return differenceInCalendarDays(parseISO(date), parseISO(getToday()));
}

/**
 * Formats a date or an instant with a date-fns `pattern`, in the app's language. A no-break space
 * keeps the day on the same line as its month.
 */
export function formatDate(value, pattern = 'd MMM yyyy') {
  const noBreakPattern = pattern.replace('d MMM', 'd\u00A0MMM');
  return format(parseISO(value), noBreakPattern, { locale: DATE_LOCALES[i18n.language] });
}

export function formatMonth(date) {
  return upperFirst(formatDate(date, 'LLLL yyyy'));
}

/** Leaves out the current year. */
export function formatShortDate(date) {
  return date.startsWith(getToday().slice(0, 4)) ? formatDate(date, 'd MMM') : formatDate(date);
}

/** "Yesterday", "Today", "Tomorrow" or the short date. */
export function formatRelativeDate(date) {
  const key = RELATIVE_DAY_KEYS[countDaysUntil(date)];
  return key ? i18n.t(key) : formatShortDate(date);
}

export function formatTime(instant) {
  return getBusinessTime(instant).replace(/^0/, '');
}

export function formatInstant(instant) {
  return `${formatRelativeDate(getBusinessDate(instant))}, ${formatTime(instant)}`;
}

export function formatPeriod(dateFrom, dateTo) {
  return dateFrom === dateTo
    ? formatRelativeDate(dateFrom)
    : `${formatShortDate(dateFrom)} – ${formatShortDate(dateTo)}`;
}

export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && i18n.t('dates.hours', { hours }), minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}
