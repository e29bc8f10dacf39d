// The editor's copy of a stock document. A change keeps the identity of every other line, so
// memoised rows do not render again.
import Big from 'big.js';
import pick from 'lodash/pick';

import { MAX_STOCK_LINE_COUNT } from '../constants/stock';
import { ApiError } from '../services/api/errors';
import { getAvailableQuantity } from './stock';

const DOCUMENT_FIELDS = ['warehouseId', 'targetWarehouseId', 'referenceNumber', 'note'];
const LINE_FIELDS = ['id', 'productId', 'sku', 'name', 'unit', 'qty'];
const TYPE_LINE_FIELDS = { PZ: ['unitCost'], WZ: [], MM: [], INW: ['bookQty'] };

/** `document` is a saved draft, or the `type`, warehouses and `lines` of a new one. */
export function createDraft(document) {
  const { type, supplierId, supplierName, customerId, customerName, lines = [] } = document;
  return {
    ...pick(document, DOCUMENT_FIELDS),
    type,
    supplier: supplierId ? { id: supplierId, name: supplierName } : null,
    customer: customerId ? { id: customerId, name: customerName } : null,
    lines: lines.map((line) => pick(line, [...LINE_FIELDS, ...TYPE_LINE_FIELDS[type]])),
  };
}

/** Returns the fields that the create and update routes share. */
export function serializeDraft(draft) {
  const lineFields = ['productId', 'qty', ...TYPE_LINE_FIELDS[draft.type]];
  return {
    ...pick(draft, DOCUMENT_FIELDS),
    supplierId: draft.supplier?.id ?? null,
    customerId: draft.customer?.id ?? null,
    lines: draft.lines.map((line) => pick(line, lineFields)),
  };
}

/**
 * Returns the line of `product`, or a new one with quantity 0. `bookQty` stays the level at the
 * first count, so any later movement needs confirmation when a stocktake is posted.
 */
export function getProductLine(lines, { id, sku, name, unit }, stock) {
  const line = lines.find(({ productId }) => productId === id);
  if (line) return line;
  if (lines.length >= MAX_STOCK_LINE_COUNT) throw new ApiError(409, { code: 'too_many_lines' });
  return { id, productId: id, sku, name, unit, qty: '0', bookQty: getAvailableQuantity(stock, id) };
}

export function removeLine(draft, line) {
  return { ...draft, lines: draft.lines.filter(({ id }) => id !== line.id) };
}

export function upsertLine(draft, line) {
  const lines = draft.lines.some(({ id }) => id === line.id)
    ? draft.lines.map((otherLine) => (otherLine.id === line.id ? line : otherLine))
    : [...draft.lines, line];
  return { ...draft, lines };
}

/** Adds `delta` to the quantity that `line` has in `draft`. Only a stocktake keeps a line at 0. */
export function stepLine(draft, line, delta) {
  const currentLine = draft.lines.find(({ id }) => id === line.id) ?? { ...line, qty: '0' };
  const qty = Big(currentLine.qty).plus(delta);
  if (qty.gt(0)) return upsertLine(draft, { ...currentLine, qty: qty.toFixed() });
  return draft.type === 'INW'
    ? upsertLine(draft, { ...currentLine, qty: '0' })
    : removeLine(draft, line);
}

/** The server receives a PZ line without `unitCost` at the product's average cost, which may be 0. */
export function countUnpricedLines({ type, lines }) {
  return type === 'PZ' ? lines.filter(({ unitCost }) => !Number(unitCost)).length : 0;
}
