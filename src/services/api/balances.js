import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CustomerBalancePage']>} */
export function listReceivables(query) {
  return sendRequest('GET', '/receivables', { query });
}

/** @returns {Promise<Schemas['Page_OpenInvoice_']>} */
export function listOpenInvoices(query) {
  return sendRequest('GET', '/receivables/documents', { query });
}

/** @returns {Promise<Schemas['SupplierBalancePage']>} */
export function listSupplierBalances(query) {
  return sendRequest('GET', '/supplier-balances', { query });
}

/** @returns {Promise<Schemas['Page_OpenDocument_']>} */
export function listOpenPayables(query) {
  return sendRequest('GET', '/supplier-balances/documents', { query });
}
