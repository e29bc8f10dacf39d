import { useQuery } from '@tanstack/react-query';

import { staffQueryOptions } from '../../sync/prefetchWorkingSet';

/** Returns every user of the workspace, disabled ones included. */
export function useStaff() {
  return useQuery(staffQueryOptions).data ?? [];
}
