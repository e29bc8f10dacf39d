import { useMemo } from 'react';

import { applyPendingMutations } from '../../sync/applyPendingMutations';
import { findCachedRecord } from '../../sync/recordCache';
import { useRecordCache } from '../sync/useRecordCache';
import { useIsOnServer, useWriteQueue } from '../sync/useWriteQueue';
import { useScreenQuery } from './useScreenQuery';

/**
 * Loads one record of an offline entity, in the shape that `QueryBoundary` takes: its newest
 * downloaded copy with the queued mutations applied. Without `recordId` it loads nothing.
 */
export function useOfflineRecord({ entity, recordId, fetchRecord, relatedEntities }) {
  const mutations = useWriteQueue((state) => state.mutations);
  const isOnServer = useIsOnServer(recordId);
  const query = useScreenQuery({
    queryKey: [entity.name, 'detail', recordId],
    queryFn: () => fetchRecord(recordId),
    enabled: Boolean(recordId) && isOnServer,
    meta: { entities: relatedEntities },
  });
  const { data: serverRecord, dataUpdatedAt } = query;
  const cache = useRecordCache({ isSubscribed: !serverRecord });

  const data = useMemo(() => {
    if (!recordId) return undefined;
    const record = findCachedRecord(cache, entity, recordId, dataUpdatedAt) ?? serverRecord;
    const records = applyPendingMutations(entity, record ? [record] : [], mutations);
    return records.find(({ id }) => id === recordId);
  }, [cache, entity, recordId, mutations, serverRecord, dataUpdatedAt]);

  return { data, error: query.error, refetch: query.refetch };
}
