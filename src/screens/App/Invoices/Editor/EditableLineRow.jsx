import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { LineRow, LineStepper } from '../../../../components';
import { formatLinePrice } from '../../../../utils/invoices';
import { isLineChanged } from './correctionFormValues';

/** A line that a correction starts from has `before`. It can go to 0, but cannot be removed. */
export default memo(function EditableLineRow({ line, onEdit, onStep }) {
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
      <LineStepper line={line} allowsZero={Boolean(line.before)} onStep={onStep} />
    </LineRow>
  );
});
