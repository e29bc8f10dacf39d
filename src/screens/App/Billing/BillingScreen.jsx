import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components';
import BillingMonth from './BillingMonth';
import MonthSelector from './MonthSelector';

export default function BillingScreen() {
  const { t } = useTranslation('contracts');
  const [monthOffset, setMonthOffset] = useState(-1);
  return (
    <Screen
      title={t('billing.title')}
      headerContent={<MonthSelector monthOffset={monthOffset} onChange={setMonthOffset} />}
    >
      <BillingMonth key={monthOffset} monthOffset={monthOffset} onChangeMonth={setMonthOffset} />
    </Screen>
  );
}
