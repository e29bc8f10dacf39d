import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_UserResponse_']>} */
export function listUsers(query) {
  return sendRequest('GET', '/users', { query });
}

/** @returns {Promise<Schemas['UserResponse']>} */
export function getUser(userId) {
  return sendRequest('GET', '/users/{userId}', { path: { userId } });
}

/** @type {(body: Schemas['UserCreate']) => Promise<Schemas['UserResponse']>} */
export function createUser(body) {
  return sendRequest('POST', '/users', { body });
}

/** @returns {Promise<Schemas['UserResponse']>} */
export function updateUser(userId, body) {
  return sendRequest('PATCH', '/users/{userId}', { path: { userId }, body });
}

/** @returns {Promise<Schemas['UserResponse']>} */
export function resendInvitation(userId) {
  return sendRequest('POST', '/users/{userId}/invitation', { path: { userId } });
}

/** @returns {Promise<Schemas['UserResponse']>} */
export function setUserPassword(userId, password) {
  return sendRequest('POST', '/users/{userId}/password', { path: { userId }, body: { password } });
}

/** @type {(body: Schemas['ProfileUpdate']) => Promise<Schemas['UserResponse']>} */
export function updateProfile(body) {
  return sendRequest('PATCH', '/profile', { body });
}

/** @type {(body: Schemas['PasswordChange']) => Promise<Schemas['UserResponse']>} */
export function changeOwnPassword(body) {
  return sendRequest('POST', '/profile/password', { body });
}
