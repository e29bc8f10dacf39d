import { useFormikContext } from 'formik';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { formatMonth, getMonthStart } from '../../../utils/dates';
import { getChangedFields } from '../../../utils/formValues';

const PRICE_FIELDS = ['monthlyNet', 'vatRate', 'counterPrices', 'pricesFrom'];
const MONTH_OFFSETS = [-1, 0, 1];

/** Shows once a price is edited, and while the stored change is for this month or a later one. */
export default function PricesFromField({ contract }) {
  const { t } = useTranslation('contracts');
  const { values, openingValues } = useFormikContext();
  const changedValues = getChangedFields(values, openingValues);
  const hasRecentChange = contract.pricesFrom === openingValues.pricesFrom;
  if (!hasRecentChange && !PRICE_FIELDS.some((name) => name in changedValues)) return null;

  const monthStarts = union(
    MONTH_OFFSETS.map((offset) => getMonthStart(offset)),
    [openingValues.pricesFrom, values.pricesFrom],
  ).filter(Boolean);
  return (
    <SelectField
      name="pricesFrom"
      label={t('prices.from')}
      hint={t(values.pricesFrom ? 'prices.fromMonthHint' : 'prices.fromStartHint')}
      options={[
        { value: null, label: t('prices.fromStart') },
        ...monthStarts.map((value) => ({ value, label: formatMonth(value) })),
      ]}
    />
  );
}
