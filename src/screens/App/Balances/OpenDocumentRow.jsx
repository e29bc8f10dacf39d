import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Amount, BalanceBadge, Column, ListRow } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/formatNumbers';

/** An invoice or a payable of `ledger`, with its balance. It opens the document. */
export default function OpenDocumentRow({ ledger, document }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { id, number, dueDate, paid, balance } = document;
  const subtitleLines = [
    t('due', { date: formatShortDate(dueDate) }),
    !Big(paid).eq(0) && t('paidAmount', { amount: formatMoney(paid) }),
  ];

  function openDocument() {
    if (ledger === 'receivables') navigation.navigate('InvoiceDetail', { invoiceId: id });
    else navigation.navigate('PayableDetail', { payableId: id });
  }

  return (
    <ListRow
      title={number}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      trailing={
        <Column align="flex-end" gap="xs">
          <Amount value={balance} variant="bodyStrong" />
          <BalanceBadge paid={paid} balance={balance} dueDate={dueDate} />
        </Column>
      }
      onPress={openDocument}
    />
  );
}
