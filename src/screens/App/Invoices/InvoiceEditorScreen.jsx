import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../../components';
import { useInvoice, useOrderBilling } from '../../../hooks/invoices/useInvoices';
import CorrectionForm from './Editor/CorrectionForm';
import InvoiceForm from './Editor/InvoiceForm';

function OrderInvoiceEditor({ orderId, ...formProps }) {
  const { t } = useTranslation('invoices');
  return (
    <QueryBoundary query={useOrderBilling(orderId)} screenTitle={t('document')}>
      {(billing) => <InvoiceForm {...formProps} billing={billing} />}
    </QueryBoundary>
  );
}

function InvoiceEditor({ orderId, ...formProps }) {
  if (orderId) return <OrderInvoiceEditor {...formProps} orderId={orderId} />;
  return <InvoiceForm {...formProps} />;
}

function renderDraftEditor(draft) {
  if (draft.type === 'correction') return <CorrectionForm invoice={draft} />;
  return <InvoiceEditor type={draft.type} orderId={draft.orderId} draft={draft} />;
}

function InvoiceBoundary({ invoiceId, children }) {
  const { t } = useTranslation('invoices');
  return (
    <QueryBoundary query={useInvoice(invoiceId)} screenTitle={t('document')}>
      {children}
    </QueryBoundary>
  );
}

/**
 * Params: the `invoiceId` of a draft, the `correctsId` of a document to correct, or the `type` of
 * a new document with an optional `customer` or `orderId`.
 */
export default function InvoiceEditorScreen({ route }) {
  const { invoiceId, correctsId, type = 'invoice', customer, orderId } = route.params ?? {};
  if (invoiceId)
    return <InvoiceBoundary invoiceId={invoiceId}>{renderDraftEditor}</InvoiceBoundary>;
  if (!correctsId) return <InvoiceEditor type={type} customer={customer} orderId={orderId} />;
  return (
    <InvoiceBoundary invoiceId={correctsId}>
      {(original) => <CorrectionForm invoice={original} />}
    </InvoiceBoundary>
  );
}
