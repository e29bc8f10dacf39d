import { FILE_TRANSFER_TIMEOUT_MS, sendRequest } from './client';

/** @returns {Promise<import('./schema').components['schemas']['ImportResult']>} */
export function importFile({ entityType, filePart, dryRun }) {
  const body = new FormData();
  body.append('entityType', entityType);
  body.append('dryRun', String(dryRun));
  body.append('file', filePart);
  return sendRequest('POST', '/imports', { body, timeoutMs: FILE_TRANSFER_TIMEOUT_MS });
}
