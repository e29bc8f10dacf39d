import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../stores/feedbackStore';
import { countSkippedChecks } from '../../utils/checklists';
import { useChecklistEntries } from './useChecklistEntries';

/**
 * Returns a function that resolves to whether `order` may be handed over. It asks first if the
 * order is an inspection with skipped checks, because a closed order's checklist is read-only.
 */
export function useConfirmSkippedItems(order) {
  const { t } = useTranslation('checklists', { keyPrefix: 'skipped' });
  const skippedCount = countSkippedChecks(useChecklistEntries(order));
  return async () => {
    if (!order.isInspection || skippedCount === 0) return true;
    return requestConfirmation({
      title: t('title'),
      message: t('message', { count: skippedCount }),
      confirmLabel: t('confirm'),
      cancelLabel: t('cancel'),
    });
  };
}
