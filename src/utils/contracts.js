import { i18n } from '../i18n';
import { formatDate, getMonthStart } from './dates';
import { formatMoney, formatQuantity } from './formatNumbers';

export function formatContractPeriod({ start, end }) {
  return end
    ? `${formatDate(start)} – ${formatDate(end)}`
    : i18n.t('contracts:indefiniteFrom', { date: formatDate(start) });
}

export function formatContractVisit({ visitNumber, includedVisits, visitPeriod }) {
  const key = includedVisits === null ? 'visits' : 'limitedVisits';
  return i18n.t(`contracts:coverage.${key}.${visitPeriod}`, { visitNumber, includedVisits });
}

export function formatCounterPrice({ includedUnits, unitNet }) {
  return i18n.t(includedUnits ? 'contracts:prices.withAllowance' : 'contracts:prices.perUnit', {
    includedUnits: formatQuantity(includedUnits),
    price: formatMoney(unitNet),
  });
}

/** Returns the month from which the server applies a price change that names no month. */
export function getDefaultPricesFrom({ pricesFrom }) {
  const monthStart = getMonthStart();
  return pricesFrom && pricesFrom > monthStart ? pricesFrom : monthStart;
}
