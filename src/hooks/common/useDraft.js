import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { useCallback, useEffect, useRef, useState } from 'react';

import { mergeDraft } from '../../utils/draftMerge';
import { useWorkspace } from '../sync/useWorkspace';
import { useForm } from './useForm';

const ATTEMPT_FIELDS = ['recordId', 'wasSubmitted', 'submittedHash'];

function restoreInput(draft, savedValues, mergeRules) {
  if (!draft) return {};
  const values = omit(draft.values, mergeRules.readOnlyFields);
  if (!savedValues) return { restoredValues: values };
  return mergeDraft({ ...draft, values }, savedValues, mergeRules);
}

/**
 * Returns the `restoredValues` that `draftKey` had when the component mounted, and `storeDraft`,
 * which replaces the stored values, or deletes them when given null. Without a `draftKey` nothing
 * is stored. Given a record's `savedValues`, only edits of them are restored, by `mergeRules`.
 */
export function useDraft(draftKey, savedValues, mergeRules = {}) {
  const { drafts } = useWorkspace();
  const [storedDraft] = useState(() => drafts.getDraft(draftKey));
  const [input, setInput] = useState(() => restoreInput(storedDraft, savedValues, mergeRules));
  const { restoredValues, conflictingValues, hasOutdatedAmounts = false } = input;
  const hasConflicts = !isEmpty(conflictingValues);
  const isRestored = !isEmpty(restoredValues) || hasConflicts || hasOutdatedAmounts;
  const wasSubmitted = isRestored && Boolean(storedDraft.wasSubmitted);
  const restoredAttempt = wasSubmitted ? pick(storedDraft, ATTEMPT_FIELDS) : null;
  const attemptRef = useRef(restoredAttempt);

  const storeDraft = useCallback(
    (values) => {
      const draft = { ...attemptRef.current, values, baseValues: savedValues, conflictingValues };
      return draftKey && drafts.setDraft(draftKey, values && draft);
    },
    [drafts, draftKey, savedValues, conflictingValues],
  );

  function storeAttempt(attempt) {
    attemptRef.current = attempt;
    return storeDraft(drafts.getDraft(draftKey)?.values);
  }

  /** Ends the conflict, and returns the user's values for the caller to put in its form. */
  function takeConflictingValues() {
    setInput({ restoredValues: { ...restoredValues, ...conflictingValues }, hasOutdatedAmounts });
    return conflictingValues;
  }

  return {
    restoredValues,
    isRestored,
    restoration: isRestored ? { wasSubmitted, hasConflicts, hasOutdatedAmounts } : null,
    restoredAttempt,
    storeDraft,
    storeAttempt,
    takeConflictingValues,
  };
}

/**
 * `useForm` whose input is stored under `draftKey` until it is submitted or discarded.
 * Set `hasServerValues` if `initialValues` come from a record that others can change: only the
 * user's edits are then restored, by the `MergeRules` in `mergeRules`. Set `isOnlineCreate` if
 * `onSubmit` creates a record on the server, and can update it when the create is repeated.
 */
export function useDraftForm({
  draftKey,
  hasServerValues,
  mergeRules,
  isOnlineCreate,
  onSubmit,
  ...formOptions
}) {
  const [savedValues] = useState(hasServerValues ? formOptions.initialValues : undefined);
  const draft = useDraft(draftKey, savedValues, mergeRules);
  const { storeDraft, restoredAttempt, storeAttempt } = draft;
  const form = useForm({
    ...formOptions,
    restoredValues: draft.restoredValues,
    attemptOptions: { restoredAttempt, storeAttempt, isOnlineCreate },
    async onSubmit(values, changedValues, attempt) {
      const result = await onSubmit(values, changedValues, attempt);
      storeDraft(null);
      return result;
    },
  });
  const dirty = form.dirty || draft.isRestored;
  const hasUnsavedInput = dirty && !form.submission;

  useEffect(() => {
    storeDraft(hasUnsavedInput ? form.values : null);
  }, [storeDraft, hasUnsavedInput, form.values]);

  function restoreConflictingValues() {
    form.resetForm({ values: { ...form.values, ...draft.takeConflictingValues() } });
  }

  return {
    ...form,
    dirty,
    restoration: draft.restoration,
    restoreConflictingValues,
    discardDraft: () => storeDraft(null),
  };
}
