import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { ApiError, NetworkError } from '../../services/api/errors';
import { useSessionStore } from '../../stores/sessionStore';
import { workingSetQueryOptions } from '../../sync/prefetchWorkingSet';
import { useWorkspace } from './useWorkspace';

export function useWriteQueue(selector) {
  return useStore(useWorkspace().writeQueue, selector);
}

/** The server answers 404 for a record whose create is still in the write queue. */
export function useIsOnServer(recordId) {
  return useWriteQueue(
    ({ mutations }) => !mutations.some(({ payload }) => payload.id === recordId),
  );
}

/**
 * Returns a function that queues one or more `{ type, payload, context }` together.
 * It resolves once they are stored on the phone, without waiting for the server.
 */
export function useEnqueueMutations() {
  const { writeQueue, requestFlush } = useWorkspace();
  return useCallback(
    async (...mutations) => {
      const { user } = useSessionStore.getState();
      await writeQueue.getState().enqueueMutations(
        mutations.map(({ type, payload, context }) => ({
          id: randomUUID(),
          type,
          payload,
          occurredAt: new Date().toISOString(),
          context: { ...context, userId: user.id, userName: user.name },
        })),
      );
      requestFlush();
    },
    [writeQueue, requestFlush],
  );
}

/**
 * Returns a function to await before an online write that refers to `recordIds`, such as an
 * order or a customer. It sends the queue, and rejects if one of them is still not synced.
 */
export function useSyncRecords() {
  const { writeQueue, requestFlush } = useWorkspace();
  return async (...recordIds) => {
    await requestFlush();
    const { mutations } = writeQueue.getState();
    const isUnsynced = mutations.some(({ type, payload }) =>
      [
        payload.id,
        payload.orderId,
        type === 'update_customer' && payload.customerId,
        ['update_device', 'create_counter_reading'].includes(type) && payload.deviceId,
      ].some((id) => id && recordIds.includes(id)),
    );
    if (!isUnsynced) return;
    const hasFailure = mutations.some((mutation) => mutation.error);
    throw hasFailure ? new ApiError(409, { code: 'unsynced_changes' }) : new NetworkError();
  };
}

/** Returns the instant of the last complete download, if there was one. */
export function useLastSyncTime() {
  const { data } = useQuery({
    ...workingSetQueryOptions,
    enabled: false,
    select: ({ requestedAt }) => new Date(requestedAt).toISOString(),
  });
  return data;
}
