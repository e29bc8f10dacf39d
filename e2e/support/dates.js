/** Business dates: "YYYY-MM-DD" by the calendar in Warsaw, whatever the machine's time zone. */
import { addMonths, format, lastDayOfMonth, parseISO, subDays } from 'date-fns';

export function getToday() {
  return new Date().toLocaleDateString('sv', { timeZone: 'Europe/Warsaw' });
}

export function getCurrentYear() {
  return parseISO(getToday()).getFullYear();
}

export function getPastDate(dayCount) {
  return format(subDays(parseISO(getToday()), dayCount), 'yyyy-MM-dd');
}

/** The month that a billing run opens on. */
export function getPreviousMonth() {
  const lastDay = lastDayOfMonth(addMonths(parseISO(getToday()), -1));
  const month = format(lastDay, 'yyyy-MM');
  return { month, dateFrom: `${month}-01`, dateTo: format(lastDay, 'yyyy-MM-dd') };
}
