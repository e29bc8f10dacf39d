import { getInvoice, getOrderBilling, listInvoices } from '../../services/api/invoices';
import { MAX_PAGE_SIZE } from '../../sync/prefetchWorkingSet';
import { usePagedList } from '../common/usePagedList';
import { useScreenQuery } from '../common/useScreenQuery';
import { useSyncRecords } from '../sync/useWriteQueue';

export function getInvoiceQueryKey(invoiceId) {
  return ['invoice', 'detail', invoiceId];
}

/** The key of the unsaved edit of a draft document. */
export function getInvoiceDraftKey(invoice) {
  return `invoice:${invoice.id}`;
}

export function useInvoiceList(filters) {
  return usePagedList({
    entity: 'invoice',
    filters,
    fetchPage: listInvoices,
    relatedEntities: ['customer'],
  });
}

export function useOrderInvoices(orderId) {
  return useInvoiceList({ orderId, limit: MAX_PAGE_SIZE });
}

export function useInvoice(invoiceId) {
  return useScreenQuery({
    queryKey: getInvoiceQueryKey(invoiceId),
    queryFn: () => getInvoice(invoiceId),
    // A change to another invoice can change `relatedDocuments` and the corrected state.
    // Deleting a draft stock document clears `stockDocumentId`.
    meta: { entities: ['invoice', 'customer', 'stockDocument'] },
  });
}

/** Never cached, because an editor takes its initial lines from the first answer. */
export function useOrderBilling(orderId) {
  const syncRecords = useSyncRecords();
  return useScreenQuery({
    queryKey: ['invoice', 'orderBilling', orderId],
    async queryFn() {
      await syncRecords(orderId);
      return getOrderBilling(orderId);
    },
    gcTime: 0,
    meta: { entities: ['order'], isTransient: true },
  });
}
