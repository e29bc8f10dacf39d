import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { LineRow, QuantityStepper } from '../../../../components';
import { formatLinePrice } from '../../../../utils/invoices';
import { isLineChanged } from './correctionFormValues';

/** A line that a correction starts from has `before`. It can go to 0, but cannot be removed. */
export default memo(function EditableLineRow({ line, onEdit, onChange, onRemove }) {
  const { t } = useTranslation('invoices');
  const isCorrected = Boolean(line.before) && isLineChanged(line);
  const priceText = formatLinePrice(line);
  return (
    <LineRow
      title={line.name}
      subtitle={
        isCorrected
          ? `${priceText}\n${t('lines.before', { value: formatLinePrice(line.before) })}`
          : priceText
      }
      subtitleColor={isCorrected ? 'amber' : undefined}
      onPress={() => onEdit(line)}
    >
      <QuantityStepper
        name={line.name}
        value={line.qty}
        onChange={(qty) => onChange(line, { qty })}
        onRemove={line.before ? undefined : () => onRemove(line)}
      />
    </LineRow>
  );
});
