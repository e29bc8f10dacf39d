import { useTranslation } from 'react-i18next';

import {
  ObsoleteDraftNotice,
  PaymentList,
  QueryBoundary,
  Screen,
  ScrollContent,
} from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { getInvoiceDraftKey, useInvoice } from '../../../hooks/invoices/useInvoices';
import { formatDate } from '../../../utils/dates';
import { getInvoiceKind } from '../../../utils/invoices';
import { joinDetails } from '../../../utils/text';
import AmountCard from './Detail/AmountCard';
import CorrectionCard from './Detail/CorrectionCard';
import InvoiceActionBar from './Detail/InvoiceActionBar';
import LinesCard from './Detail/LinesCard';
import MessagesSection from './Detail/MessagesSection';
import ReceiptBuyerSheet from './Detail/ReceiptBuyerSheet';
import ReferencesCard from './Detail/ReferencesCard';
import RelatedDocuments from './Detail/RelatedDocuments';
import TermsSection from './Detail/TermsSection';
import { useDocumentActions } from './Detail/useDocumentActions';

function InvoiceDetail({ invoice }) {
  const { t } = useTranslation('invoices');
  const buyerSheet = useDisclosure();
  const actions = useDocumentActions(invoice, { onBuyerMissing: buyerSheet.open });
  const { sharePdf, ...menuActions } = actions;
  return (
    <Screen
      title={invoice.number ?? t('statuses.draft')}
      subtitle={joinDetails(t(`types.${getInvoiceKind(invoice)}`), formatDate(invoice.issueDate))}
      actions={[sharePdf]}
      menuActions={Object.values(menuActions)}
    >
      <ScrollContent isRefreshable>
        {invoice.status !== 'draft' && (
          <ObsoleteDraftNotice
            draftKey={getInvoiceDraftKey(invoice)}
            text={t('sync:unrestored.issued')}
          />
        )}
        <AmountCard invoice={invoice} />
        <ReferencesCard invoice={invoice} />
        {invoice.type === 'correction' && <CorrectionCard correction={invoice} />}
        <LinesCard invoice={invoice} />
        {invoice.isReceivable && <PaymentList invoiceId={invoice.id} />}
        <RelatedDocuments invoice={invoice} />
        <MessagesSection invoiceId={invoice.id} />
        <TermsSection invoice={invoice} />
      </ScrollContent>
      <InvoiceActionBar invoice={invoice} actions={actions} />
      {buyerSheet.isOpen && <ReceiptBuyerSheet receipt={invoice} onClose={buyerSheet.close} />}
    </Screen>
  );
}

export default function InvoiceDetailScreen({ route }) {
  const { t } = useTranslation('invoices');
  const query = useInvoice(route.params.invoiceId);
  return (
    <QueryBoundary query={query} screenTitle={t('document')}>
      {(invoice) => <InvoiceDetail key={invoice.id} invoice={invoice} />}
    </QueryBoundary>
  );
}
