import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useDraft } from '../../../hooks/common/useDraft';
import Notice from '../../molecules/Notice';

function StoredDraftNotice({ draftKey, text }) {
  const { t } = useTranslation('sync');
  const { isRestored, storeDraft } = useDraft(draftKey);
  const notice = useDisclosure(isRestored);
  if (!notice.isOpen) return null;

  function deleteDraft() {
    storeDraft(null);
    notice.close();
  }

  const action = { label: t('unrestored.dismiss'), onPress: deleteDraft };
  return <Notice tone="amber" icon="alert-outline" text={text} action={action} />;
}

/** Shows `text` if `draftKey` holds an edit of a document that can no longer be edited. */
export default function ObsoleteDraftNotice({ draftKey, text }) {
  // While this screen is covered, the draft can belong to an editor that is still submitting it.
  return useIsFocused() && <StoredDraftNotice draftKey={draftKey} text={text} />;
}
