import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../../components';
import { usePayable } from '../../../hooks/payments/usePayables';
import { useStockDocument } from '../../../hooks/stock/useStockDocuments';
import PayableForm from './PayableForm';

function ExistingPayableEditor({ payableId }) {
  const { t } = useTranslation('payments');
  return (
    <QueryBoundary query={usePayable(payableId)} screenTitle={t('payable.edit')}>
      {(payable) => <PayableForm payable={payable} />}
    </QueryBoundary>
  );
}

function StockDocumentPayableEditor({ stockDocumentId }) {
  const { t } = useTranslation('payments');
  return (
    <QueryBoundary query={useStockDocument(stockDocumentId)} screenTitle={t('payable.new')}>
      {(stockDocument) => <PayableForm stockDocument={stockDocument} />}
    </QueryBoundary>
  );
}

/** Params: `payableId` to edit, `stockDocumentId` to start from a posted PZ, or none. */
export default function PayableEditorScreen({ route }) {
  const { payableId, stockDocumentId } = route.params ?? {};
  if (payableId) return <ExistingPayableEditor payableId={payableId} />;
  if (stockDocumentId) return <StockDocumentPayableEditor stockDocumentId={stockDocumentId} />;
  return <PayableForm />;
}
