import { i18n } from '../../../i18n';
import { requestConfirmation } from '../../../stores/feedbackStore';
import { countUnpricedLines } from '../../../utils/stockDrafts';

/** Resolves to whether `document` may be posted. It asks if a PZ line has no purchase price. */
export async function confirmUnpricedLines(document) {
  const count = countUnpricedLines(document);
  if (count === 0) return true;
  return requestConfirmation({
    title: i18n.t('stock:unpriced.title', { count }),
    message: i18n.t('stock:unpriced.message'),
    confirmLabel: i18n.t('stock:unpriced.confirm'),
    cancelLabel: i18n.t('stock:unpriced.cancel'),
  });
}
