import mapKeys from 'lodash/mapKeys';
import { useTranslation } from 'react-i18next';

import { DEFAULT_UNIT, UNIT_PRICE_FIELDS } from '../../../constants/pricing';
import { useForm } from '../../../hooks/common/useForm';
import { useCompany } from '../../../stores/sessionStore';
import { formatDecimalInput } from '../../../utils/formatNumbers';
import { calculateLineAmounts, calculateTotals, parseDecimal } from '../../../utils/money';
import { pricedLineSchema } from '../../../validation/orders';
import Row from '../../atoms/Row';
import TextField from '../../molecules/fields/TextField';
import VatRateField from '../../molecules/fields/VatRateField';
import RemoveLineButton from '../../molecules/RemoveLineButton';
import Totals from '../../molecules/Totals';
import FormSheet from '../forms/FormSheet';

/**
 * Edits a `line` of an order or invoice, which may be partial or absent.
 * `onSubmit(values, changedValues)` gets the unit price in the field of `priceMode`.
 */
export default function PricedLineSheet({
  line = {},
  priceMode,
  validationSchema = pricedLineSchema,
  onSubmit,
  onRemove,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { defaultVatRate } = useCompany();
  const priceField = UNIT_PRICE_FIELDS[priceMode];
  const renamePrice = (values) =>
    mapKeys(values, (_value, name) => (name === 'unitPrice' ? priceField : name));
  const form = useForm({
    initialValues: {
      name: line.name ?? '',
      qty: formatDecimalInput(line.qty ?? '1'),
      unit: line.unit ?? DEFAULT_UNIT,
      unitPrice: formatDecimalInput(line[priceField]),
      vatRate: line.vatRate ?? defaultVatRate,
    },
    validationSchema,
    onSubmit: (values, changedValues) => onSubmit(renamePrice(values), renamePrice(changedValues)),
  });
  const { qty, unitPrice, vatRate } = form.values;
  const typedLine = {
    qty: parseDecimal(qty) ?? '0',
    [priceField]: parseDecimal(unitPrice) ?? '0',
    vatRate,
  };

  return (
    <FormSheet {...sheetProps} form={form} onClose={onClose}>
      <TextField name="name" label={t('pricing.name')} autoFocus={!line.name} />
      <Row gap="md" align="flex-start">
        <TextField fill name="qty" type="decimal" label={t('pricing.quantity')} />
        <TextField fill name="unit" type="verbatim" label={t('pricing.unit')} />
      </Row>
      <Row gap="md" align="flex-start">
        <TextField
          fill
          name="unitPrice"
          type="decimal"
          suffix="zł"
          label={t(`pricing.${priceField}`)}
        />
        <VatRateField fill />
      </Row>
      <Totals totals={calculateTotals([calculateLineAmounts(typedLine, priceMode)])} />
      {onRemove && <RemoveLineButton onRemove={onRemove} onClose={onClose} />}
    </FormSheet>
  );
}
