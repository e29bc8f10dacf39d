import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { INVOICE_ICONS } from '../../../constants/invoices';
import { formatShortDate } from '../../../utils/dates';
import { getInvoiceKind, isDraft } from '../../../utils/invoices';
import { joinDetails } from '../../../utils/text';
import Amount from '../../atoms/Amount';
import Badge from '../../atoms/Badge';
import Column from '../../atoms/Column';
import ListRow from '../../molecules/ListRow';
import BalanceBadge from '../payments/BalanceBadge';

function StatusBadge({ invoice }) {
  const { t } = useTranslation('invoices');
  if (isDraft(invoice)) return <Badge label={t('statuses.draft')} />;
  const { status, paid, balance, balanceDueDate } = invoice;
  // A reference omits `balance`. A document that takes no payments stays "issued" at 0.
  if (balance === undefined || (status === 'issued' && Big(balance).eq(0))) return null;
  return <BalanceBadge paid={paid} balance={balance} dueDate={balanceDueDate} />;
}

/** A sales document in a list or a card. It opens the document. */
export default memo(function InvoiceRow({ invoice, showsCustomer, ...rowProps }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const typeName = t(`types.${getInvoiceKind(invoice)}`);
  const documentName = invoice.number ?? typeName;
  return (
    <ListRow
      {...INVOICE_ICONS[invoice.type]}
      title={showsCustomer ? (invoice.customerName ?? t('retailBuyer')) : documentName}
      subtitle={joinDetails(
        showsCustomer ? documentName : invoice.number && typeName,
        formatShortDate(invoice.issueDate),
      )}
      trailing={
        <Column align="flex-end" gap="xs">
          <Amount variant="bodyStrong" value={invoice.totalGross} />
          <StatusBadge invoice={invoice} />
        </Column>
      }
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: invoice.id })}
      {...rowProps}
    />
  );
});
