import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useIsOffline } from '../../stores/connectionStore';
import ListRow from './ListRow';

/** A command in a list card. With `needsConnection`, it is inactive offline and says so. */
export default function ActionRow({ label, needsConnection, isLoading, ...rowProps }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (needsConnection && isOffline) {
    const subtitle = t('states.needsConnection');
    return <ListRow icon={rowProps.icon} tone="gray" title={label} subtitle={subtitle} />;
  }
  return (
    <ListRow
      {...rowProps}
      title={label}
      aria-busy={isLoading}
      disabled={isLoading}
      trailing={isLoading ? <ActivityIndicator aria-hidden size={18} /> : null}
    />
  );
}
