import { hashKey } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useWorkspace } from '../sync/useWorkspace';
import { useForm } from './useForm';
import { useRecordId } from './useRecordId';

/**
 * Returns the values that `draftKey` had when the component mounted, and a function that replaces
 * the stored values, or deletes them when given null. Without a `draftKey` nothing is stored.
 * A draft is restored only if it was stored with equal `serverValues`.
 */
export function useDraft(draftKey, serverValues) {
  const { drafts } = useWorkspace();
  const [baseline] = useState(() => serverValues && hashKey([serverValues]));
  const [storedDraft] = useState(() => {
    const draft = drafts.getDraft(draftKey);
    return draft?.baseline === baseline ? draft : null;
  });
  const newRecordId = useRecordId();
  const { values: restoredDraft, recordId = newRecordId, wasSubmitted = false } = storedDraft ?? {};
  const wasSubmittedRef = useRef(wasSubmitted);

  const storeDraft = useCallback(
    (values) => {
      const draft = values && { values, recordId, baseline, wasSubmitted: wasSubmittedRef.current };
      return draftKey && drafts.setDraft(draftKey, draft);
    },
    [drafts, draftKey, recordId, baseline],
  );

  function markSubmitted() {
    wasSubmittedRef.current = true;
    return storeDraft(drafts.getDraft(draftKey)?.values);
  }

  const isRestored = Boolean(storedDraft);
  return { restoredDraft, isRestored, recordId, wasSubmitted, storeDraft, markSubmitted };
}

/**
 * `useForm` whose input is stored under `draftKey` until it is submitted or discarded.
 * Set `hasServerValues` if `initialValues` come from a record that others can change: the input
 * is then restored only while they are the same.
 *
 * The third argument of `onSubmit` is `{ recordId, wasSubmitted }`: the id that a new record must
 * get, and whether the restored input was submitted before the app was terminated.
 */
export function useDraftForm({ draftKey, hasServerValues, onSubmit, ...formOptions }) {
  const serverValues = hasServerValues ? formOptions.initialValues : undefined;
  const draft = useDraft(draftKey, serverValues);
  const { isRestored, recordId, wasSubmitted, storeDraft } = draft;
  const form = useForm({
    ...formOptions,
    restoredValues: draft.restoredDraft,
    async onSubmit(values, changedValues) {
      await draft.markSubmitted();
      const result = await onSubmit(values, changedValues, { recordId, wasSubmitted });
      storeDraft(null);
      return result;
    },
  });
  const dirty = form.dirty || isRestored;
  const hasUnsavedInput = dirty && !form.submission;

  useEffect(() => {
    storeDraft(hasUnsavedInput ? form.values : null);
  }, [storeDraft, hasUnsavedInput, form.values]);

  return { ...form, dirty, isRestored, wasSubmitted, discardDraft: () => storeDraft(null) };
}
