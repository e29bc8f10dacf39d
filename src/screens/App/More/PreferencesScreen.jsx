import { useTranslation } from 'react-i18next';

import { Card, Screen, ScrollContent, SegmentedControl, Text } from '../../../components';
import { LANGUAGES } from '../../../i18n';
import { showError } from '../../../stores/feedbackStore';
import { updatePreferences, usePreferencesStore } from '../../../stores/preferencesStore';

function PreferenceCard({ name, values }) {
  const { t } = useTranslation('settings', { keyPrefix: `preferences.${name}` });
  const selectedValue = usePreferencesStore((state) => state[name]);
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('label')}
      </Text>
      <SegmentedControl
        label={t('label')}
        options={values.map((value) => ({ value, label: t(value) }))}
        value={selectedValue}
        onChange={(value) => updatePreferences({ [name]: value }).catch(showError)}
      />
      <Text variant="caption" color="textSecondary">
        {t('hint')}
      </Text>
    </Card>
  );
}

export default function PreferencesScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('preferences.title')}>
      <ScrollContent>
        <PreferenceCard name="theme" values={['system', 'light', 'dark']} />
        <PreferenceCard name="language" values={['system', ...LANGUAGES]} />
      </ScrollContent>
    </Screen>
  );
}
