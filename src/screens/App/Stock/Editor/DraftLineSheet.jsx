import { useTranslation } from 'react-i18next';

import { FormSheet, RemoveLineButton, TextField } from '../../../../components';
import { useForm } from '../../../../hooks/common/useForm';
import { formatDecimalInput } from '../../../../utils/formatNumbers';
import { formatUnitQuantity } from '../../../../utils/stock';
import { createStockLineSchema } from '../../../../validation/stock';

/** Types the quantity of a `line`, and on a PZ its cost. A new line has no `onRemove`. */
export default function DraftLineSheet({ line, type, availableQty, onSubmit, onRemove, onClose }) {
  const { t } = useTranslation('stock');
  const isCount = type === 'INW';
  const newLineQty = isCount ? '' : '1';
  const form = useForm({
    initialValues: {
      qty: onRemove ? formatDecimalInput(line.qty) : newLineQty,
      unitCost: formatDecimalInput(line.unitCost),
    },
    validationSchema: createStockLineSchema(type),
    onSubmit: (values) => onSubmit({ ...line, ...values }),
  });

  return (
    <FormSheet
      form={form}
      title={line.name}
      subtitle={
        availableQty && t('lines.available', { qty: formatUnitQuantity(availableQty, line.unit) })
      }
      submitLabel={t(onRemove ? 'actions.done' : 'lines.addToDocument')}
      onClose={onClose}
    >
      <TextField
        autoFocus
        name="qty"
        type="decimal"
        suffix={line.unit}
        label={t(isCount ? 'fields.countedQty' : 'pricing.quantity')}
      />
      {type === 'PZ' && (
        <TextField
          name="unitCost"
          type="decimal"
          suffix="zł"
          label={t('fields.unitCost')}
          hint={t('unitCostHint')}
        />
      )}
      {onRemove && <RemoveLineButton onRemove={() => onRemove(line)} onClose={onClose} />}
    </FormSheet>
  );
}
