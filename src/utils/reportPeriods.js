import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isFirstDayOfMonth } from 'date-fns/isFirstDayOfMonth';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';

import { formatDate, formatMonth, getToday, serializeDate } from './dates';

export const PERIOD_PRESETS = {
  month: { monthCount: 1, getStart: startOfMonth },
  quarter: { monthCount: 3, getStart: startOfQuarter },
  sixMonths: { monthCount: 6, getStart: (today) => addMonths(startOfMonth(today), -5) },
  year: { monthCount: 12, getStart: startOfYear },
};

/** Returns the whole months of `preset` that include today, moved by `offset` such periods. */
export function getPresetPeriod({ preset, offset = 0 }) {
  const { monthCount, getStart } = PERIOD_PRESETS[preset];
  const start = addMonths(getStart(parseISO(getToday())), offset * monthCount);
  return {
    dateFrom: serializeDate(start),
    dateTo: serializeDate(endOfMonth(addMonths(start, monthCount - 1))),
  };
}

export function includesToday({ dateFrom, dateTo }) {
  const today = getToday();
  return dateFrom <= today && today <= dateTo;
}

/** "March 2027", "Oct 2026 – Mar 2027" or "1 – 7 Mar 2027". */
export function formatReportPeriod({ dateFrom, dateTo }) {
  if (dateFrom === dateTo) return formatDate(dateFrom);

  const [start, end] = [parseISO(dateFrom), parseISO(dateTo)];
  const yearPattern = isSameYear(start, end) ? '' : ' yyyy';
  if (!isFirstDayOfMonth(start) || !isLastDayOfMonth(end)) {
    const startPattern = isSameMonth(start, end) ? 'd' : `d MMM${yearPattern}`;
    return `${formatDate(dateFrom, startPattern)} – ${formatDate(dateTo)}`;
  }
  return isSameMonth(start, end)
    ? formatMonth(dateFrom)
    : `${formatDate(dateFrom, `LLL${yearPattern}`)} – ${formatDate(dateTo, 'LLL yyyy')}`;
}
