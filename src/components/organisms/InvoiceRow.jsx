import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { INVOICE_ICONS } from '../../constants/invoices';
import { formatShortDate } from '../../utils/dates';
import { getInvoiceKind, isDraft } from '../../utils/invoices';
import { joinDetails } from '../../utils/text';
import Amount from '../atoms/Amount';
import Badge from '../atoms/Badge';
import Column from '../atoms/Column';
import ListRow from '../molecules/ListRow';

const STATUS_TONES = {
  draft: 'gray',
  unpaid: 'blue',
  partially_paid: 'amber',
  overdue: 'red',
  paid: 'green',
  settled: 'gray',
  to_refund: 'violet',
};

/** Returns null for a document that holds no balance, and for a reference, which omits it. */
function getBadgeStatus(invoice) {
  if (isDraft(invoice)) return 'draft';
  if (invoice.balance === undefined) return null;
  const balance = Big(invoice.balance);
  const hasPayments = Big(invoice.paid).gt(0);
  if (invoice.isOverdue) return 'overdue';
  if (balance.lt(0)) return 'to_refund';
  if (balance.gt(0)) return hasPayments ? 'partially_paid' : 'unpaid';
  if (invoice.status === 'paid') return hasPayments ? 'paid' : 'settled';
  return null;
}

/** A sales document in a list or a card. It opens the document. */
export default memo(function InvoiceRow({ invoice, showsCustomer }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const typeName = t(`types.${getInvoiceKind(invoice)}`);
  const documentName = invoice.number ?? typeName;
  const badgeStatus = getBadgeStatus(invoice);
  return (
    <ListRow
      {...INVOICE_ICONS[invoice.type]}
      title={showsCustomer ? (invoice.customerName ?? t('retailBuyer')) : documentName}
      subtitle={joinDetails(
        showsCustomer ? documentName : invoice.number && typeName,
        formatShortDate(invoice.issueDate),
      )}
      trailing={
        <Column align="flex-end">
          <Amount variant="bodyStrong" value={invoice.totalGross} />
          {badgeStatus && (
            <Badge tone={STATUS_TONES[badgeStatus]} label={t(`statuses.${badgeStatus}`)} />
          )}
        </Column>
      }
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
});
