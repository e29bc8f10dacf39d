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

/** Shows a dialog and resolves to whether the user confirmed it. */
export function requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive }) {
  return new Promise((resolve) => {
    const onAnswer = (isConfirmed) => {
      useFeedbackStore.setState({ confirmation: null });
      resolve(isConfirmed);
    };
    useFeedbackStore.setState({
      confirmation: { title, message, confirmLabel, cancelLabel, isDestructive, onAnswer },
    });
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
