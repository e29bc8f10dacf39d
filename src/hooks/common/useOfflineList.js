import { hashKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOffline } from '../../stores/connectionStore';
import { applyPendingMutations } from '../../sync/applyPendingMutations';
import { listLocalRecords } from '../../sync/recordCache';
import { useRecordCache } from '../sync/useRecordCache';
import { useWriteQueue } from '../sync/useWriteQueue';
import { usePagedList } from './usePagedList';

function listLocalItems({ cache, entity, filters, mutations }) {
  return listLocalRecords(cache, entity, mutations)
    .filter((record) => entity.matchesFilters(record, filters))
    .sort(entity.getComparator(filters));
}

function updateServerItems({ serverItems, entity, filters, mutations }) {
  const records = applyPendingMutations(entity, serverItems, mutations);
  const items = records.filter(
    (record) => !record.syncState || entity.matchesFilters(record, filters),
  );
  return records.length > serverItems.length ? items.sort(entity.getComparator(filters)) : items;
}

/**
 * `usePagedList` for an offline entity, with the queued mutations applied. While the server has
 * not answered or is unreachable, it filters and sorts everything that was downloaded.
 */
export function useOfflineList({ entity, filters = {}, ...options }) {
  const mutations = useWriteQueue((state) => state.mutations);
  const isOffline = useIsOffline();
  const list = usePagedList({ ...options, entity: entity.name, filters });
  const { items: serverItems, isPlaceholderData } = list;
  const serializedFilters = hashKey([filters]);
  const isLocal =
    (isOffline || !serverItems || isPlaceholderData) && !entity.needsServer?.(filters);
  const cache = useRecordCache({ isSubscribed: isLocal });

  const items = useMemo(() => {
    const [currentFilters] = JSON.parse(serializedFilters);
    const input = { cache, entity, filters: currentFilters, mutations, serverItems };
    if (isLocal) {
      const localItems = listLocalItems(input);
      if (isOffline || localItems.length > 0) return localItems;
    }
    return serverItems && updateServerItems(input);
  }, [cache, entity, serializedFilters, mutations, serverItems, isOffline, isLocal]);

  return { ...list, items, isIncomplete: isOffline && !serverItems };
}
