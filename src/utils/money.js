// Decimals are strings throughout the app. `test-vectors/rules.json` keeps these rules in
// agreement with the server's.
import Big from 'big.js';

import { UNIT_PRICE_FIELDS } from '../constants/pricing';

const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/** Returns the decimal in typed `text` such as "1 200,50", or null if it is not one. */
export function parseDecimal(text) {
  const normalizedText = String(text).replace(/\s/g, '').replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Big(normalizedText).toFixed() : null;
}

export function getVatPercent(vatRate) {
  return Big(vatRate === 'zw' ? 0 : vatRate);
}

/** A line has a price in only one of the two fields. */
export function getUnitPrice({ unitNet, unitGross }) {
  return unitNet ?? unitGross;
}

export function sumMoney(amounts) {
  return amounts.reduce((total, amount) => total.plus(amount), Big(0)).toFixed(2);
}

export function calculateLineAmounts(line, priceMode) {
  const value = Big(line.qty).times(line[UNIT_PRICE_FIELDS[priceMode]]).round(2);
  const percent = getVatPercent(line.vatRate);
  const isGross = priceMode === 'gross';
  const vat = value
    .times(percent)
    .div(isGross ? percent.plus(100) : 100)
    .round(2);
  const net = isGross ? value.minus(vat) : value;
  return { net: net.toFixed(2), vat: vat.toFixed(2), gross: net.plus(vat).toFixed(2) };
}

/** Sums the `net`, `vat` and `gross` of `lines`. */
export function calculateTotals(lines) {
  return {
    totalNet: sumMoney(lines.map((line) => line.net)),
    totalVat: sumMoney(lines.map((line) => line.vat)),
    totalGross: sumMoney(lines.map((line) => line.gross)),
  };
}
