import groupBy from 'lodash/groupBy';

import { VAT_RATES } from '../constants/pricing';
import { calculateLineAmounts, parseDecimal, sumMoney } from './money';

/** Returns the net and VAT at `vatRate` of an `amount` that is net or gross, as `priceMode` says. */
export function calculateVatAmount(vatRate, amount, priceMode) {
  const line = { qty: '1', unitNet: amount, unitGross: amount, vatRate };
  const { net, vat } = calculateLineAmounts(line, priceMode);
  return { vatRate, net, vat };
}

/** Returns the net and VAT per rate of a PZ's `lines`. */
export function calculatePurchaseVatAmounts(lines) {
  const linesByRate = groupBy(lines, 'vatRate');
  return VAT_RATES.filter((vatRate) => vatRate in linesByRate).map((vatRate) =>
    calculateVatAmount(vatRate, sumMoney(linesByRate[vatRate].map(({ value }) => value)), 'net'),
  );
}

/** Returns the gross total of typed `vatAmounts`. Text that is not a number counts as 0. */
export function sumVatAmounts(vatAmounts) {
  return sumMoney(
    vatAmounts.flatMap(({ net, vat }) => [net, vat]).map((text) => parseDecimal(text) ?? 0),
  );
}
