import { getAdapters } from '../services/adapters';
import { getSession } from '../stores/sessionStore';
import { getBackoffDelay } from './retryScheduler';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps a WebSocket to the server open until `signal` aborts. `onSubscribe` runs for each new
 * connection, `onChanges` for each event, and `onUnauthorized` when the access token is refused.
 * Returns a function that replaces the connection, which a network change can leave half-open.
 */
export function startLiveUpdates({ onSubscribe, onChanges, onUnauthorized, signal }) {
  let socket = null;
  let failureCount = 0;
  let timeoutId;

  function closeSocket() {
    clearTimeout(timeoutId);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function handleMessage({ data }) {
    const { changes } = JSON.parse(data);
    failureCount = 0;
    if (changes.length === 0) onSubscribe();
    else onChanges(changes);
  }

  function handleClose({ code }) {
    if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
    timeoutId = setTimeout(connectSocket, getBackoffDelay(failureCount));
    failureCount += 1;
  }

  function connectSocket() {
    closeSocket();
    if (signal.aborted) return;
    const { WebSocket } = getAdapters().network;
    socket = new WebSocket(`${getSession().serverUrl.replace(/^http/, 'ws')}/events`);
    // The token is the first message, because a URL would appear in proxy logs.
    socket.onopen = () => socket.send(getSession().accessToken);
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    socket.onerror = () => undefined; // A close event follows every error.
  }

  signal.addEventListener('abort', closeSocket);
  connectSocket();
  return connectSocket;
}
