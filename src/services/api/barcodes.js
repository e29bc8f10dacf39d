import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['BarcodeMatches']>} */
export function findBarcodeMatches(code) {
  return sendRequest('GET', '/barcodes', { query: { code } });
}
