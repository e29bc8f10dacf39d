import { useTranslation } from 'react-i18next';

import { formatMoney, formatVatRate } from '../../utils/formatNumbers';
import Amount from '../atoms/Amount';
import Column from '../atoms/Column';
import Row from '../atoms/Row';
import Text from '../atoms/Text';

function TotalRow({ label, value, isEmphasized }) {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label} ${formatMoney(value)}`}
      justify="space-between"
    >
      <Text
        variant={isEmphasized ? 'heading' : 'caption'}
        color={isEmphasized ? 'text' : 'textSecondary'}
      >
        {label}
      </Text>
      <Amount value={value} variant={isEmphasized ? 'heading' : 'body'} />
    </Row>
  );
}

/** `totals` is an order, an invoice or the result of `calculateTotals`. */
export default function Totals({ totals }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <TotalRow label={t('pricing.net')} value={totals.totalNet} />
      {totals.rateTotals?.length > 0 ? (
        totals.rateTotals.map(({ vatRate, vat }) => (
          <TotalRow
            key={vatRate}
            label={`${t('pricing.vat')} ${formatVatRate(vatRate)}`}
            value={vat}
          />
        ))
      ) : (
        <TotalRow label={t('pricing.vat')} value={totals.totalVat} />
      )}
      <TotalRow isEmphasized label={t('pricing.total')} value={totals.totalGross} />
    </Column>
  );
}
