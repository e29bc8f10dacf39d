// The catalogue is stored apart from the query cache, one key per partition. Start-up reads only
// the digests, and a changed product rewrites only its partition.
import difference from 'lodash/difference';
import keyBy from 'lodash/keyBy';
import xor from 'lodash/xor';

import { getCatalog } from '../services/api/products';
import { indexPartition } from './catalogIndex';
import { invalidateChanges } from './invalidateChanges';

const DIGESTS_KEY = 'catalog:digests';

function getPartitionKey(digest) {
  return `catalog:partition:${digest}`;
}

async function readDigests(storage) {
  return JSON.parse(await storage.getItem(DIGESTS_KEY)) ?? [];
}

async function readPartition(storage, digest) {
  return indexPartition(JSON.parse(await storage.getItem(getPartitionKey(digest))));
}

/** The query that reads and indexes the stored catalogue. It sends no request. */
export function getCatalogQueryOptions({ queryClient, cacheStorage }) {
  return {
    queryKey: ['catalog'],
    async queryFn({ queryKey }) {
      const indexedPartitions = keyBy(queryClient.getQueryData(queryKey), 'digest');
      const catalog = [];
      // Sequential reads let the screen render between partitions.
      for (const digest of await readDigests(cacheStorage)) {
        catalog.push(indexedPartitions[digest] ?? (await readPartition(cacheStorage, digest)));
      }
      return catalog;
    },
    staleTime: Infinity,
    structuralSharing: false,
    meta: { isTransient: true },
  };
}

/** Downloads and stores the partitions that differ from the server's. */
export async function downloadCatalog({ queryClient, cacheStorage }) {
  const storedDigests = await readDigests(cacheStorage);
  const { unchangedDigests, changedPartitions } = await getCatalog(storedDigests);
  const digests = [...unchangedDigests, ...changedPartitions.map(({ digest }) => digest)];
  if (xor(digests, storedDigests).length === 0) return;

  // In this order, an interruption never leaves a digest without its partition.
  for (const partition of changedPartitions) {
    await cacheStorage.setItem(getPartitionKey(partition.digest), JSON.stringify(partition));
  }
  await cacheStorage.setItem(DIGESTS_KEY, JSON.stringify(digests));
  await invalidateChanges(queryClient, [{ entity: 'catalog' }]);
  for (const digest of difference(storedDigests, digests)) {
    await cacheStorage.removeItem(getPartitionKey(digest));
  }
}
