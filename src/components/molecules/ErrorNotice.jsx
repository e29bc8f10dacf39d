import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessages';
import Notice from './Notice';

/** Explains a refusal or a failed request. Renders nothing without an `error`. */
export default function ErrorNotice({ error, onRetry, isBanner }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="red"
      icon="alert-circle-outline"
      text={getErrorMessage(error)}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
      isBanner={isBanner}
    />
  );
}
