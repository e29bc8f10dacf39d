import sortBy from 'lodash/sortBy';

import { formatShortDate, getBusinessDate, getToday } from './dates';

// The last UTC minute that belongs to the same date in Warsaw, in summer and in winter.
const END_OF_DAY_TIME = 'T21:59:00Z';

// An extra digit multiplies a value by about 10.
const IMPLAUSIBLE_READING_RATIO = 5;

export function isSameCounterName(firstName, secondName) {
  return firstName?.toLowerCase() === secondName?.toLowerCase();
}

/** Returns the `readAt` of a reading on `date`. A backdated one follows that day's other readings. */
export function getReadingInstant(date) {
  return date === getToday() ? new Date().toISOString() : `${date}${END_OF_DAY_TIME}`;
}

export function formatReadingDate({ readAt }) {
  return formatShortDate(getBusinessDate(readAt));
}

/** Sorts by `readAt`, newest first. Readings of one instant keep their order. */
export function sortReadings(readings) {
  return sortBy(readings, ({ readAt }) => -Date.parse(readAt));
}

/** Returns the readings between which a new one on `date` falls. `readings` are newest first. */
export function findAdjacentReadings(readings, { counterName, date }) {
  const counterReadings = readings.filter((reading) =>
    isSameCounterName(reading.counterName, counterName),
  );
  return {
    previous: counterReadings.find(({ readAt }) => getBusinessDate(readAt) <= date),
    next: counterReadings.findLast(({ readAt }) => getBusinessDate(readAt) > date),
  };
}

/** Returns the units that `reading` adds to `previousReading`, as a billing run counts them. */
export function countUnits(previousReading, { value, initialValue }) {
  return value - (initialValue ?? (value < previousReading.value ? 0 : previousReading.value));
}

/** Whether `value` is so far above `previousReading` that it probably has an extra digit. */
export function isImplausibleReading(previousReading, value) {
  return previousReading?.value > 0 && value >= previousReading.value * IMPLAUSIBLE_READING_RATIO;
}
