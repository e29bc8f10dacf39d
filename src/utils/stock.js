import Big from 'big.js';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { formatQuantity } from './formatNumbers';

export function getWarehouseIcon(warehouse) {
  return warehouse?.isVan ? 'van-utility' : 'warehouse';
}

export function getStockLevelKey({ productId, warehouseId }) {
  return `${productId}:${warehouseId}`;
}

/** Returns the quantity of `productId` in `stock`, or undefined while `stock` is not loaded. */
export function getAvailableQuantity(stock, productId) {
  return stock && (stock.quantities[productId] ?? '0');
}

/** Only an order line with a catalogue part moves stock. */
export function isStockedLine({ kind, productId }) {
  return kind === 'part' && Boolean(productId);
}

export function getUnissuedQuantity({ qty, issuedQty }) {
  return Big(qty).minus(issuedQty ?? 0);
}

export function canPostStockIssue({ canEdit, status, lines }) {
  const hasUnissuedParts = lines.some(
    (line) => isStockedLine(line) && getUnissuedQuantity(line).gt(0),
  );
  return canEdit && status !== 'cancelled' && hasUnissuedParts;
}

export function formatUnitQuantity(qty, unit) {
  return `${formatQuantity(qty)}\u00A0${unit}`;
}

export function formatSignedQuantity(qty) {
  return `${Big(qty).gt(0) ? '+' : ''}${formatQuantity(qty)}`;
}

export function getShortQuantity({ requiredQty, availableQty }) {
  return Big(requiredQty).minus(availableQty).toFixed();
}

/** Returns what each other warehouse can supply of `shortages`, the most lines first. */
export function listTransferOptions(shortages) {
  const offers = shortages.flatMap((shortage) => {
    const { productId, name, unit, otherWarehouses } = shortage;
    const shortQty = getShortQuantity(shortage);
    return otherWarehouses.map(({ qty, ...warehouse }) => ({
      warehouse,
      line: { id: productId, productId, name, unit, qty: Big(qty).lt(shortQty) ? qty : shortQty },
    }));
  });
  const options = Object.values(groupBy(offers, 'warehouse.warehouseId')).map((group) => ({
    ...group[0].warehouse,
    lines: group.map(({ line }) => line),
  }));
  return sortBy(options, ({ lines }) => -lines.length);
}
