import { useTranslation } from 'react-i18next';

import { TextField } from '../../../../components';

export default function IntakeFields() {
  const { t } = useTranslation('intake');
  return (
    <>
      <TextField name="accessories" label={t('fields.accessories')} hint={t('hints.accessories')} />
      <TextField
        name="deviceCondition"
        label={t('fields.deviceCondition')}
        hint={t('hints.deviceCondition')}
      />
      <TextField
        name="costLimitGross"
        type="decimal"
        suffix="zł"
        label={t('fields.costLimitGross')}
        hint={t('hints.costLimitGross')}
      />
    </>
  );
}
