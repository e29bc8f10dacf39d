import { useTranslation } from 'react-i18next';

import { VAT_RATES } from '../../../constants/pricing';
import { formatVatRate } from '../../../utils/formatNumbers';
import SelectField from './SelectField';

const OPTIONS = VAT_RATES.map((value) => ({ value, label: formatVatRate(value) }));

export default function VatRateField(props) {
  const { t } = useTranslation();
  return <SelectField name="vatRate" label={t('pricing.vatRate')} options={OPTIONS} {...props} />;
}
