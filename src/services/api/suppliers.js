import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_SupplierResponse_']>} */
export function listSuppliers(query) {
  return sendRequest('GET', '/suppliers', { query });
}

/** @returns {Promise<Schemas['SupplierResponse']>} */
export function createSupplier(body) {
  return sendRequest('POST', '/suppliers', { body });
}

/** @returns {Promise<Schemas['SupplierResponse']>} */
export function updateSupplier(supplierId, body) {
  return sendRequest('PATCH', '/suppliers/{supplierId}', { path: { supplierId }, body });
}
