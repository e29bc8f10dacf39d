import { FILE_TRANSFER_TIMEOUT_MS, sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PrintDocument']>} */
export function getOrderPrintDocument(orderId, documentKind) {
  // A service report holds the order's photos.
  return sendRequest('GET', '/orders/{orderId}/documents/{documentKind}/print-document', {
    path: { orderId, documentKind },
    timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
  });
}

/** @returns {Promise<Schemas['MessageResponse']>} */
export function emailServiceReport(orderId, body) {
  return sendRequest('POST', '/orders/{orderId}/documents/service-report/email', {
    path: { orderId },
    body,
  });
}

/** @returns {Promise<Schemas['StatusLinkResponse']>} */
export function createStatusLink(orderId) {
  return sendRequest('POST', '/orders/{orderId}/status-link', { path: { orderId } });
}

export function revokeStatusLink(orderId) {
  return sendRequest('DELETE', '/orders/{orderId}/status-link', { path: { orderId } });
}

/** @returns {Promise<Schemas['OrderResponse']>} */
export function createOrderEstimate(orderId, body) {
  return sendRequest('POST', '/orders/{orderId}/estimates', { path: { orderId }, body });
}
