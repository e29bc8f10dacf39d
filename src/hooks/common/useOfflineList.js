import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOffline } from '../../stores/connectionStore';
import { applyPendingMutations } from '../../sync/applyPendingMutations';
import { listLocalRecords } from '../../sync/recordCache';
import { useWriteQueue } from '../sync/useWriteQueue';
import { usePagedList } from './usePagedList';

function listLocalItems({ queryClient, entity, filters, mutations }) {
  return listLocalRecords(queryClient, entity, mutations)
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
  const queryClient = useQueryClient();
  const mutations = useWriteQueue((state) => state.mutations);
  const isOffline = useIsOffline();
  const list = usePagedList({ ...options, entity: entity.name, filters });
  const { items: serverItems, isPlaceholderData } = list;
  const serializedFilters = hashKey([filters]);

  const items = useMemo(() => {
    const [currentFilters] = JSON.parse(serializedFilters);
    const input = { queryClient, entity, filters: currentFilters, mutations, serverItems };
    if ((isOffline || !serverItems || isPlaceholderData) && !entity.needsServer?.(currentFilters)) {
      const localItems = listLocalItems(input);
      if (isOffline || localItems.length > 0) return localItems;
    }
    return serverItems && updateServerItems(input);
  }, [
    queryClient,
    entity,
    serializedFilters,
    mutations,
    serverItems,
    isOffline,
    isPlaceholderData,
  ]);

  return { ...list, items, isIncomplete: isOffline && !serverItems };
}
