import { hashKey } from '@tanstack/react-query';
import pick from 'lodash/pick';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useWorkspace } from '../sync/useWorkspace';
import { useForm } from './useForm';

const ATTEMPT_FIELDS = ['recordId', 'wasSubmitted', 'submittedHash'];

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
  const { values: restoredDraft, wasSubmitted = false } = storedDraft ?? {};
  const restoredAttempt = wasSubmitted ? pick(storedDraft, ATTEMPT_FIELDS) : null;
  const attemptRef = useRef(restoredAttempt);

  const storeDraft = useCallback(
    (values) =>
      draftKey && drafts.setDraft(draftKey, values && { ...attemptRef.current, values, baseline }),
    [drafts, draftKey, baseline],
  );

  function storeAttempt(attempt) {
    attemptRef.current = attempt;
    return storeDraft(drafts.getDraft(draftKey)?.values);
  }

  const isRestored = Boolean(storedDraft);
  return { restoredDraft, isRestored, wasSubmitted, storeDraft, restoredAttempt, storeAttempt };
}

/**
 * `useForm` whose input is stored under `draftKey` until it is submitted or discarded.
 * Set `hasServerValues` if `initialValues` come from a record that others can change: the input
 * is then restored only while they are the same. Set `isOnlineCreate` if `onSubmit` creates a
 * record on the server, and can update it when the create is repeated.
 */
export function useDraftForm({
  draftKey,
  hasServerValues,
  isOnlineCreate,
  onSubmit,
  ...formOptions
}) {
  const serverValues = hasServerValues ? formOptions.initialValues : undefined;
  const draft = useDraft(draftKey, serverValues);
  const { isRestored, wasSubmitted, storeDraft, restoredAttempt, storeAttempt } = draft;
  const form = useForm({
    ...formOptions,
    restoredValues: draft.restoredDraft,
    attemptOptions: { restoredAttempt, storeAttempt, isOnlineCreate },
    async onSubmit(values, changedValues, attempt) {
      const result = await onSubmit(values, changedValues, attempt);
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
