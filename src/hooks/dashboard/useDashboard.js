import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getDashboard } from '../../services/api/dashboard';
import { invalidateChanges } from '../../sync/invalidateChanges';

const DASHBOARD_ENTITIES = [
  'order',
  'customer',
  'device',
  'company',
  'user',
  'invoice',
  'payment',
  'product',
  'stockLevel',
  'stockDocument',
];

export function useDashboard() {
  return useQuery({
    queryKey: ['dashboard'],
    queryFn: getDashboard,
    meta: { entities: DASHBOARD_ENTITIES, isPinned: true },
  });
}

/** Returns a function that refetches the figures and the order lists, which all depend on orders. */
export function useRefreshDashboard() {
  const queryClient = useQueryClient();
  return () => invalidateChanges(queryClient, [{ entity: 'order' }]);
}
