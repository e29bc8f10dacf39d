import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Section } from '../../../../components';
import { formatDate } from '../../../../utils/dates';

export default function TermsSection({ invoice }) {
  const { t } = useTranslation('invoices');
  const { type, paymentMethod } = invoice;
  return (
    <Section title={t('detail.terms')}>
      <Card>
        <DetailRow label={t('fields.issueDate')} value={formatDate(invoice.issueDate)} />
        <DetailRow
          label={t('fields.saleDate', { context: type })}
          value={type !== 'proforma' && formatDate(invoice.saleDate)}
        />
        <DetailRow label={t('fields.dueDate')} value={formatDate(invoice.dueDate)} />
        <DetailRow
          label={t('fields.paymentMethod')}
          value={t(`payments:methods.${paymentMethod}`)}
        />
        <DetailRow
          label={t('fields.priceMode')}
          value={t(`pricing.priceModes.${invoice.priceMode}`)}
        />
        <DetailRow label={t('fields.vatExemptionBasis')} value={invoice.vatExemptionBasis} />
        <DetailRow
          label={t('detail.annotation')}
          value={invoice.isSplitPayment && t('detail.splitPayment')}
        />
        <DetailRow label={t('fields.notes')} value={invoice.notes} />
      </Card>
    </Section>
  );
}
