import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ApiKeyResponse_']>} */
export function listApiKeys(query) {
  return sendRequest('GET', '/api-keys', { query });
}

/** @type {(body: Schemas['ApiKeyCreate']) => Promise<Schemas['CreatedApiKey']>} */
export function createApiKey(body) {
  return sendRequest('POST', '/api-keys', { body });
}

export function revokeApiKey(apiKeyId) {
  return sendRequest('POST', '/api-keys/{apiKeyId}/revoke', { path: { apiKeyId } });
}

/** @returns {Promise<Schemas['Page_WorkspaceArchiveResponse_']>} */
export function listWorkspaceArchives(query) {
  return sendRequest('GET', '/workspace-archives', { query });
}

/** @returns {Promise<Schemas['WorkspaceArchiveResponse']>} */
export function createWorkspaceArchive() {
  return sendRequest('POST', '/workspace-archives', { body: {} });
}
