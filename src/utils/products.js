import Big from 'big.js';

import { UNIT_PRICE_FIELDS } from '../constants/pricing';
import { getVatPercent } from './money';

export function calculateGrossPrice({ priceNet, vatRate }) {
  return Big(priceNet).times(getVatPercent(vatRate).plus(100)).div(100).toFixed(2);
}

/** Returns the line for one unit of `product`, priced in `priceMode` and taxed as `company` is. */
export function buildProductLine(product, priceMode, company) {
  const { id, kind, name, unit, priceNet } = product;
  const vatRate = company.vatFiling === 'exempt' ? 'zw' : product.vatRate;
  const unitPrice = priceMode === 'gross' ? calculateGrossPrice({ priceNet, vatRate }) : priceNet;
  return {
    kind,
    productId: id,
    name,
    unit,
    qty: '1',
    [UNIT_PRICE_FIELDS[priceMode]]: unitPrice,
    vatRate,
  };
}

/** A UPC-A and its zero-prefixed EAN-13 are one barcode. Returns the EAN-13 for both. */
export function normalizeBarcode(code) {
  return /^\d{12}$/.test(code) ? `0${code}` : code;
}
