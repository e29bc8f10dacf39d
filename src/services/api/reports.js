import { downloadFile, sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['ReportName']} reportName */
export function getReport(reportName, query) {
  return sendRequest('GET', `/reports/${reportName}`, { query });
}

/** @returns {Promise<Schemas['Page_SettlementOrder_']>} */
export function listSettlementOrders(query) {
  return sendRequest('GET', '/reports/technician-settlement/orders', { query });
}

/** @returns {Promise<Schemas['PrintDocument']>} */
export function getReportPrintDocument(reportName, query) {
  return sendRequest('GET', '/reports/{reportName}/print-document', {
    path: { reportName },
    query,
  });
}

export function downloadReportCsv(reportName, query) {
  return downloadFile('/reports/{reportName}/csv', { path: { reportName }, query });
}
