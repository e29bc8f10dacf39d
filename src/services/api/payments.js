import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_PaymentResponse_']>} */
export function listPayments(query) {
  return sendRequest('GET', '/payments', { query });
}

/** @returns {Promise<Schemas['PaymentResponse']>} */
export function createPayment(body) {
  return sendRequest('POST', '/payments', { body });
}

/** @returns {Promise<Schemas['PaymentResponse']>} */
export function reversePayment(paymentId, body) {
  return sendRequest('POST', '/payments/{paymentId}/reverse', { path: { paymentId }, body });
}

/** @returns {Promise<Schemas['PaymentResponse']>} */
export function updatePayment(paymentId, body) {
  return sendRequest('PATCH', '/payments/{paymentId}', { path: { paymentId }, body });
}
