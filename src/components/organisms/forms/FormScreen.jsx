import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { showSnackbar } from '../../../stores/feedbackStore';
import RestoredDraftNotice from '../../molecules/RestoredDraftNotice';
import Screen from '../layout/Screen';
import FormBody from './FormBody';

/**
 * An editor screen for a `form` from `useForm` or `useDraftForm`. After a successful submit it shows
 * `successMessage` and calls `onSubmitted(result)`, or goes back. `footer` sits above the submit
 * button.
 */
export default function FormScreen({
  form,
  submitLabel,
  needsConnection,
  footer,
  successMessage,
  onSubmitted,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  useDiscardGuard(form.dirty && !form.isSubmitting && !form.submission, form.discardDraft);

  // Navigation waits for the render that turns the discard guard off.
  const leaveScreen = useEffectEvent((result) => {
    if (successMessage) showSnackbar(successMessage);
    if (onSubmitted) onSubmitted(result);
    else navigation.goBack();
  });
  useEffect(() => {
    if (form.submission) leaveScreen(form.submission.result);
  }, [form.submission]);

  return (
    <Screen {...screenProps} navigationIcon="close">
      <FormBody
        form={form}
        submitLabel={submitLabel}
        needsConnection={needsConnection}
        footer={footer}
      >
        <RestoredDraftNotice form={form} />
        {children}
      </FormBody>
    </Screen>
  );
}
