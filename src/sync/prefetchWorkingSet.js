import { getWorkingSet } from '../services/api/sync';
import { listUsers } from '../services/api/users';
import { WORKING_SET_KEY } from './recordCache';

const MAX_PAGE_SIZE = 200;

/** All staff, for the technician pickers. */
export const staffQueryOptions = {
  queryKey: ['user', 'all'],
  queryFn: async () => (await listUsers({ limit: MAX_PAGE_SIZE })).items,
  meta: { isPinned: true },
};

export const workingSetQueryOptions = {
  queryKey: WORKING_SET_KEY,
  // A write can finish while this request is in flight, so the records date from its start.
  queryFn: async () => ({ requestedAt: Date.now(), ...(await getWorkingSet()) }),
  staleTime: 0,
  meta: { isPinned: true },
};

/** Downloads what the user needs for a day without signal. */
export async function prefetchWorkingSet({ queryClient }) {
  await Promise.all([
    queryClient.fetchQuery(workingSetQueryOptions),
    queryClient.fetchQuery(staffQueryOptions),
  ]);
}
