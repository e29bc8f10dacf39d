// A visit is an order with a `scheduledAt`. A minute of a day counts from midnight in Warsaw.
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import groupBy from 'lodash/groupBy';
import times from 'lodash/times';

import { UNFINISHED_STATUSES } from '../constants/orders';
import {
  addDaysToDate,
  buildBusinessInstant,
  formatTime,
  getBusinessDate,
  getBusinessTime,
  getToday,
  serializeDate,
} from './dates';
import { getVisitEnd } from './orders';

export const DAYS_PER_WEEK = 7;
const DEFAULT_START_HOUR = 9;
const LAST_HOUR = 23;
const MS_PER_MINUTE = 60000;

/** Returns Monday to Sunday of the week that holds `date`. */
export function listWeekDates(date) {
  const monday = serializeDate(startOfISOWeek(parseISO(date)));
  return times(DAYS_PER_WEEK, (index) => addDaysToDate(monday, index));
}

export function getMinuteOfDay(instant) {
  const [hour, minute] = getBusinessTime(instant).split(':').map(Number);
  return hour * 60 + minute;
}

export function getHourStart(date, hour) {
  return buildBusinessInstant(date, `${String(hour).padStart(2, '0')}:00`);
}

/** Returns 9:00 on `date`, or the next full hour if that has passed today. */
export function getDefaultVisitStart(date) {
  const nextHour = date === getToday() ? Math.ceil(getMinuteOfDay(Date.now()) / 60) : 0;
  return getHourStart(date, Math.min(Math.max(DEFAULT_START_HOUR, nextHour), LAST_HOUR));
}

function getVisitInterval({ scheduledAt, durationMinutes }) {
  const start = Date.parse(scheduledAt);
  return { start, end: start + durationMinutes * MS_PER_MINUTE };
}

function filterByInterval(visits, interval) {
  return visits.filter((visit) => {
    const { start, end } = getVisitInterval(visit);
    return start < interval.end && interval.start < end;
  });
}

/** A visit that runs past midnight belongs to both of its days. */
export function listDayVisits(visits, date) {
  return filterByInterval(visits, {
    start: Date.parse(getHourStart(date, 0)),
    end: Date.parse(getHourStart(addDaysToDate(date, 1), 0)),
  });
}

/** Returns the part of `visit` that falls on `date`, as the clock shows it. */
export function getVisitMinutes(visit, date) {
  const end = getVisitEnd(visit);
  const startsOnDate = getBusinessDate(visit.scheduledAt) === date;
  return {
    startMinute: startsOnDate ? getMinuteOfDay(visit.scheduledAt) : 0,
    endMinute: getBusinessDate(end) === date ? getMinuteOfDay(end) : 24 * 60,
  };
}

function isOccupyingTechnician({ technicianId, status }) {
  return Boolean(technicianId) && UNFINISHED_STATUSES.includes(status);
}

/** Returns the technician's other unfinished `visits` that share time with `visit`. */
export function findOverlaps(visit, visits) {
  if (!isOccupyingTechnician(visit)) return [];
  const otherVisits = visits.filter(
    (other) =>
      other.technicianId === visit.technicianId &&
      other.id !== visit.id &&
      isOccupyingTechnician(other),
  );
  return filterByInterval(otherVisits, getVisitInterval(visit));
}

/** Returns `visits`, each with `hasOverlap`. */
export function markOverlaps(visits) {
  const visitsByTechnician = groupBy(visits, 'technicianId');
  return visits.map((visit) => ({
    ...visit,
    hasOverlap: findOverlaps(visit, visitsByTechnician[visit.technicianId]).length > 0,
  }));
}

export function formatVisitHours(visit) {
  return `${formatTime(visit.scheduledAt)}–${formatTime(getVisitEnd(visit))}`;
}

/** One line for each visit: its hours and its customer. */
export function formatVisitList(visits) {
  return visits.map((visit) => `${formatVisitHours(visit)} ${visit.customerName}`).join('\n');
}
