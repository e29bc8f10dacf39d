import { useTranslation } from 'react-i18next';

import Notice from './Notice';

/** `wasSubmitted` means that the input was submitted earlier, with an unknown result. */
export default function RestoredDraftNotice({ wasSubmitted }) {
  const { t } = useTranslation('sync');
  if (!wasSubmitted) return <Notice icon="history" text={t('draftRestored')} />;
  return <Notice tone="amber" icon="history" text={t('submittedDraftRestored')} />;
}
