import { useTranslation } from 'react-i18next';

import { PdfEmailSheet } from '../../../../components';
import { useCustomer } from '../../../../hooks/customers/useCustomers';
import { useEmailServiceReport } from '../../../../hooks/orders/useOrderDocuments';

export default function ReportEmailSheet({ order, onClose }) {
  const { t } = useTranslation('intake');
  const customer = useCustomer(order.customerId).data;
  const emailing = useEmailServiceReport(order);
  return (
    <PdfEmailSheet
      documentName={t('documents.names.service-report')}
      customerEmail={customer?.email}
      onSend={emailing.mutateAsync}
      onClose={onClose}
    />
  );
}
