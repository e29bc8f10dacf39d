import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Badge, BalanceCard, Card, Headline, Notice, Text } from '../../../../components';
import { INVOICE_ICONS } from '../../../../constants/invoices';
import { formatMoney } from '../../../../utils/formatNumbers';
import { getInvoiceKind, isDraft } from '../../../../utils/invoices';
import { sumMoney } from '../../../../utils/money';

/** The balance, or for a document that takes no payments its total and the reason. */
export default function AmountCard({ invoice }) {
  const { t } = useTranslation('invoices');
  const { paid, balance, balanceDueDate, totalGross } = invoice;

  if (!invoice.isReceivable) {
    return (
      <Card>
        <Headline
          label={t(invoice.type === 'correction' ? 'correction.difference' : 'pricing.total')}
          value={formatMoney(totalGross)}
          badge={isDraft(invoice) && <Badge label={t('statuses.draft')} />}
        />
        <Text variant="caption" color="textSecondary">
          {t(`detail.notes.${isDraft(invoice) ? 'draft' : getInvoiceKind(invoice)}`)}
        </Text>
      </Card>
    );
  }

  // Unlike `currentGross`, this includes the corrections of an invoice to this receipt.
  const correctedGross = sumMoney([paid, balance]);
  return (
    <>
      <BalanceCard total={correctedGross} paid={paid} balance={balance} dueDate={balanceDueDate} />
      {!Big(correctedGross).eq(totalGross) && (
        <Notice
          {...INVOICE_ICONS.correction}
          text={t('detail.corrected', { amount: formatMoney(correctedGross) })}
        />
      )}
    </>
  );
}
