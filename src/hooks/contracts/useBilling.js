import { createBillingRun, issueBillingDrafts } from '../../services/api/billing';
import { groupBillingRun } from '../../utils/billing';
import { useScreenQuery } from '../common/useScreenQuery';
import { useServerMutation } from '../common/useServerMutation';
import { useWorkspace } from '../sync/useWorkspace';

function serializeMonth(monthStart) {
  return monthStart.slice(0, 'YYYY-MM'.length);
}

/** Its `data` is the result of `groupBillingRun`. */
export function useBillingPreview(monthStart) {
  return useScreenQuery({
    queryKey: ['contract', 'billingPreview', monthStart],
    queryFn: () => createBillingRun({ month: serializeMonth(monthStart), dryRun: true }),
    select: groupBillingRun,
    meta: { entities: ['customer', 'device', 'invoice'], isTransient: true },
  });
}

export function useCreateDrafts(monthStart) {
  const { requestFlush } = useWorkspace();
  return useServerMutation({
    entities: ['invoice'],
    async mutationFn(options) {
      // A queued reading changes the amounts.
      await requestFlush();
      return createBillingRun({ ...options, month: serializeMonth(monthStart) });
    },
  });
}

export function useIssueDrafts(monthStart) {
  return useServerMutation({
    entities: ['invoice'],
    mutationFn: () => issueBillingDrafts({ month: serializeMonth(monthStart) }),
  });
}
