import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { isRefusal } from '../../services/api/errors';
import { requestSaveTarget } from '../../stores/feedbackStore';
import { useRecordId } from './useRecordId';

/**
 * @typedef {object} SubmitAttempt
 * @property {string} recordId The id that a new record must get.
 * @property {boolean} isRetry Whether an earlier attempt may have been applied.
 * @property {boolean} needsUpdate Whether such an attempt sent other values for `recordId`.
 * @property {() => void} markSaved Reports that the record is saved, whatever a later step returns.
 */

/**
 * Tracks the submits of one form, so that a retry after a lost response creates no second record.
 * The `restoredAttempt` and `storeAttempt` of `useDraft` extend this across a termination.
 */
export function useSubmitAttempts({ restoredAttempt, storeAttempt, isOnlineCreate }) {
  const newRecordId = useRecordId();
  const attemptRef = useRef(restoredAttempt ?? { recordId: newRecordId });
  const isSavedRef = useRef(false);

  function setAttempt(attempt) {
    attemptRef.current = attempt;
    return storeAttempt?.(attempt);
  }

  /**
   * Decides whether edited `values` belong to the record of `restoredAttempt` or to a new one: the
   * user chooses if `isOnlineCreate` is true. Resolves to false if the user cancels.
   */
  async function selectSaveTarget(values) {
    const { recordId, submittedHash } = attemptRef.current;
    const isRestoredRecord = recordId === restoredAttempt?.recordId && !isSavedRef.current;
    if (!isRestoredRecord || submittedHash === hashKey([values])) return true;
    const target = isOnlineCreate ? await requestSaveTarget() : 'new';
    if (target === 'new') attemptRef.current = { recordId: randomUUID() };
    return Boolean(target);
  }

  /** Records an attempt and calls `saveRecord` with its `SubmitAttempt`. A refusal undoes it. */
  async function runAttempt(values, saveRecord) {
    const previousAttempt = attemptRef.current;
    const { recordId, wasSubmitted = false } = previousAttempt;
    const valuesHash = hashKey([values]);
    const needsUpdate = wasSubmitted && previousAttempt.submittedHash !== valuesHash;
    const submittedHash = needsUpdate ? null : valuesHash;
    await setAttempt({ recordId, submittedHash, wasSubmitted: true });
    try {
      return await saveRecord({
        recordId,
        isRetry: wasSubmitted || Boolean(restoredAttempt),
        needsUpdate,
        markSaved: () => (isSavedRef.current = true),
      });
    } catch (error) {
      if (isRefusal(error) && !isSavedRef.current) await setAttempt(previousAttempt);
      throw error;
    }
  }

  return { selectSaveTarget, runAttempt };
}
