import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components';
import { useServerUrl } from '../../hooks/auth/useAuth';
import { usePreferencesStore } from '../../stores/preferencesStore';

export default function ServerAddressButton({ onPress }) {
  const { t } = useTranslation('auth');
  const serverUrl = usePreferencesStore((state) => state.serverUrl);
  const defaultLabel = t(useServerUrl() ? 'server.title' : 'server.enter');
  return (
    <TextButton
      icon="server-outline"
      color="textSecondary"
      label={serverUrl ? t('server.current', { serverUrl }) : defaultLabel}
      onPress={onPress}
    />
  );
}
