const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30000;

export function getBackoffDelay(failureCount) {
  return Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
}

/**
 * Returns a function that runs `task`, one run at a time, until `signal` aborts. A failed run is
 * repeated with a capped backoff. The function resolves when a run that started after the call
 * has ended, and never rejects.
 */
export function createRetryScheduler(task, signal) {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let timeoutId;

  async function runTask() {
    isRunQueued = false;
    clearTimeout(timeoutId);
    if (signal.aborted) return;
    try {
      await task();
      failureCount = 0;
    } catch {
      if (!signal.aborted) timeoutId = setTimeout(requestRun, getBackoffDelay(failureCount));
      failureCount += 1;
    }
  }

  function requestRun() {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runTask);
    }
    return lastRun;
  }

  signal.addEventListener('abort', () => clearTimeout(timeoutId));
  return requestRun;
}
