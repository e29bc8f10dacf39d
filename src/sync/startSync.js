// Decides when the queue is flushed and when cached data is refreshed.
import NetInfo from '@react-native-community/netinfo';
import throttle from 'lodash/throttle';
import { AppState } from 'react-native';

import { refreshSession } from '../services/api/client';
import { useConnectionStore } from '../stores/connectionStore';
import { flushQueue } from './flushQueue';
import { invalidateChanges } from './invalidateChanges';
import { startLiveUpdates } from './liveUpdates';
import { PREFETCHED_ENTITIES, prefetchWorkingSet } from './prefetchWorkingSet';
import { createRetryScheduler } from './retryScheduler';
import { sendBatch } from './sendBatch';

const PREFETCH_INTERVAL_MS = 10000;
const CONNECTION_CHANGE_INTERVAL_MS = 1000;
const SESSION_ENTITIES = ['user', 'company'];

function subscribeToNetworkChanges(listener) {
  let previousType = null;
  return NetInfo.addEventListener(({ type }) => {
    if (previousType && type !== previousType) listener();
    previousType = type;
  });
}

function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Keeps `workspace` in sync until `signal` aborts. Returns the function that starts a flush. */
export function startSync(workspace, signal) {
  const { queryClient, writeQueue, saveCache } = workspace;

  // The cache is stored before the batch leaves the queue, so a restart shows it from one of them.
  async function sendAndCacheBatch(batch) {
    const results = await sendBatch(queryClient, batch);
    if (!signal.aborted) await saveCache();
    return results;
  }

  const requestFlush = createRetryScheduler(
    () => flushQueue({ writeQueue, signal, sendBatch: sendAndCacheBatch }),
    signal,
  );
  // It repeats until the server answers, so it also detects the end of an outage.
  const requestSessionRefresh = createRetryScheduler(refreshSession, signal);
  const requestPrefetch = throttle(
    createRetryScheduler(() => prefetchWorkingSet(workspace), signal),
    PREFETCH_INTERVAL_MS,
  );

  function synchronizeAll() {
    requestFlush();
    requestPrefetch();
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  // The socket reconnects when the server restarts, which may have fixed the cause of the error.
  async function retryAfterServerErrors() {
    const { mutations, retryMutations } = writeQueue.getState();
    const failedMutations = mutations.filter(({ error }) => error?.code === 'internal_error');
    if (failedMutations.length === 0) return;
    await retryMutations(failedMutations.map(({ id }) => id));
    requestFlush();
  }
  const requestServerErrorRetry = createRetryScheduler(retryAfterServerErrors, signal);

  const reconnectSocket = startLiveUpdates({
    signal,
    onSubscribe() {
      synchronizeAll();
      requestServerErrorRetry();
    },
    onUnauthorized: requestSessionRefresh,
    onChanges(changes) {
      invalidateChanges(queryClient, changes);
      if (changes.some(({ entity }) => PREFETCHED_ENTITIES.includes(entity))) requestPrefetch();
      if (changes.some(({ entity }) => SESSION_ENTITIES.includes(entity))) requestSessionRefresh();
    },
  });

  function resumeSync() {
    requestSessionRefresh();
    reconnectSocket();
    synchronizeAll();
  }

  // Throttled, so that one route that keeps failing cannot cause a request loop.
  const handleConnectionChange = throttle(() => {
    if (useConnectionStore.getState().isOffline) requestSessionRefresh();
    else resumeSync();
  }, CONNECTION_CHANGE_INTERVAL_MS);

  const cleanups = [
    requestPrefetch.cancel,
    handleConnectionChange.cancel,
    subscribeToNetworkChanges(resumeSync),
    subscribeToForeground(resumeSync),
    useConnectionStore.subscribe((state, previousState) => {
      if (state.isOffline !== previousState.isOffline) handleConnectionChange();
    }),
  ];
  signal.addEventListener('abort', () => cleanups.forEach((cleanup) => cleanup()));

  requestSessionRefresh();
  requestFlush();
  requestPrefetch();
  return requestFlush;
}
