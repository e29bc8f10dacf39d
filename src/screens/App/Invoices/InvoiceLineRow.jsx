import { useTranslation } from 'react-i18next';

import { Amount, LineRow } from '../../../components';
import { formatLinePrice } from '../../../utils/invoices';
import { joinDetails } from '../../../utils/text';

/** A stored line. On a correction it shows the values before and after, and their difference. */
export default function InvoiceLineRow({ line, priceMode }) {
  const { t } = useTranslation('invoices');
  const { before, after } = line;

  function describeChange() {
    const previousName = before.name !== after.name && before.name;
    return [
      t('lines.before', { value: joinDetails(previousName, formatLinePrice(before)) }),
      t('lines.after', { value: formatLinePrice(after) }),
    ].join('\n');
  }

  return (
    <LineRow title={line.name} subtitle={before ? describeChange() : formatLinePrice(line)}>
      <Amount value={line[priceMode]} />
    </LineRow>
  );
}
