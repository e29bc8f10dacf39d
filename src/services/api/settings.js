import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(body: Schemas['CompanyUpdate']) => Promise<Schemas['CompanyResponse']>} */
export function updateCompany(body) {
  return sendRequest('PATCH', '/company', { body });
}

/** @returns {Promise<Schemas['NumberSeriesList']>} */
export function listNumberSeries() {
  return sendRequest('GET', '/number-series');
}

/** @returns {Promise<Schemas['NumberSeriesResponse']>} */
export function updateNumberSeries(documentType, body) {
  return sendRequest('PATCH', '/number-series/{documentType}', { path: { documentType }, body });
}
