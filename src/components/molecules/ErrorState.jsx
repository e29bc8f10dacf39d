import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessages';
import EmptyState from './EmptyState';

/** Shown in place of data that could not be loaded and is not in the cache. */
export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const action = {
    label: t('actions.retry'),
    icon: 'refresh',
    variant: 'outlined',
    onPress: onRetry,
  };
  if (error.code === 'server_unreachable') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('states.notDownloadedTitle')}
        message={t('states.notDownloadedMessage')}
        action={action}
      />
    );
  }
  if (error.code === 'not_found') {
    return (
      <EmptyState
        icon="file-question-outline"
        title={t('states.notFoundTitle')}
        message={getErrorMessage(error)}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
