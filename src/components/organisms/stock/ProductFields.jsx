import range from 'lodash/range';
import { useTranslation } from 'react-i18next';

import { useProductUnits } from '../../../hooks/catalog/useProducts';
import { formatMoney } from '../../../utils/formatNumbers';
import { parseDecimal } from '../../../utils/money';
import { calculateGrossPrice } from '../../../utils/products';
import Row from '../../atoms/Row';
import CheckboxField from '../../molecules/fields/CheckboxField';
import SelectField from '../../molecules/fields/SelectField';
import TextField from '../../molecules/fields/TextField';
import VatRateField from '../../molecules/fields/VatRateField';
import CodeField from '../scanner/CodeField';

const GTU_OPTIONS = range(1, 14)
  .map((number) => String(number).padStart(2, '0'))
  .map((value) => ({ value, label: `GTU_${value}` }));

/**
 * The fields of `useProductForm`, whose current `values` it takes. `isOverScanner` leaves out the
 * scan button, because only one camera preview can run at a time.
 */
export default function ProductFields({ values: { kind, priceNet, vatRate }, isOverScanner }) {
  const { t } = useTranslation('catalog');
  const BarcodeField = isOverScanner ? TextField : CodeField;
  const price = parseDecimal(priceNet);
  const grossPrice = price && formatMoney(calculateGrossPrice({ priceNet: price, vatRate }));

  return (
    <>
      <TextField name="name" label={t('pricing.name')} />
      <TextField name="sku" type="code" label={t('fields.sku')} hint={t('skuHint')} />
      <BarcodeField name="barcode" label={t('fields.barcode')} />
      <Row gap="md" align="flex-start">
        <TextField
          fill
          name="priceNet"
          type="decimal"
          suffix="zł"
          label={t('pricing.unitNet')}
          hint={grossPrice && t('grossPrice', { price: grossPrice })}
        />
        <VatRateField fill />
      </Row>
      <TextField
        name="unit"
        type="verbatim"
        label={t('pricing.unit')}
        suggestions={useProductUnits()}
      />
      {kind === 'part' && (
        <Row gap="md" align="flex-start">
          <TextField fill name="costNet" type="decimal" suffix="zł" label={t('fields.costNet')} />
          <TextField fill name="minStock" type="decimal" label={t('fields.minStock')} />
        </Row>
      )}
      <SelectField
        name="gtuCode"
        label={t('fields.gtuCode')}
        options={[{ value: null, label: t('noGtuCode') }, ...GTU_OPTIONS]}
      />
      <CheckboxField name="isSplitPayment" label={t('fields.isSplitPayment')} />
    </>
  );
}
