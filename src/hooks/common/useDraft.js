import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import pick from 'lodash/pick';
import { useCallback, useEffect, useRef, useState } from 'react';

import { isRefusal } from '../../services/api/errors';
import { requestSaveTarget } from '../../stores/feedbackStore';
import { useWorkspace } from '../sync/useWorkspace';
import { useForm } from './useForm';
import { useRecordId } from './useRecordId';

const ATTEMPT_FIELDS = ['recordId', 'wasSubmitted', 'submittedHash'];

/**
 * @typedef {object} DraftState
 * @property {string} recordId The id that a new record must get.
 * @property {boolean} wasSubmitted Whether the restored draft was submitted with an unknown result.
 * @property {boolean} needsUpdate Whether `recordId` may exist with other values from that submit.
 * @property {() => void} markSaved Reports that the record is saved, whatever a later step returns.
 */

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
  const newRecordId = useRecordId();
  // An unsubmitted draft gets a new id, because the form that stored it may still be open.
  const attemptRef = useRef(
    wasSubmitted ? pick(storedDraft, ATTEMPT_FIELDS) : { recordId: newRecordId },
  );
  const isSavedRef = useRef(false);

  const storeDraft = useCallback(
    (values) =>
      draftKey && drafts.setDraft(draftKey, values && { ...attemptRef.current, values, baseline }),
    [drafts, draftKey, baseline],
  );

  function storeAttempt(attempt) {
    attemptRef.current = attempt;
    return storeDraft(drafts.getDraft(draftKey)?.values);
  }

  /** Whether saving `values` could overwrite a record that the restored draft created. */
  function replacesSubmittedValues(values) {
    if (!wasSubmitted || isSavedRef.current) return false;
    const { recordId, submittedHash } = attemptRef.current;
    return recordId === storedDraft.recordId && submittedHash !== hashKey([values]);
  }

  /**
   * Decides whether edited `values` of a submitted draft belong to its record or to a new one: the
   * user chooses if `canUpdateRecord` is true. Resolves to false if the user cancels.
   */
  async function selectSaveTarget(values, { canUpdateRecord }) {
    if (!replacesSubmittedValues(values)) return true;
    const target = canUpdateRecord ? await requestSaveTarget() : 'new';
    if (target === 'new') attemptRef.current = { recordId: randomUUID() };
    return Boolean(target);
  }

  /** Marks the draft as submitted and calls `saveRecord(draftState)`. A refusal undoes the mark. */
  async function submitDraft(values, saveRecord) {
    const previousAttempt = attemptRef.current;
    const { recordId, submittedHash = hashKey([values]) } = previousAttempt;
    await storeAttempt({ recordId, submittedHash, wasSubmitted: true });
    try {
      return await saveRecord({
        recordId,
        wasSubmitted,
        needsUpdate: replacesSubmittedValues(values),
        markSaved: () => (isSavedRef.current = true),
      });
    } catch (error) {
      if (isRefusal(error) && !isSavedRef.current) await storeAttempt(previousAttempt);
      throw error;
    }
  }

  const isRestored = Boolean(storedDraft);
  return { restoredDraft, isRestored, wasSubmitted, storeDraft, selectSaveTarget, submitDraft };
}

/**
 * `useForm` whose input is stored under `draftKey` until it is submitted or discarded.
 * Set `hasServerValues` if `initialValues` come from a record that others can change: the input
 * is then restored only while they are the same. Set `isOnlineCreate` if `onSubmit` creates a
 * record on the server, and can update it when the create is repeated.
 *
 * The third argument of `onSubmit` is a `DraftState`.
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
  const { isRestored, wasSubmitted, storeDraft } = draft;
  const form = useForm({
    ...formOptions,
    restoredValues: draft.restoredDraft,
    confirmSubmit: (values) => draft.selectSaveTarget(values, { canUpdateRecord: isOnlineCreate }),
    async onSubmit(values, changedValues) {
      const result = await draft.submitDraft(values, (draftState) =>
        onSubmit(values, changedValues, draftState),
      );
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
