import { useMutation } from '@tanstack/react-query';

import {
  createOrderEstimate,
  createStatusLink,
  emailServiceReport,
  getOrderPrintDocument,
  revokeStatusLink,
} from '../../services/api/orderDocuments';
import { openPrintDialog, shareDocumentPdf } from '../../services/documentSharing';
import { showError } from '../../stores/feedbackStore';
import { useFileAction } from '../common/useFileAction';
import { useRecordId } from '../common/useRecordId';
import { useServerMutation } from '../common/useServerMutation';
import { useSyncRecords } from '../sync/useWriteQueue';

/** Returns a function that syncs the queued changes of `order`, then calls `sendRequest`. */
function useOrderRequest(order, sendRequest) {
  const syncRecords = useSyncRecords();
  return async (argument) => {
    await syncRecords(order.id, order.customerId, order.deviceId);
    return sendRequest(order.id, argument);
  };
}

/** The mutation takes the document's kind. */
export function usePrintOrderDocument(order) {
  const getDocument = useOrderRequest(order, getOrderPrintDocument);
  return useFileAction(async (kind) => openPrintDialog(await getDocument(kind)));
}

/** The mutation takes the document's kind. */
export function useShareOrderDocument(order) {
  const getDocument = useOrderRequest(order, getOrderPrintDocument);
  return useFileAction(async (kind) => shareDocumentPdf(await getDocument(kind)));
}

export function useEmailServiceReport(order) {
  const id = useRecordId();
  const sendEmail = useOrderRequest(order, emailServiceReport);
  return useServerMutation({
    entities: ['message'],
    mutationFn: (values) => sendEmail({ ...values, id }),
  });
}

/** The mutation takes a function, and calls it with the URL of the order's status page. */
export function useStatusLinkAction(order) {
  const getLink = useOrderRequest(order, createStatusLink);
  return useMutation({
    mutationFn: async (handleUrl) => handleUrl((await getLink()).url),
    onError: showError,
  });
}

export function useRevokeStatusLink(order) {
  return useMutation({ mutationFn: () => revokeStatusLink(order.id), onError: showError });
}

export function useCreateEstimate(order) {
  const id = useRecordId();
  const createEstimate = useOrderRequest(order, createOrderEstimate);
  return useServerMutation({ entities: ['order'], mutationFn: () => createEstimate({ id }) });
}
