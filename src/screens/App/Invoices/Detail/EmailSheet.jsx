import { PdfEmailSheet } from '../../../../components';
import { useEmailInvoice } from '../../../../hooks/invoices/useInvoiceActions';

export default function EmailSheet({ invoice, onClose }) {
  const emailing = useEmailInvoice(invoice.id);
  return (
    <PdfEmailSheet
      documentName={invoice.number}
      customerEmail={invoice.customerEmail}
      onSend={emailing.mutateAsync}
      onClose={onClose}
    />
  );
}
