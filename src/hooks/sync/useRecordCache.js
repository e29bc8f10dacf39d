import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { workingSetQueryOptions } from '../../sync/prefetchWorkingSet';

/**
 * Returns the `cache` that `listLocalRecords` and `findCachedRecord` read. It changes with each
 * download of the working set, which renders the caller only while `isSubscribed` is true.
 */
export function useRecordCache({ isSubscribed }) {
  const queryClient = useQueryClient();
  const { data: workingSet } = useQuery({
    ...workingSetQueryOptions,
    enabled: false,
    subscribed: isSubscribed,
  });
  return useMemo(() => ({ queryClient, workingSet }), [queryClient, workingSet]);
}
