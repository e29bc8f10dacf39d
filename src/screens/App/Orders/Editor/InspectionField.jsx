import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { CheckboxField } from '../../../../components';

export default function InspectionField() {
  const { t } = useTranslation('schedule', { keyPrefix: 'inspection' });
  const { device } = useFormikContext().values;
  if (!device) return null;
  return <CheckboxField name="isInspection" label={t('title')} hint={t('hint')} />;
}
