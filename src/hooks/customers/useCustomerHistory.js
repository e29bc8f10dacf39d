import dropRightWhile from 'lodash/dropRightWhile';
import { useMemo } from 'react';

import { getCustomerFinancials, listTimelineEntries } from '../../services/api/customerHistory';
import { useIsOffline } from '../../stores/connectionStore';
import { deviceEntity } from '../../sync/entities/deviceEntity';
import { noteEntity } from '../../sync/entities/noteEntity';
import { orderEntity } from '../../sync/entities/orderEntity';
import { listLocalRecords } from '../../sync/recordCache';
import { buildTimelineEntry, mergeTimelineEntries } from '../../utils/timeline';
import { usePagedList } from '../common/usePagedList';
import { useScreenQuery } from '../common/useScreenQuery';
import { useRecordCache } from '../sync/useRecordCache';
import { useIsOnServer, useWriteQueue } from '../sync/useWriteQueue';

const LOCAL_ENTITIES = [orderEntity, deviceEntity, noteEntity];
const TIMELINE_ENTITIES = [
  'order',
  'invoice',
  'stockDocument',
  'device',
  'contract',
  'note',
  'message',
];

function useServerTimeline(filters) {
  return usePagedList({
    entity: 'timeline',
    filters,
    fetchPage: listTimelineEntries,
    relatedEntities: TIMELINE_ENTITIES,
    enabled: useIsOnServer(filters.customerId),
  });
}

/** Returns the entries of the customer's downloaded and queued orders, devices and notes. */
function listLocalEntries({ cache, mutations, customerId }) {
  return LOCAL_ENTITIES.flatMap((entity) =>
    listLocalRecords(cache, entity, mutations)
      .filter((record) => record.customerId === customerId)
      .map((record) => buildTimelineEntry(entity.name, record)),
  );
}

/** The server's copy of a synced record stays. Entries past its last loaded page are left out. */
function updateServerEntries({ serverEntries, localEntries, hasNextPage }) {
  const unsyncedEntries = localEntries.filter((entry) => entry.syncState);
  const entries = mergeTimelineEntries(unsyncedEntries, serverEntries, localEntries);
  const serverIds = new Set(serverEntries.map(({ id }) => id));
  return hasNextPage ? dropRightWhile(entries, ({ id }) => !serverIds.has(id)) : entries;
}

/**
 * The customer's timeline of one `kind`, or of all, in the shape that `PagedList` takes. While the
 * server has not answered or is unreachable, it is built from everything that was downloaded.
 */
export function useCustomerTimeline(customerId, kind) {
  const mutations = useWriteQueue((state) => state.mutations);
  const isOffline = useIsOffline();
  const isOnServer = useIsOnServer(customerId);
  const list = useServerTimeline({ customerId, kind });
  const unfilteredEntries = useServerTimeline({ customerId }).items;
  const serverEntries = list.isPlaceholderData ? undefined : list.items;
  const { hasNextPage } = list;
  const cache = useRecordCache({ isSubscribed: isOffline || !serverEntries });

  const items = useMemo(() => {
    const localEntries = listLocalEntries({ cache, mutations, customerId });
    const entries =
      serverEntries && !isOffline
        ? updateServerEntries({ serverEntries, localEntries, hasNextPage })
        : mergeTimelineEntries(localEntries, serverEntries, unfilteredEntries);
    return entries.filter((entry) => !kind || entry.kind === kind);
  }, [
    cache,
    mutations,
    customerId,
    kind,
    serverEntries,
    unfilteredEntries,
    hasNextPage,
    isOffline,
  ]);

  const isAwaitingServer = isOnServer && !isOffline && !serverEntries;
  return {
    ...list,
    items: isAwaitingServer && (list.error || items.length === 0) ? undefined : items,
    isIncomplete: isOnServer && isOffline && !serverEntries,
  };
}

export function useCustomerFinancials(customerId) {
  return useScreenQuery({
    queryKey: ['invoice', 'customerFinancials', customerId],
    queryFn: () => getCustomerFinancials(customerId),
    enabled: useIsOnServer(customerId),
    meta: { entities: ['payment'] },
  });
}
