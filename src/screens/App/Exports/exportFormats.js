import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

import {
  formatMonth,
  formatPeriod,
  getBusinessDate,
  getToday,
  serializeDate,
} from '../../../utils/dates';

export const FORMAT_ICONS = {
  JPK_V7: 'bank-outline',
  JPK_FA: 'file-document-multiple-outline',
  JPK_MAG: 'warehouse',
  ksef_zip: 'folder-zip-outline',
  csv_generic: 'file-table-outline',
  insert_epp: 'calculator-variant-outline',
  comarch_optima: 'calculator-variant-outline',
  symfonia: 'calculator-variant-outline',
};

export function getMonthPeriod(monthsAgo, date = getToday()) {
  const month = subMonths(parseISO(date), monthsAgo);
  return { dateFrom: serializeDate(startOfMonth(month)), dateTo: serializeDate(endOfMonth(month)) };
}

/** The previous month, or the current one for a workspace that was created in it. */
export function getDefaultPeriod({ createdAt }) {
  const previousMonth = getMonthPeriod(1);
  return getBusinessDate(createdAt) > previousMonth.dateTo ? getMonthPeriod(0) : previousMonth;
}

/** Names a whole calendar month, and gives the dates of any other period. */
export function formatExportPeriod(dateFrom, dateTo) {
  const month = getMonthPeriod(0, dateFrom);
  const isMonth = month.dateFrom === dateFrom && month.dateTo === dateTo;
  return isMonth ? formatMonth(dateFrom) : formatPeriod(dateFrom, dateTo);
}
