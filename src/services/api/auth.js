import { sendPublicRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AuthOptions']>} */
export function getAuthOptions() {
  return sendPublicRequest('GET', '/auth/options');
}

/** @type {(body: Schemas['LoginRequest']) => Promise<Schemas['SignInResponse']>} */
export function signInUser(body) {
  return sendPublicRequest('POST', '/auth/login', { body });
}

/** @returns {Promise<Schemas['SignInResponse']>} */
export function createDemoWorkspace() {
  return sendPublicRequest('POST', '/auth/demo');
}

/** @type {(body: Schemas['RegistrationRequest']) => Promise<Schemas['SignInResponse']>} */
export function registerWorkspace(body) {
  return sendPublicRequest('POST', '/auth/register', { body });
}

/** @param {Schemas['AccountRequest']} body */
export function requestPasswordReset(body) {
  return sendPublicRequest('POST', '/auth/forgot-password', { body });
}

/** @type {(body: Schemas['SetPasswordRequest']) => Promise<Schemas['SignInResponse']>} */
export function setPasswordWithCode(body) {
  return sendPublicRequest('POST', '/auth/set-password', { body });
}

export function signOutUser({ serverUrl, refreshToken }) {
  return sendPublicRequest('POST', '/auth/logout', { baseUrl: serverUrl, body: { refreshToken } });
}
