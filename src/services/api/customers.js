import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_CustomerResponse_']>} */
export function listCustomers(query) {
  return sendRequest('GET', '/customers', { query });
}

/** @returns {Promise<Schemas['CustomerResponse']>} */
export function getCustomer(customerId) {
  return sendRequest('GET', '/customers/{customerId}', { path: { customerId } });
}
