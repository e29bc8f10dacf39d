import createClient from 'openapi-fetch';

import { setOffline } from '../../stores/connectionStore';
import { getServerUrl } from '../../stores/preferencesStore';
import { clearSession, getSession, storeSession } from '../../stores/sessionStore';
import { getAdapters } from '../adapters';
import { ApiError, DownloadError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 15000;
export const FILE_TRANSFER_TIMEOUT_MS = 120000;

/** @type {import('openapi-fetch').Client<import('./schema').paths>} */
const openApiClient = createClient({
  fetch: (request) => getAdapters().network.fetch.call(undefined, request),
});

let pendingRefresh = null;

function convertErrorResponse(status, body) {
  if (status === 413) return new ApiError(status, { code: 'payload_too_large', ...body });
  // An error without a code comes from a proxy or a Wi-Fi sign-in page, not from the API.
  if (!body?.code || body.code === 'service_unavailable') return new NetworkError();
  return new ApiError(status, body);
}

/** A Wi-Fi sign-in page can also answer with status 200, and either HTML or no body. */
function findResponseError({ response, data, error }) {
  if (!response.ok) return convertErrorResponse(response.status, error);
  if (response.status === 204) return null;
  const isHtml = response.headers.get('Content-Type')?.startsWith('text/html');
  return isHtml || data === undefined ? new NetworkError() : null;
}

/**
 * Sends a request that needs no sign-in, and returns the response body.
 * `route` is an OpenAPI path such as "/orders/{orderId}", and `options.path` holds its ids.
 */
export async function sendPublicRequest(method, route, options = {}) {
  const {
    path,
    query,
    baseUrl = getServerUrl(),
    timeoutMs = REQUEST_TIMEOUT_MS,
    ...init
  } = options;
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
  let result;
  try {
    result = await openApiClient.request(method, route, {
      ...init,
      baseUrl,
      params: { path, query },
      signal: controller.signal,
    });
  } catch (cause) {
    setOffline(true);
    throw new NetworkError(cause);
  } finally {
    clearTimeout(timeoutId);
  }

  const error = findResponseError(result);
  setOffline(error instanceof NetworkError);
  if (error) throw error;
  return result.data;
}

function isCurrentSession(session) {
  return session !== null && getSession()?.refreshToken === session.refreshToken;
}

async function requestAccessToken(session) {
  const { serverUrl, refreshToken } = session;
  try {
    const signIn = await sendPublicRequest('POST', '/auth/refresh', {
      baseUrl: serverUrl,
      body: { refreshToken },
    });
    if (isCurrentSession(session)) await storeSession(serverUrl, signIn);
  } catch (error) {
    if (error.status === 401 && isCurrentSession(session)) await clearSession(error.code);
    throw error;
  }
}

/** Gets a new access token with the current user and company. A 401 returns to sign-in. */
export function refreshSession() {
  pendingRefresh ??= requestAccessToken(getSession()).finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

/** Sends a request as the user who is signed in now, and never as one who signs in later. */
export async function sendRequest(method, route, options) {
  const session = getSession();
  const sendWithAccessToken = () => {
    if (!isCurrentSession(session)) throw new ApiError(401, { code: 'invalid_token' });
    const headers = { Authorization: `Bearer ${getSession().accessToken}` };
    return sendPublicRequest(method, route, { ...options, baseUrl: session.serverUrl, headers });
  };

  try {
    return await sendWithAccessToken();
  } catch (error) {
    if (error.status !== 401 || !isCurrentSession(session)) throw error;
    await refreshSession();
    return sendWithAccessToken();
  }
}

/** Returns the bytes of the file that the GET `route` serves. */
export async function downloadFile(route, options) {
  const fileOptions = { ...options, parseAs: 'arrayBuffer', timeoutMs: FILE_TRANSFER_TIMEOUT_MS };
  return new Uint8Array(await sendRequest('GET', route, fileOptions));
}

/** Saves a file that may not fit in memory, and returns its URI. `fileUrl` is a path of the API. */
export async function downloadFileToDisk({ fileUrl, fileName }) {
  // The native download cannot refresh an expired access token.
  await refreshSession();
  const { serverUrl, accessToken } = getSession();
  const headers = { Authorization: `Bearer ${accessToken}` };
  try {
    return await getAdapters().files.downloadCacheFile({
      url: serverUrl + fileUrl,
      headers,
      fileName,
    });
  } catch (cause) {
    throw new DownloadError(cause);
  }
}
