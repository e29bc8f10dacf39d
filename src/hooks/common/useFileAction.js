import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hideSnackbar, showError, showSnackbar } from '../../stores/feedbackStore';

/** A mutation that downloads a file and shares or prints it, and shows progress and failure. */
export function useFileAction(mutationFn) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn,
    onMutate: () => showSnackbar(t('states.preparingFile')),
    onSuccess: hideSnackbar,
    onError: showError,
  });
}
