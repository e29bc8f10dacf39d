import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DashboardResponse']>} */
export function getDashboard() {
  return sendRequest('GET', '/dashboard');
}
