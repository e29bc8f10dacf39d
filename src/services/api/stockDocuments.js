import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_StockDocumentSummary_']>} */
export function listStockDocuments(query) {
  return sendRequest('GET', '/stock-docs', { query });
}

/** @returns {Promise<Schemas['StockDocumentResponse']>} */
export function getStockDocument(stockDocumentId) {
  return sendRequest('GET', '/stock-docs/{stockDocumentId}', { path: { stockDocumentId } });
}

/** @returns {Promise<Schemas['StockDocumentResponse']>} */
export function createStockDocument(body) {
  return sendRequest('POST', '/stock-docs', { body });
}

/** @returns {Promise<Schemas['StockDocumentResponse']>} */
export function updateStockDocument(stockDocumentId, body) {
  return sendRequest('PATCH', '/stock-docs/{stockDocumentId}', { path: { stockDocumentId }, body });
}

export function deleteStockDocument(stockDocumentId) {
  return sendRequest('DELETE', '/stock-docs/{stockDocumentId}', { path: { stockDocumentId } });
}

/** @returns {Promise<Schemas['StockDocumentResponse']>} */
export function postStockDocument(stockDocumentId, confirmedLevels = []) {
  return sendRequest('POST', '/stock-docs/{stockDocumentId}/post', {
    path: { stockDocumentId },
    body: { confirmedLevels },
  });
}

/** @returns {Promise<Schemas['StockDocumentResponse']>} */
export function postOrderStockIssue(orderId) {
  return sendRequest('POST', '/orders/{orderId}/stock-issue', { path: { orderId } });
}
