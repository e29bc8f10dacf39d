import { staffQueryOptions } from '../../sync/prefetchWorkingSet';
import { useScreenQuery } from '../common/useScreenQuery';

/** Returns every user of the workspace, disabled ones included. */
export function useStaff() {
  return useScreenQuery(staffQueryOptions).data ?? [];
}
