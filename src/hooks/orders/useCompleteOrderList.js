import { useEffect, useMemo } from 'react';

import { useIsOffline } from '../../stores/connectionStore';
import { orderEntity } from '../../sync/entities/orderEntity';
import { MAX_PAGE_SIZE } from '../../sync/prefetchWorkingSet';
import { useOrderList } from './useOrders';

/**
 * `useOrderList` for results that depend on every match, such as overlaps. It loads all pages,
 * and never returns the rows of the previous `filters` while it loads.
 */
export function useCompleteOrderList(filters) {
  const isOffline = useIsOffline();
  const list = useOrderList({ ...filters, limit: MAX_PAGE_SIZE });
  const { items: listedItems, error, isPlaceholderData, hasNextPage, fetchNextPage } = list;
  const serializedFilters = JSON.stringify(filters);

  useEffect(() => {
    if (hasNextPage && !error) fetchNextPage();
  }, [hasNextPage, error, fetchNextPage]);

  const items = useMemo(() => {
    const currentFilters = JSON.parse(serializedFilters);
    const matches = listedItems
      ?.filter((order) => orderEntity.matchesFilters(order, currentFilters))
      .sort(orderEntity.getComparator(currentFilters));
    return isPlaceholderData && !isOffline && matches?.length === 0 ? undefined : matches;
  }, [listedItems, serializedFilters, isPlaceholderData, isOffline]);

  return { ...list, items };
}
