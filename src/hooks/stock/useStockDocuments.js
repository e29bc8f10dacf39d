import { useQueryClient } from '@tanstack/react-query';

import {
  deleteStockDocument,
  getStockDocument,
  listStockDocuments,
  postOrderStockIssue,
  postStockDocument,
  updateStockDocument,
} from '../../services/api/stockDocuments';
import { usePagedList } from '../common/usePagedList';
import { useScreenQuery } from '../common/useScreenQuery';
import { useServerMutation } from '../common/useServerMutation';
import { useSyncRecords } from '../sync/useWriteQueue';

function getDetailKey(documentId) {
  return ['stockDocument', 'detail', documentId];
}

export function useStockDocumentList(filters) {
  return usePagedList({ entity: 'stockDocument', filters, fetchPage: listStockDocuments });
}

export function useStockDocument(documentId) {
  return useScreenQuery({
    queryKey: getDetailKey(documentId),
    queryFn: () => getStockDocument(documentId),
    meta: { entities: ['stockLevel'] },
  });
}

/** A write whose `mutationFn` resolves to a stock document, and may have posted it. */
export function useStockDocumentMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useServerMutation({
    entities: ['stockDocument', 'stockLevel', 'product', 'order'],
    mutationFn,
    onSuccess: (document) => queryClient.setQueryData(getDetailKey(document.id), document),
  });
}

/** Its variable is the `confirmedLevels` of a stocktake. */
export function usePostStockDocument(documentId) {
  return useStockDocumentMutation((levels) => postStockDocument(documentId, levels));
}

export function useUpdateStockDocument(documentId) {
  return useStockDocumentMutation((changes) => updateStockDocument(documentId, changes));
}

export function useDeleteStockDocument(documentId) {
  return useServerMutation({
    entities: ['stockDocument'],
    mutationFn: () => deleteStockDocument(documentId),
  });
}

export function usePostOrderStockIssue(orderId) {
  const syncRecords = useSyncRecords();
  return useStockDocumentMutation(async () => {
    await syncRecords(orderId);
    return postOrderStockIssue(orderId);
  });
}
