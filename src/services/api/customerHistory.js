import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_TimelineEntry_']>} */
export function listTimelineEntries({ customerId, ...query }) {
  return sendRequest('GET', '/customers/{customerId}/timeline', { path: { customerId }, query });
}

/** @returns {Promise<Schemas['CustomerFinancials']>} */
export function getCustomerFinancials(customerId) {
  return sendRequest('GET', '/customers/{customerId}/financials', { path: { customerId } });
}
