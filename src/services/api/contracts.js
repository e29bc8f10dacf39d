import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ContractResponse_']>} */
export function listContracts(query) {
  return sendRequest('GET', '/contracts', { query });
}

/** @returns {Promise<Schemas['ContractResponse']>} */
export function getContract(contractId) {
  return sendRequest('GET', '/contracts/{contractId}', { path: { contractId } });
}

/** @returns {Promise<Schemas['ContractResponse']>} */
export function createContract(body) {
  return sendRequest('POST', '/contracts', { body });
}

/** @returns {Promise<Schemas['ContractResponse']>} */
export function updateContract(contractId, body) {
  return sendRequest('PATCH', '/contracts/{contractId}', { path: { contractId }, body });
}

/** @returns {Promise<Schemas['Page_InvoiceSummary_']>} */
export function listContractInvoices({ contractId, ...query }) {
  return sendRequest('GET', '/contracts/{contractId}/invoices', { path: { contractId }, query });
}
