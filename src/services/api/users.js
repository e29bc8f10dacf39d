import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_UserResponse_']>} */
export function listUsers(query) {
  return sendRequest('GET', '/users', { query });
}
