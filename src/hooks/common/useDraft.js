import { useCallback, useEffect, useState } from 'react';

import { useWorkspace } from '../sync/useWorkspace';
import { useForm } from './useForm';
import { useRecordId } from './useRecordId';

/**
 * Returns the values that `draftKey` had when the component mounted, and a function that replaces
 * the stored values, or deletes them when given null. `recordId` is stored and restored with them.
 * Without a `draftKey` nothing is stored.
 */
export function useDraft(draftKey) {
  const { drafts } = useWorkspace();
  const [storedDraft] = useState(() => drafts.getDraft(draftKey));
  const newRecordId = useRecordId();
  const recordId = storedDraft?.recordId ?? newRecordId;
  const storeDraft = useCallback(
    (values) => draftKey && drafts.setDraft(draftKey, values && { values, recordId }),
    [drafts, draftKey, recordId],
  );
  return {
    restoredDraft: storedDraft?.values,
    isRestored: Boolean(storedDraft),
    recordId,
    storeDraft,
  };
}

/**
 * `useForm` whose input is stored under `draftKey` until it is submitted or discarded.
 * The third argument of `onSubmit` is `{ recordId }`, the id that a new record must get.
 */
export function useDraftForm({ draftKey, onSubmit, ...formOptions }) {
  const { restoredDraft, isRestored, recordId, storeDraft } = useDraft(draftKey);
  const form = useForm({
    ...formOptions,
    restoredValues: restoredDraft,
    async onSubmit(values, changedValues) {
      const result = await onSubmit(values, changedValues, { recordId });
      storeDraft(null);
      return result;
    },
  });
  const dirty = form.dirty || isRestored;
  const hasUnsavedInput = dirty && !form.submission;

  useEffect(() => {
    storeDraft(hasUnsavedInput ? form.values : null);
  }, [storeDraft, hasUnsavedInput, form.values]);

  return { ...form, dirty, isRestored, discardDraft: () => storeDraft(null) };
}
