import { FILE_TRANSFER_TIMEOUT_MS, sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(mutations: Schemas['Mutation'][]) => Promise<Schemas['SyncResponse']>} */
export function syncMutations(mutations) {
  return sendRequest('POST', '/sync', { body: { mutations, sentAt: new Date().toISOString() } });
}

/** @returns {Promise<Schemas['WorkingSet']>} */
export function getWorkingSet() {
  return sendRequest('GET', '/working-set', { timeoutMs: FILE_TRANSFER_TIMEOUT_MS });
}
