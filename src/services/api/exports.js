import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ExportResponse_']>} */
export function listExports(query) {
  return sendRequest('GET', '/exports', { query });
}

/** @returns {Promise<Schemas['ExportResponse']>} */
export function getExport(exportId) {
  return sendRequest('GET', '/exports/{exportId}', { path: { exportId } });
}

/** @type {(body: Schemas['ExportCreate']) => Promise<Schemas['ExportResponse']>} */
export function createExport(body) {
  return sendRequest('POST', '/exports', { body });
}
