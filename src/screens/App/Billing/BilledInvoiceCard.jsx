import { useTranslation } from 'react-i18next';

import { Card, InvoiceRow, Notice } from '../../../components';
import { getErrorMessage } from '../../../utils/errorMessages';
import { joinDetails } from '../../../utils/text';

/** `error` is the refusal of the last attempt to issue the draft. */
export default function BilledInvoiceCard({
  item: { invoice, customerName, contractTitle, error },
}) {
  const { t } = useTranslation('contracts');
  return (
    <Card isList>
      <InvoiceRow
        invoice={invoice}
        title={customerName}
        subtitle={joinDetails(invoice.number, contractTitle)}
      />
      {error && (
        <Notice
          isBanner
          tone="red"
          icon="alert-circle-outline"
          text={`${getErrorMessage(error)} ${t('billing.refusalHint')}`}
        />
      )}
    </Card>
  );
}
