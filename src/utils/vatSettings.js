import { getBusinessDate, getMonthStart } from './dates';

const QUARTER_MONTH_COUNT = 3;

export function hasVatSettingChanges(values, savedValues) {
  return ['vatFiling', 'hasCashRegister'].some((name) => values[name] !== savedValues[name]);
}

/** A company that was created this month is still being set up, so it corrects every period. */
export function getDefaultVatPeriodOffset(company) {
  return getBusinessDate(company.createdAt) < getMonthStart() ? 0 : null;
}

/**
 * Returns the first day of the period that is `periodOffset` periods from the current one. A period
 * is a month, or a quarter if `values` switch to or from quarterly filing.
 */
export function getVatPeriodStart(values, savedValues, periodOffset) {
  const isQuarterlySwitch =
    (values.vatFiling === 'quarterly') !== (savedValues.vatFiling === 'quarterly');
  if (!isQuarterlySwitch) return getMonthStart(periodOffset);
  const monthIndex = Number(getMonthStart().slice(5, 7)) - 1;
  return getMonthStart(periodOffset * QUARTER_MONTH_COUNT - (monthIndex % QUARTER_MONTH_COUNT));
}
