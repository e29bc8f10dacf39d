import { useTranslation } from 'react-i18next';

import { Amount, LineRow } from '../../../components';
import { formatMoney } from '../../../utils/formatNumbers';
import { negateAmounts } from '../../../utils/invoices';

/** A deducted advance, as a negative line in the document's `priceMode`. */
export default function AdvanceRow({ deduction, priceMode }) {
  const { t } = useTranslation('invoices');
  return (
    <LineRow
      title={t('lines.advance', { number: deduction.advance.number })}
      subtitle={t('lines.advanceAmounts', {
        gross: formatMoney(deduction.gross),
        vat: formatMoney(deduction.vat),
      })}
    >
      <Amount value={negateAmounts(deduction)[priceMode]} />
    </LineRow>
  );
}
