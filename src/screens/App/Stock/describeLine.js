import Big from 'big.js';

import { i18n } from '../../../i18n';
import { formatMoney, formatQuantity } from '../../../utils/formatNumbers';
import { formatSignedQuantity } from '../../../utils/stock';

function describeCount({ qty, bookQty }) {
  const difference = Big(qty).minus(bookQty);
  const values = { qty: formatQuantity(bookQty), difference: formatSignedQuantity(difference) };
  return difference.eq(0)
    ? { subtitle: i18n.t('stock:lines.countMatches') }
    : { subtitle: i18n.t('stock:lines.countDiffers', values), subtitleColor: 'amber' };
}

function describeAvailability({ qty }, availableQty) {
  const values = { qty: formatQuantity(availableQty) };
  if (Big(qty).lte(availableQty)) return { subtitle: i18n.t('stock:lines.available', values) };
  const key = Big(availableQty).eq(0) ? 'stock:lines.unavailable' : 'stock:lines.insufficient';
  return { subtitle: i18n.t(key, values), subtitleColor: 'red' };
}

/**
 * Returns the `subtitle` and `subtitleColor` of a `line` on a document of `type`.
 * `availableQty` is undefined for a posted document, and while the stock is not loaded.
 */
export function describeLine(line, type, availableQty) {
  if (type === 'INW') return describeCount(line);
  if (type !== 'PZ' && availableQty !== undefined) return describeAvailability(line, availableQty);
  if (line.unitCost) return { subtitle: `${formatMoney(line.unitCost)} / ${line.unit}` };
  return { subtitle: line.sku };
}
