import { downloadFile, sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_InvoiceSummary_']>} */
export function listInvoices(query) {
  return sendRequest('GET', '/invoices', { query });
}

/** @returns {Promise<Schemas['InvoiceResponse']>} */
export function getInvoice(invoiceId) {
  return sendRequest('GET', '/invoices/{invoiceId}', { path: { invoiceId } });
}

/** @returns {Promise<Schemas['OrderBillingResponse']>} */
export function getOrderBilling(orderId) {
  return sendRequest('GET', '/orders/{orderId}/billing', { path: { orderId } });
}

/** @returns {Promise<Schemas['InvoiceResponse']>} */
export function createInvoice(body) {
  return sendRequest('POST', '/invoices', { body });
}

/** @returns {Promise<Schemas['InvoiceResponse']>} */
export function updateInvoice(invoiceId, body) {
  return sendRequest('PATCH', '/invoices/{invoiceId}', { path: { invoiceId }, body });
}

export function deleteInvoice(invoiceId) {
  return sendRequest('DELETE', '/invoices/{invoiceId}', { path: { invoiceId } });
}

/** @returns {Promise<Schemas['InvoiceResponse']>} */
export function issueInvoice(invoiceId) {
  return sendRequest('POST', '/invoices/{invoiceId}/issue', { path: { invoiceId } });
}

/** @returns {Promise<Schemas['InvoiceResponse']>} */
export function convertInvoice(invoiceId, body) {
  return sendRequest('POST', '/invoices/{invoiceId}/convert', { path: { invoiceId }, body });
}

/** @returns {Promise<Schemas['InvoiceResponse']>} */
export function createCorrection(invoiceId, body) {
  return sendRequest('POST', '/invoices/{invoiceId}/corrections', { path: { invoiceId }, body });
}

/** @returns {Promise<Schemas['InvoiceResponse']>} */
export function replaceCorrection(invoiceId, body) {
  return sendRequest('PUT', '/invoices/{invoiceId}/correction', { path: { invoiceId }, body });
}

/** @returns {Promise<Schemas['PrintDocument']>} */
export function getInvoicePrintDocument(invoiceId) {
  return sendRequest('GET', '/invoices/{invoiceId}/print-document', { path: { invoiceId } });
}

/** @returns {Promise<Schemas['MessageResponse']>} */
export function emailInvoice(invoiceId, body) {
  return sendRequest('POST', '/invoices/{invoiceId}/email', { path: { invoiceId }, body });
}

/** @returns {Promise<Schemas['StockDocumentResponse']>} */
export function createInvoiceStockIssue(invoiceId) {
  return sendRequest('POST', '/invoices/{invoiceId}/stock-issue', { path: { invoiceId } });
}

export function downloadKsefFile(invoiceId) {
  return downloadFile('/invoices/{invoiceId}/ksef-xml', { path: { invoiceId } });
}

/** @returns {Promise<Schemas['InvoiceResponse']>} */
export function rebuildKsefFile(invoiceId) {
  return sendRequest('POST', '/invoices/{invoiceId}/ksef-xml/rebuild', { path: { invoiceId } });
}

/** @returns {Promise<Schemas['InvoiceResponse']>} */
export function recordKsefNumber(invoiceId, body) {
  return sendRequest('PUT', '/invoices/{invoiceId}/ksef-number', { path: { invoiceId }, body });
}
