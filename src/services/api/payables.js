import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_PayableSummary_']>} */
export function listPayables(query) {
  return sendRequest('GET', '/payables', { query });
}

/** @returns {Promise<Schemas['PayableResponse']>} */
export function getPayable(payableId) {
  return sendRequest('GET', '/payables/{payableId}', { path: { payableId } });
}

/** @returns {Promise<Schemas['PayableResponse']>} */
export function createPayable(body) {
  return sendRequest('POST', '/payables', { body });
}

/** @returns {Promise<Schemas['PayableResponse']>} */
export function updatePayable(payableId, body) {
  return sendRequest('PATCH', '/payables/{payableId}', { path: { payableId }, body });
}

export function deletePayable(payableId) {
  return sendRequest('DELETE', '/payables/{payableId}', { path: { payableId } });
}

/** @returns {Promise<Schemas['PayableCategories']>} */
export function listPayableCategories() {
  return sendRequest('GET', '/payable-categories');
}
