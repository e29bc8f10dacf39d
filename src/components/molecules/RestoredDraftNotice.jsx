import { useTranslation } from 'react-i18next';

import Notice from './Notice';

/** Says what `form` has restored from its draft, and what it could not restore. */
export default function RestoredDraftNotice({ form: { restoration, restoreConflictingValues } }) {
  const { t } = useTranslation('sync');
  if (!restoration) return null;

  const { wasSubmitted, hasConflicts, hasOutdatedAmounts } = restoration;
  if (!hasConflicts && !hasOutdatedAmounts) {
    if (!wasSubmitted) return <Notice icon="history" text={t('draftRestored')} />;
    return <Notice tone="amber" icon="history" text={t('submittedDraftRestored')} />;
  }
  return (
    <>
      {wasSubmitted && <Notice tone="amber" icon="history" text={t('unrestored.submitted')} />}
      {hasOutdatedAmounts && (
        <Notice tone="amber" icon="alert-outline" text={t('unrestored.amounts')} />
      )}
      {hasConflicts && (
        <Notice
          tone="amber"
          icon="alert-outline"
          text={t('unrestored.conflict')}
          action={{ label: t('unrestored.useMine'), onPress: restoreConflictingValues }}
        />
      )}
    </>
  );
}
