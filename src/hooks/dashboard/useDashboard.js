import { getDashboard } from '../../services/api/dashboard';
import { useScreenQuery } from '../common/useScreenQuery';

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
  return useScreenQuery({
    queryKey: ['dashboard'],
    queryFn: getDashboard,
    meta: { entities: DASHBOARD_ENTITIES, isPinned: true },
  });
}
