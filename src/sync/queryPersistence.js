import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import orderBy from 'lodash/orderBy';

const STORAGE_KEY = 'queries';
// Raise it when a response changes shape, so that an older cache is dropped.
const CACHE_VERSION = 1;
const MAX_CACHE_LENGTH = 2000000;
const MAX_PAGE_COUNT = 4;

/** Keeps the first pages of a list, and the data of a query whose last refetch failed. */
function compactQuery(query) {
  const { data } = query.state;
  const storedData = data.pageParams
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  const state = {
    ...query.state,
    data: storedData,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

/** Stores every query with `meta.isPinned`, then the newest others within MAX_CACHE_LENGTH. */
export function serializeCache({ clientState, ...envelope }) {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = orderBy(clientState.queries, 'state.dataUpdatedAt', 'desc')
    .map(compactQuery)
    .filter((query) => {
      if (query.meta?.isPinned) return true;
      if (remainingLength >= 0) remainingLength -= JSON.stringify(query).length;
      return remainingLength >= 0;
    });
  return JSON.stringify({ ...envelope, clientState: { mutations: [], queries } });
}

/** Returns the options of react-query's persistence functions. A new `role` drops the cache. */
export function createPersistOptions({ queryClient, storage, role }) {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: serializeCache,
    }),
    buster: `${CACHE_VERSION}:${role}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => Boolean(query.state.data) && !query.meta?.isTransient,
    },
  };
}

/** Stores the cache without the persister's throttle. A full disk must not stop the uploads. */
export function saveCacheImmediately(persistOptions, storage) {
  const persistClient = (client) => storage.setItem(STORAGE_KEY, serializeCache(client));
  return persistQueryClientSave({ ...persistOptions, persister: { persistClient } }).catch(
    () => undefined,
  );
}
