import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_DueDevice_']>} */
export function listDueDevices(query) {
  return sendRequest('GET', '/due-devices', { query });
}
