import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(mutations: Schemas['Mutation'][]) => Promise<Schemas['SyncResponse']>} */
export function syncMutations(mutations) {
  return sendRequest('POST', '/sync', { body: { mutations } });
}

/** @returns {Promise<Schemas['WorkingSet']>} */
export function getWorkingSet() {
  return sendRequest('GET', '/working-set');
}
