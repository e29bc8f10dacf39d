import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showError, showSnackbar } from '../../stores/feedbackStore';
import { useSearch } from './useSearch';

/** The search of a list whose records can be archived, with the header's archive toggle. */
export function useArchiveSearch() {
  const { t } = useTranslation();
  const search = useSearch();
  const [isArchived, setIsArchived] = useState(false);

  function clearFilters() {
    search.changeText('');
    setIsArchived(false);
  }

  return {
    search,
    filters: { q: search.q, isArchived: isArchived || undefined },
    clearFilters: search.q || isArchived ? clearFilters : undefined,
    headerProps: {
      subtitle: isArchived && t('archive.title'),
      actions: [
        {
          icon: isArchived ? 'archive-off-outline' : 'archive-outline',
          label: t(isArchived ? 'archive.hide' : 'archive.show'),
          onPress: () => setIsArchived(!isArchived),
        },
      ],
    },
  };
}

/** Returns the menu action that archives or restores `record` through `updateRecord(changes)`. */
export function useArchiveAction({ isArchived }, updateRecord) {
  const { t } = useTranslation();
  return {
    icon: isArchived ? 'archive-arrow-up-outline' : 'archive-arrow-down-outline',
    label: t(isArchived ? 'archive.restore' : 'archive.archive'),
    onPress: () =>
      updateRecord({ isArchived: !isArchived }).then(
        () => showSnackbar(t(isArchived ? 'archive.restored' : 'archive.archived')),
        showError,
      ),
  };
}
