import uniqueId from 'lodash/uniqueId';
import { create } from 'zustand';

import { i18n } from '../i18n';
import { getErrorMessage } from '../utils/errorMessages';

export const useFeedbackStore = create(() => ({ snackbar: null, confirmation: null }));

/** Shows a short confirmation, with an optional `action` of `{ label, onPress }`. */
export function showSnackbar(text, action) {
  useFeedbackStore.setState({ snackbar: { id: uniqueId(), text, action } });
}

export function showError(error) {
  showSnackbar(getErrorMessage(error));
}

export function hideSnackbar() {
  useFeedbackStore.setState({ snackbar: null });
}

/**
 * Shows a dialog with a button for each `{ value, label, variant }` of `choices`. It resolves to
 * the chosen `value`, or to false if the user cancels.
 */
function requestChoice(dialogProps) {
  return new Promise((resolve) => {
    const onAnswer = (value) => {
      useFeedbackStore.setState({ confirmation: null });
      resolve(value);
    };
    useFeedbackStore.setState({ confirmation: { ...dialogProps, onAnswer } });
  });
}

/** Shows a dialog and resolves to whether the user confirmed it. */
export function requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive }) {
  const variant = isDestructive ? 'danger' : 'primary';
  const choices = [{ value: true, label: confirmLabel, variant }];
  return requestChoice({ title, message, cancelLabel, choices });
}

/** Asks which record edited input belongs to. Resolves to "new", "submitted" or false. */
export function requestSaveTarget() {
  return requestChoice({
    title: i18n.t('sync:saveTarget.title'),
    message: i18n.t('sync:saveTarget.message'),
    cancelLabel: i18n.t('discard.keepEditing'),
    choices: [
      { value: 'new', label: i18n.t('sync:saveTarget.new'), variant: 'outlined' },
      { value: 'submitted', label: i18n.t('sync:saveTarget.submitted'), variant: 'outlined' },
    ],
  });
}

export function confirmDeletion({ title, message }) {
  return requestConfirmation({
    title,
    message,
    confirmLabel: i18n.t('actions.delete'),
    isDestructive: true,
  });
}

export function confirmDiscard() {
  return requestConfirmation({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('actions.discard'),
    cancelLabel: i18n.t('discard.keepEditing'),
    isDestructive: true,
  });
}
