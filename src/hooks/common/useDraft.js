import { useCallback, useEffect, useState } from 'react';

import { useWorkspace } from '../sync/useWorkspace';
import { useForm } from './useForm';

/**
 * Returns the draft that `draftKey` had when the component mounted, and a function that replaces
 * the stored draft, or deletes it when given null. Without a `draftKey` nothing is stored.
 */
export function useDraft(draftKey) {
  const { drafts } = useWorkspace();
  const [restoredDraft] = useState(() => drafts.getDraft(draftKey));
  const storeDraft = useCallback(
    (values) => draftKey && drafts.setDraft(draftKey, values),
    [drafts, draftKey],
  );
  return { restoredDraft, isRestored: Boolean(restoredDraft), storeDraft };
}

/** `useForm` whose input is stored under `draftKey` until it is submitted or discarded. */
export function useDraftForm({ draftKey, onSubmit, ...formOptions }) {
  const { restoredDraft, isRestored, storeDraft } = useDraft(draftKey);
  const form = useForm({
    ...formOptions,
    restoredValues: restoredDraft,
    async onSubmit(values, changedValues) {
      const result = await onSubmit(values, changedValues);
      storeDraft(null);
      return result;
    },
  });
  const dirty = form.dirty || isRestored;

  useEffect(() => {
    storeDraft(dirty ? form.values : null);
  }, [storeDraft, dirty, form.values]);

  return { ...form, dirty, isRestored, discardDraft: () => storeDraft(null) };
}
