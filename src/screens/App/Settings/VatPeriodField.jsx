import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { getVatPeriodStart, hasVatSettingChanges } from '../../../utils/vatSettings';

const PERIOD_OFFSETS = [-2, -1, 0];

/** Shows once the VAT filing or the cash register is changed. */
export default function VatPeriodField() {
  const { t } = useTranslation('settings');
  const { values, openingValues } = useFormikContext();
  if (!hasVatSettingChanges(values, openingValues)) return null;

  const isCorrection = values.vatPeriodOffset === null;
  return (
    <SelectField
      name="vatPeriodOffset"
      label={t('company.vatChange.from')}
      hint={t(isCorrection ? 'company.vatChange.fromStartHint' : 'company.vatChange.fromDateHint')}
      options={[
        { value: null, label: t('company.vatChange.fromStart') },
        ...PERIOD_OFFSETS.map((value) => ({
          value,
          label: formatDate(getVatPeriodStart(values, openingValues, value)),
        })),
      ]}
    />
  );
}
