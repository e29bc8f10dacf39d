import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWriteQueue } from '../../../hooks/sync/useWriteQueue';
import { useIsOffline } from '../../../stores/connectionStore';
import { useCompany } from '../../../stores/sessionStore';
import Notice from '../../molecules/Notice';

/** Under the header: failed changes, a lost connection, a backlog or the demo mark, in that order. */
export default function StatusBanner({ showsDemoMark }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { isDemo } = useCompany();
  const queuedCount = useWriteQueue((state) => state.mutations.length);
  const failedCount = useWriteQueue((state) => state.mutations.filter(({ error }) => error).length);
  const hasBacklog = useWriteQueue((state) => state.hasBacklog);
  const action = queuedCount > 0 && {
    label: t('banner.view'),
    onPress: () => navigation.navigate('UnsyncedChanges'),
  };

  if (failedCount > 0) {
    return (
      <Notice
        isBanner
        tone="red"
        icon="alert-circle-outline"
        text={t('banner.failed', { count: failedCount })}
        action={action}
      />
    );
  }
  if (isOffline) {
    const text = queuedCount > 0 ? t('banner.queued', { count: queuedCount }) : t('banner.offline');
    return <Notice isBanner tone="amber" icon="cloud-off-outline" text={text} action={action} />;
  }
  if (hasBacklog && queuedCount > 0) {
    const text = t('banner.sending', { count: queuedCount });
    return <Notice isBanner icon="cloud-upload-outline" text={text} action={action} />;
  }
  return isDemo && showsDemoMark ? (
    <Notice isBanner icon="flask-outline" text={t('banner.demo')} />
  ) : null;
}
