export const VAT_RATES = ['23', '8', '5', '0', 'zw'];
export const DEFAULT_UNIT = 'szt.';

/** The line field that holds the unit price, by price mode. */
export const UNIT_PRICE_FIELDS = { net: 'unitNet', gross: 'unitGross' };
export const PRICE_MODES = Object.keys(UNIT_PRICE_FIELDS);
