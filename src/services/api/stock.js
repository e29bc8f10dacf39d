import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_WarehouseResponse_']>} */
export function listWarehouses(query) {
  return sendRequest('GET', '/warehouses', { query });
}

/** @returns {Promise<Schemas['WarehouseResponse']>} */
export function createWarehouse(body) {
  return sendRequest('POST', '/warehouses', { body });
}

/** @returns {Promise<Schemas['WarehouseResponse']>} */
export function updateWarehouse(warehouseId, body) {
  return sendRequest('PATCH', '/warehouses/{warehouseId}', { path: { warehouseId }, body });
}

/** @returns {Promise<Schemas['WarehouseBalances']>} */
export function getWarehouseBalances() {
  return sendRequest('GET', '/warehouse-balances');
}

/** @returns {Promise<Schemas['Page_StockLevelResponse_']>} */
export function listStockLevels(query) {
  return sendRequest('GET', '/stock-levels', { query });
}

/** @returns {Promise<Schemas['StockQuantities']>} */
export function getStockQuantities(query) {
  return sendRequest('GET', '/stock-quantities', { query });
}

/** @returns {Promise<Schemas['Page_StockMovementResponse_']>} */
export function listStockMovements({ productId, ...query }) {
  return sendRequest('GET', '/products/{productId}/movements', { path: { productId }, query });
}
