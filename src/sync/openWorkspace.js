import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { Image } from 'expo-image';
import differenceBy from 'lodash/differenceBy';

import { getAdapters } from '../services/adapters';
import { restoreDraftStore } from '../stores/draftStore';
import { useSessionStore } from '../stores/sessionStore';
import { createWriteQueueStore } from '../stores/writeQueueStore';
import { isPhotoUpload } from './flushQueue';
import { deletePhotoFile } from './photoFiles';
import { createPrefixedStorage } from './prefixedStorage';
import { createQueryClient } from './queryClient';
import { createPersistOptions, saveCacheImmediately } from './queryPersistence';
import { startSync } from './startSync';

/** A photo's file is deleted only after its mutation has left the stored queue. */
function deleteDequeuedPhotoFiles(state, previousState) {
  differenceBy(previousState.mutations, state.mutations, 'id')
    .filter(isPhotoUpload)
    .forEach((mutation) => deletePhotoFile(mutation.payload.id));
}

/**
 * Restores one user's cache, write queue and drafts, and syncs until `closeWorkspace`.
 * Signing out clears the cache. The queue and drafts stay for that user's next sign-in.
 */
export async function openWorkspace({ companyId, userId, role }) {
  const { keyValueStorage } = getAdapters();
  const cacheStorage = createPrefixedStorage(keyValueStorage, `cache:${companyId}:${userId}:`);
  const userStorage = createPrefixedStorage(keyValueStorage, `user:${companyId}:${userId}:`);
  const writeQueue = createWriteQueueStore(userStorage);
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions({ queryClient, storage: cacheStorage, role });

  const [drafts] = await Promise.all([
    restoreDraftStore(createPrefixedStorage(userStorage, 'draft:')),
    writeQueue.getState().restoreMutations(),
    // react-query removes a cache that it cannot read, and the server has that data.
    persistQueryClientRestore(persistOptions).catch(() => undefined),
  ]);

  // A termination can leave both a queued create and its draft. Only the queue shows that the
  // draft is saved, so this must finish before the first flush.
  await drafts.deleteRecordDrafts(writeQueue.getState().mutations.map(({ payload }) => payload.id));

  const controller = new AbortController();
  const saveCache = () => saveCacheImmediately(persistOptions, cacheStorage);
  const workspace = { queryClient, writeQueue, drafts, cacheStorage, saveCache };
  const requestFlush = startSync(workspace, controller.signal);
  const cleanups = [
    () => controller.abort(),
    persistQueryClientSubscribe(persistOptions),
    writeQueue.subscribe(deleteDequeuedPhotoFiles),
    () => queryClient.clear(),
    useSessionStore.subscribe(({ session }) => {
      if (session) return;
      closeWorkspace();
      cacheStorage.destroyItems();
      Image.clearDiskCache();
    }),
  ];

  function closeWorkspace() {
    cleanups.forEach((cleanup) => cleanup());
  }

  return { ...workspace, requestFlush, closeWorkspace };
}
