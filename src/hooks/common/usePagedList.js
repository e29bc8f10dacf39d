import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';

import { useQueryRegistration } from './useScreenQuery';

const SEARCH_GC_TIME_MS = 60000;

/**
 * Loads a cursor-paged list, in the shape that `PagedList` takes. `items` is undefined until
 * there is something to show. A change to `entity` or to one of `relatedEntities` refetches it.
 * `name` tells apart two lists of one entity, and `idField` names the unique field of an item.
 */
export function usePagedList({
  entity,
  name = 'list',
  filters = {},
  fetchPage,
  relatedEntities,
  idField = 'id',
  enabled,
}) {
  const queryKey = [entity, name, filters];
  useQueryRegistration(queryKey);
  const query = useInfiniteQuery({
    queryKey,
    // react-query stops a cancelled refetch between pages only if the query function takes `signal`.
    queryFn: ({ pageParam, signal: _signal }) => fetchPage({ ...filters, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    gcTime: filters.q ? SEARCH_GC_TIME_MS : Infinity,
    meta: { entities: relatedEntities, isTransient: Boolean(filters.q) },
    enabled,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () =>
      pages &&
      uniqBy(
        pages.flatMap((page) => page.items),
        idField,
      ),
    [pages, idField],
  );

  return {
    items,
    firstPage: pages?.[0],
    error: query.error,
    isPlaceholderData: query.isPlaceholderData,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}
