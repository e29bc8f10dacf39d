import { FILE_TRANSFER_TIMEOUT_MS, sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ProductResponse_']>} */
export function listProducts(query) {
  return sendRequest('GET', '/products', { query });
}

/** @returns {Promise<Schemas['ProductResponse']>} */
export function getProduct(productId) {
  return sendRequest('GET', '/products/{productId}', { path: { productId } });
}

/** @returns {Promise<Schemas['ProductResponse']>} */
export function createProduct(body) {
  return sendRequest('POST', '/products', { body });
}

/** @returns {Promise<Schemas['ProductResponse']>} */
export function updateProduct(productId, body) {
  return sendRequest('PATCH', '/products/{productId}', { path: { productId }, body });
}

/** @returns {Promise<Schemas['ProductUnits']>} */
export function listProductUnits() {
  return sendRequest('GET', '/product-units');
}

/** @returns {Promise<Schemas['CatalogResponse']>} */
export function getCatalog(storedDigests) {
  return sendRequest('GET', '/catalog', {
    query: { digest: storedDigests },
    timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
  });
}
