import takeWhile from 'lodash/takeWhile';

const MAX_BATCH_SIZE = 25;
const REFERENCE_FIELDS = ['orderId', 'customerId', 'deviceId'];
const RETRIED_CLIENT_STATUSES = [401, 408, 429];
const MAX_SERVER_ERROR_COUNT = 8;

export function isPhotoUpload(mutation) {
  return mutation.type === 'create_order_photo';
}

/**
 * Returns the ids of the mutations that wait for a failed one: later mutations of the same
 * order, and those that refer to a record whose create has failed or is itself waiting.
 */
export function findBlockedIds(mutations) {
  const blockingRecordIds = new Set();
  const blockedIds = new Set();
  for (const { id, payload, error } of mutations) {
    const isBlocked = REFERENCE_FIELDS.some((field) => blockingRecordIds.has(payload[field]));
    if (isBlocked) blockedIds.add(id);
    if (isBlocked || error) {
      [payload.id, payload.orderId]
        .filter(Boolean)
        .forEach((recordId) => blockingRecordIds.add(recordId));
    }
  }
  return blockedIds;
}

/** A photo has its own route, so it is a batch of one. */
function selectBatch(mutations, batchSize) {
  const blockedIds = findBlockedIds(mutations);
  const candidates = mutations
    .filter(({ id, error }) => !error && !blockedIds.has(id))
    .slice(0, batchSize);
  const batch = takeWhile(candidates, (mutation) => !isPhotoUpload(mutation));
  return batch.length > 0 ? batch : candidates.slice(0, 1);
}

/** A request that always gets status 500 counts as refused, or nothing after it would be sent. */
function isFinalRefusal({ status }, { serverErrorCount }) {
  if (status === 500) return serverErrorCount >= MAX_SERVER_ERROR_COUNT;
  return status >= 400 && status < 500 && !RETRIED_CLIENT_STATUSES.includes(status);
}

/**
 * Sends the queue in order until nothing sendable is left or `signal` aborts.
 * Rejects on a transient failure, with every unconfirmed mutation still queued.
 */
export async function flushQueue({ writeQueue, sendBatch, signal }) {
  const { startBatch, applyResults, countServerError, endBatch } = writeQueue.getState();
  let batchSize = MAX_BATCH_SIZE;
  while (true) {
    const batch = await startBatch((mutations) => selectBatch(mutations, batchSize));
    try {
      if (batch.length === 0 || signal.aborted) return;
      const results = await sendBatch(batch);
      // After an abort, a newer queue instance may own the storage.
      if (signal.aborted) return;
      await applyResults(results);
    } catch (error) {
      if (error.status === 500) countServerError();
      if (!isFinalRefusal(error, writeQueue.getState()) || signal.aborted) throw error;
      // The whole request was refused. Sending one at a time finds the mutation at fault.
      batchSize = 1;
      if (batch.length === 1) {
        const { code, details } = error;
        await applyResults([{ id: batch[0].id, status: 'rejected', error: { code, details } }]);
      }
    } finally {
      endBatch();
    }
  }
}
