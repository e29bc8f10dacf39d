import { useMutation, useQueryClient } from '@tanstack/react-query';

import { refreshSession } from '../../services/api/client';
import { invalidateChanges } from '../../sync/invalidateChanges';

/** A write that needs the server. When it settles, the queries of `entities` are refetched. */
export function useServerMutation({ entities, ...options }) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSettled(_data, error) {
      invalidateChanges(
        queryClient,
        entities.map((entity) => ({ entity })),
      );
      // The user's role may have changed; the current one hides what they can no longer do.
      if (error?.status === 403) refreshSession().catch(() => undefined);
    },
  });
}
