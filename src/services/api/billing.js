import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['BillingRun']>} */
export function createBillingRun(body) {
  return sendRequest('POST', '/billing-runs', { body });
}

/** @returns {Promise<Schemas['BillingIssueResult']>} */
export function issueBillingDrafts(body) {
  return sendRequest('POST', '/billing-runs/issue', { body });
}
