import { listChecklistTemplates } from '../services/api/checklists';
import { getStockQuantities } from '../services/api/stock';
import { getWorkingSet } from '../services/api/sync';
import { listUsers } from '../services/api/users';
import { useSessionStore } from '../stores/sessionStore';
import { downloadCatalog } from './catalogStorage';
import { WORKING_SET_KEY } from './recordCache';

export const MAX_PAGE_SIZE = 200;

/** The live event entities that change what `prefetchWorkingSet` downloads. */
export const PREFETCHED_ENTITIES = [
  'checklistTemplate',
  'contract',
  'customer',
  'device',
  'note',
  'order',
  'product',
  'stockLevel',
  'user',
  'warehouse',
];

/** All staff, for the technician pickers. */
export const staffQueryOptions = {
  queryKey: ['user', 'all'],
  queryFn: async () => (await listUsers({ limit: MAX_PAGE_SIZE })).items,
  meta: { isPinned: true },
};

export const checklistTemplatesQueryOptions = {
  queryKey: ['checklistTemplate', 'all'],
  queryFn: listChecklistTemplates,
  meta: { isPinned: true },
};

export const workingSetQueryOptions = {
  queryKey: WORKING_SET_KEY,
  // A write can finish while this request is in flight, so the records date from its start.
  queryFn: async () => ({ requestedAt: Date.now(), ...(await getWorkingSet()) }),
  staleTime: 0,
  meta: { isPinned: true },
};

/** `source` is `{ warehouseId }` or `{ technicianId }`. Only the user's own van is stored. */
export function getStockQuantitiesQueryOptions(source) {
  const isOwn = source.technicianId === useSessionStore.getState().user.id;
  return {
    queryKey: ['stockLevel', 'quantities', source],
    queryFn: () => getStockQuantities(source),
    meta: { entities: ['warehouse'], isPinned: isOwn, isTransient: !isOwn },
  };
}

/** Downloads what the user needs for a day without signal, their orders first. */
export async function prefetchWorkingSet(workspace) {
  const { queryClient } = workspace;
  const technicianId = useSessionStore.getState().user.id;
  await Promise.all([
    queryClient.fetchQuery(workingSetQueryOptions),
    queryClient.fetchQuery(staffQueryOptions),
    queryClient.fetchQuery({ ...checklistTemplatesQueryOptions, staleTime: Infinity }),
  ]);
  // The quantities are fetched again only after a live event or a reconnection invalidates them.
  await queryClient.fetchQuery({
    ...getStockQuantitiesQueryOptions({ technicianId }),
    staleTime: Infinity,
  });
  await downloadCatalog(workspace);
}
