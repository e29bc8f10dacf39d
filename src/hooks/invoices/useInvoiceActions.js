import {
  convertInvoice,
  createInvoiceStockIssue,
  deleteInvoice,
  emailInvoice,
  getInvoicePrintDocument,
} from '../../services/api/invoices';
import { openPrintDialog, shareDocumentPdf } from '../../services/documentSharing';
import { useFileAction } from '../common/useFileAction';
import { useRecordId } from '../common/useRecordId';
import { useServerMutation } from '../common/useServerMutation';
import { useSyncRecords } from '../sync/useWriteQueue';

export function useShareInvoicePdf(invoiceId) {
  return useFileAction(async () => shareDocumentPdf(await getInvoicePrintDocument(invoiceId)));
}

export function usePrintInvoice(invoiceId) {
  return useFileAction(async () => openPrintDialog(await getInvoicePrintDocument(invoiceId)));
}

export function useEmailInvoice(invoiceId) {
  const messageId = useRecordId();
  return useServerMutation({
    entities: ['message'],
    mutationFn: (values) => emailInvoice(invoiceId, { ...values, id: messageId }),
  });
}

/** The mutation takes the `customerId` of the buyer, if the source document has none. */
export function useConvertInvoice(invoiceId) {
  const syncRecords = useSyncRecords();
  return useServerMutation({
    entities: ['invoice'],
    async mutationFn(customerId) {
      await syncRecords(customerId);
      return convertInvoice(invoiceId, { customerId });
    },
  });
}

export function useCreateInvoiceStockIssue(invoiceId) {
  return useServerMutation({
    entities: ['invoice', 'stockDocument'],
    mutationFn: () => createInvoiceStockIssue(invoiceId),
  });
}

export function useDeleteInvoice(invoiceId) {
  return useServerMutation({ entities: ['invoice'], mutationFn: () => deleteInvoice(invoiceId) });
}
