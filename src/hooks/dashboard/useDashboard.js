import { useQuery } from '@tanstack/react-query';

import { getDashboard } from '../../services/api/dashboard';

const DASHBOARD_ENTITIES = [
  'order',
  'customer',
  'company',
  'user',
  'invoice',
  'product',
  'stockDocument',
];

export function useDashboard() {
  return useQuery({
    queryKey: ['dashboard'],
    queryFn: getDashboard,
    meta: { entities: DASHBOARD_ENTITIES, isPinned: true },
  });
}
