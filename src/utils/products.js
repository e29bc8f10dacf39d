import Big from 'big.js';

import { UNIT_PRICE_FIELDS } from '../constants/pricing';
import { getVatPercent } from './money';

export function calculateGrossPrice({ priceNet, vatRate }) {
  return Big(priceNet).times(getVatPercent(vatRate).plus(100)).div(100).toFixed(2);
}

/** Returns the line for one unit of `product`, priced in `priceMode`. */
export function buildProductLine(product, priceMode) {
  const { id, kind, name, unit, priceNet, vatRate } = product;
  return {
    kind,
    productId: id,
    name,
    unit,
    qty: '1',
    [UNIT_PRICE_FIELDS[priceMode]]: priceMode === 'gross' ? calculateGrossPrice(product) : priceNet,
    vatRate,
  };
}

/** A UPC-A and its zero-prefixed EAN-13 are one barcode. Returns the EAN-13 for both. */
export function normalizeBarcode(code) {
  return /^\d{12}$/.test(code) ? `0${code}` : code;
}
