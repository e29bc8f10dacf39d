import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../../../components';
import { getToday } from '../../../../utils/dates';

export default function IssueDateField() {
  const { t } = useTranslation('invoices');
  const { issueDate } = useFormikContext().values;
  const today = getToday();
  return (
    <DateField
      isOptional
      name="issueDate"
      label={t('fields.issueDate')}
      defaultDate={today}
      hint={issueDate && issueDate > today ? t('editor.futureIssueDateHint') : undefined}
    />
  );
}
