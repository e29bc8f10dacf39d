import { useRef, useState } from 'react';

import { useDraftForm } from '../../../../hooks/common/useDraft';

/**
 * `useDraftForm` for a document that `submitOnce` issues and `saveDraft` only saves.
 * `onSubmit` gets `{ values, changedValues, attempt, isIssuing }`. `missingData` holds the
 * details of a `missing_invoice_data` refusal until it is cleared.
 */
export function useDocumentForm({ onSubmit, ...formOptions }) {
  const isIssuingRef = useRef(false);
  const [missingData, setMissingData] = useState(null);
  const form = useDraftForm({
    ...formOptions,
    async onSubmit(values, changedValues, attempt) {
      try {
        return await onSubmit({
          values,
          changedValues,
          attempt,
          isIssuing: isIssuingRef.current,
        });
      } catch (error) {
        if (error.code === 'missing_invoice_data') setMissingData(error.details);
        throw error;
      }
    },
  });

  function submitDocument(isIssuing) {
    if (form.isSubmitting || form.submission) return;
    isIssuingRef.current = isIssuing;
    form.submitOnce();
  }

  return {
    ...form,
    submitOnce: () => submitDocument(true),
    saveDraft: () => submitDocument(false),
    missingData,
    clearMissingData: () => setMissingData(null),
  };
}
