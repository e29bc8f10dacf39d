import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, Card, ListRow, Section } from '../../../components';
import { showError } from '../../../stores/feedbackStore';
import { updatePreferences, usePreferencesStore } from '../../../stores/preferencesStore';
import { useCompany } from '../../../stores/sessionStore';

const STEPS = [
  { name: 'hasCompanyData', icon: 'domain', routeName: 'CompanySettings' },
  { name: 'hasStaff', icon: 'badge-account-outline', routeName: 'StaffEditor' },
  { name: 'hasCustomer', icon: 'account-plus-outline', routeName: 'CustomerEditor' },
  { name: 'hasOrder', icon: 'wrench-outline', routeName: 'OrderEditor' },
];

/** It can be hidden, because an owner who works alone never completes the staff step. */
export default function FirstStepsSection({ firstSteps }) {
  const { t } = useTranslation('dashboard', { keyPrefix: 'firstSteps' });
  const navigation = useNavigation();
  const companyId = useCompany().id;
  const isHidden = usePreferencesStore((state) => state.hiddenFirstStepsCompanyId === companyId);
  if (isHidden) return null;

  function renderStep({ name, icon, routeName }) {
    const stateProps = firstSteps[name]
      ? { icon: 'check', tone: 'green', trailing: <Badge tone="green" label={t('complete')} /> }
      : { icon, subtitle: t(`${name}.hint`), onPress: () => navigation.navigate(routeName) };
    return <ListRow key={name} title={t(`${name}.title`)} {...stateProps} />;
  }

  const completedCount = STEPS.filter(({ name }) => firstSteps[name]).length;
  return (
    <Section
      title={t('title', { completedCount, stepCount: STEPS.length })}
      action={{
        label: t('hide'),
        onPress: () => updatePreferences({ hiddenFirstStepsCompanyId: companyId }).catch(showError),
      }}
    >
      <Card isList>{STEPS.map(renderStep)}</Card>
    </Section>
  );
}
