import { useTranslation } from 'react-i18next';

import Notice from './Notice';

export default function RestoredDraftNotice() {
  const { t } = useTranslation('sync');
  return <Notice icon="history" text={t('draftRestored')} />;
}
