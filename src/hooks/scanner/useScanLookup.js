import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

import { showError } from '../../stores/feedbackStore';
import { findMatches, findOpenOrders } from '../../sync/barcodeLookup';
import { useCatalog } from '../catalog/useProducts';
import { useWorkspace } from '../sync/useWorkspace';

/**
 * Looks up scanned codes, and calls `onMatch(match)` for a code with exactly one match. Any other
 * scan becomes `unresolvedScan`: `{ code, matches }` or `{ error }`. A lookup that outlives the
 * component still calls `onMatch` only with `isContinuous`, where it adds a line.
 */
export function useScanLookup({ kinds, isContinuous, filterMatch = () => true, onMatch }) {
  const workspace = useWorkspace();
  const [unresolvedScan, setUnresolvedScan] = useState(null);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  // Indexes the catalogue while the camera starts.
  useCatalog();

  function rejectScan(scan) {
    notificationAsync(NotificationFeedbackType.Warning);
    if (isMountedRef.current) setUnresolvedScan(scan);
    else if (isContinuous) showError({ code: 'scan_not_added' });
  }

  const { mutate, isPending } = useMutation({
    async mutationFn({ code, chosenMatch }) {
      const matches = chosenMatch
        ? [chosenMatch]
        : (await findMatches(workspace, { code, kinds })).filter(filterMatch);
      if (matches.length !== 1) {
        rejectScan({ code, matches });
      } else if (isContinuous || isMountedRef.current) {
        setUnresolvedScan(null);
        await onMatch(matches[0]);
        notificationAsync(NotificationFeedbackType.Success);
      }
    },
    onError: (error) => rejectScan({ error }),
  });

  return {
    unresolvedScan,
    isPending,
    lookUpCode: (code) => mutate({ code }),
    chooseMatch: (chosenMatch) => mutate({ chosenMatch }),
    dismissScan: () => setUnresolvedScan(null),
  };
}

/** Returns a function that resolves a match to the `[routeName, params]` that shows it. */
export function useGetMatchRoute() {
  const workspace = useWorkspace();
  return async ({ kind, record: { id } }) => {
    if (kind === 'order') return ['OrderDetail', { orderId: id }];
    if (kind !== 'device') return ['ProductDetail', { productId: id }];
    const openOrders = await findOpenOrders(workspace, id);
    return openOrders.length === 1
      ? ['OrderDetail', { orderId: openOrders[0].id }]
      : ['DeviceDetail', { deviceId: id }];
  };
}
