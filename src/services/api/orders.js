import { FILE_TRANSFER_TIMEOUT_MS, sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_OrderSummary_']>} */
export function listOrders(query) {
  return sendRequest('GET', '/orders', { query });
}

/** @returns {Promise<Schemas['OrderResponse']>} */
export function getOrder(orderId) {
  return sendRequest('GET', '/orders/{orderId}', { path: { orderId } });
}

/** @returns {Promise<Schemas['OrderPhotoResponse']>} */
export function createOrderPhoto({ orderId, id, stage }, filePart) {
  const body = new FormData();
  body.append('id', id);
  body.append('stage', stage);
  body.append('file', filePart);
  return sendRequest('POST', '/orders/{orderId}/photos', {
    path: { orderId },
    body,
    timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
  });
}

/** Returns the expo-image source of a stored photo. `size` is "full" or "thumbnail". */
export function getOrderPhotoSource({ serverUrl, accessToken }, { orderId, photoId, size }) {
  return {
    uri: `${serverUrl}/orders/${orderId}/photos/${photoId}?size=${size}`,
    headers: { Authorization: `Bearer ${accessToken}` },
    cacheKey: `${photoId}-${size}`,
  };
}
