import { createStore } from 'zustand';

const STORAGE_KEY = 'writeQueue';
const FORMAT_VERSION = 1;

/**
 * @typedef {object} QueuedMutation
 * @property {string} id
 * @property {string} type The operationId of the matching route.
 * @property {object} payload That route's body plus its path ids.
 * @property {string} occurredAt
 * @property {object} context Names that screens show until the server has the record. Never sent.
 * @property {{code: string, details: object}} [error] The refusal, once the mutation has failed.
 */

/** Creates one user's write queue. Each change is in `storage` before it is in the state. */
export function createWriteQueueStore(storage) {
  let lastOperation = Promise.resolve();

  function runExclusively(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  return createStore((set, get) => {
    const updateMutations = (update) =>
      runExclusively(async () => {
        const mutations = update(get().mutations);
        await storage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, mutations }));
        set({ mutations });
      });

    return {
      /** @type {QueuedMutation[]} */
      mutations: [],
      inFlightIds: [],

      restoreMutations: () =>
        runExclusively(async () => {
          const storedQueue = JSON.parse(await storage.getItem(STORAGE_KEY));
          if (storedQueue && storedQueue.version !== FORMAT_VERSION) {
            throw new Error(`Unsupported write queue format version ${storedQueue.version}.`);
          }
          set({ mutations: storedQueue?.mutations ?? [] });
        }),

      enqueueMutations: (newMutations) =>
        updateMutations((mutations) => [...mutations, ...newMutations]),

      retryMutation: (id) =>
        updateMutations((mutations) =>
          mutations.map((mutation) =>
            mutation.id === id ? { ...mutation, error: undefined } : mutation,
          ),
        ),

      discardMutation: (id) =>
        updateMutations((mutations) =>
          get().inFlightIds.includes(id)
            ? mutations
            : mutations.filter((mutation) => mutation.id !== id),
        ),

      /** Marks the mutations that `selectBatch` returns as in flight, and returns them. */
      startBatch: (selectBatch) =>
        runExclusively(() => {
          const batch = selectBatch(get().mutations);
          set({ inFlightIds: batch.map((mutation) => mutation.id) });
          return batch;
        }),

      endBatch: () => set({ inFlightIds: [] }),

      /** Removes the applied mutations and stores the refusal of each rejected one. */
      applyResults: (results) => {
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
