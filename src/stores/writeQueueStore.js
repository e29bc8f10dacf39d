import { createStore } from 'zustand';

import { StorageError } from '../services/api/errors';
import { createSerialRunner } from '../utils/serialRunner';

const STORAGE_KEY = 'writeQueue';
const FORMAT_VERSION = 1;
const BACKLOG_AGE_MS = 10000;

/**
 * @typedef {object} QueuedMutation
 * @property {string} id
 * @property {string} type The operationId of the matching route.
 * @property {object} payload That route's body plus its path ids.
 * @property {string} occurredAt
 * @property {object} context Names that screens show until the server has the record. Never sent.
 * @property {{code: string, details: object}} [error] The refusal, once the mutation has failed.
 */

async function readMutations(storage) {
  const storedQueue = JSON.parse(await storage.getItem(STORAGE_KEY));
  if (storedQueue && storedQueue.version !== FORMAT_VERSION) {
    throw new Error(`Unsupported write queue format version ${storedQueue.version}.`);
  }
  return storedQueue?.mutations ?? [];
}

async function writeMutations(storage, mutations) {
  try {
    await storage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, mutations }));
  } catch (cause) {
    throw new StorageError(cause);
  }
}

function isOverdue({ occurredAt }) {
  return Date.now() - Date.parse(occurredAt) > BACKLOG_AGE_MS;
}

/** Creates one user's write queue. Each change is in `storage` before it is in the state. */
export function createWriteQueueStore(storage) {
  const runExclusively = createSerialRunner();

  return createStore((set, get) => {
    // It starts from `storage`, because the store of a closed workspace can still enqueue: for
    // example, the workspace reopens with a new role while the camera is returning a photo.
    const updateMutations = (update) =>
      runExclusively(async () => {
        const mutations = update(await readMutations(storage));
        await writeMutations(storage, mutations);
        set({ mutations });
      });

    return {
      /** @type {QueuedMutation[]} */
      mutations: [],
      inFlightIds: [],
      /** Whether the latest batch had waited for more than BACKLOG_AGE_MS. */
      hasBacklog: false,
      /** The number of responses with status 500 since the last results. */
      serverErrorCount: 0,

      restoreMutations: () =>
        runExclusively(async () => set({ mutations: await readMutations(storage) })),

      enqueueMutations: (newMutations) =>
        updateMutations((mutations) => [...mutations, ...newMutations]),

      retryMutations: (ids, payloadChanges) =>
        updateMutations((mutations) =>
          mutations.map((mutation) =>
            ids.includes(mutation.id)
              ? {
                  ...mutation,
                  payload: { ...mutation.payload, ...payloadChanges },
                  error: undefined,
                }
              : mutation,
          ),
        ),

      /** Resolves to false if the mutation is in flight or has already been applied. */
      async discardMutation(id) {
        let isDiscardable;
        await updateMutations((mutations) => {
          const otherMutations = mutations.filter((mutation) => mutation.id !== id);
          isDiscardable =
            otherMutations.length < mutations.length && !get().inFlightIds.includes(id);
          return isDiscardable ? otherMutations : mutations;
        });
        return isDiscardable;
      },

      /** Marks the mutations that `selectBatch` returns as in flight, and returns them. */
      startBatch: (selectBatch) =>
        runExclusively(() => {
          const batch = selectBatch(get().mutations);
          set({ inFlightIds: batch.map(({ id }) => id), hasBacklog: batch.some(isOverdue) });
          return batch;
        }),

      countServerError: () => set({ serverErrorCount: get().serverErrorCount + 1 }),

      endBatch: () => set({ inFlightIds: [] }),

      /** Removes the applied mutations and stores the refusal of each rejected one. */
      applyResults: (results) => {
        set({ serverErrorCount: 0 });
        const resultsById = new Map(results.map((result) => [result.id, result]));
        return updateMutations((mutations) =>
          mutations.flatMap((mutation) => {
            const result = resultsById.get(mutation.id);
            if (result?.status === 'applied') return [];
            return result?.status === 'rejected' ? { ...mutation, error: result.error } : mutation;
          }),
        );
      },
    };
  });
}
