import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { ValidationError } from 'yup';

import { getErrorMessage, getFieldErrorMessage } from '../../utils/errorMessages';
import { useDiscardGuard } from '../common/useDiscardGuard';

// Each save is one queued mutation, so only a long pause in typing causes one.
const DEBOUNCE_MS = 2000;
const MAX_SAVE_DELAY_MS = 15000;

function describeSaveError(error) {
  return ValidationError.isError(error)
    ? getFieldErrorMessage(error.message)
    : getErrorMessage(error);
}

/**
 * Returns the props of an input that has no Save button. It calls `onSave` with its text cast by
 * the yup `rule`: after a pause in typing, on blur, on unmount and when the app leaves the
 * foreground. Text that cannot be saved shows its error, and leaving the screen then asks first.
 */
export function useAutosavedInput({ savedText, rule, onSave }) {
  const [draftText, setDraftText] = useState(null);
  const [errorText, setErrorText] = useState(null);
  const [scheduleSave] = useState(() =>
    debounce((save) => save(), DEBOUNCE_MS, { maxWait: MAX_SAVE_DELAY_MS }),
  );
  useDiscardGuard(Boolean(errorText) || !rule.isValidSync(draftText));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', scheduleSave.flush);
    return () => {
      subscription.remove();
      scheduleSave.flush();
    };
  }, [scheduleSave]);

  /** Resolves to whether `text` was saved. */
  async function saveText(text) {
    try {
      await onSave(rule.validateSync(text));
      setErrorText(null);
      return true;
    } catch (error) {
      setErrorText(describeSaveError(error));
      return false;
    }
  }

  function changeText(text) {
    setDraftText(text);
    setErrorText(null);
    scheduleSave(() => saveText(text));
  }

  async function finishEditing() {
    if (errorText) scheduleSave(() => saveText(draftText));
    // `flush` returns the result of the latest save, whether or not it was still scheduled.
    const isSaved = await scheduleSave.flush();
    if (isSaved) setDraftText((text) => (text === draftText ? null : text));
  }

  return {
    value: draftText ?? savedText,
    errorText,
    onChangeText: changeText,
    onBlur: finishEditing,
  };
}
