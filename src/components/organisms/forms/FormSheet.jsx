import { useEffect, useEffectEvent } from 'react';

import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { confirmDiscard } from '../../../stores/feedbackStore';
import BottomSheet from '../../molecules/BottomSheet';
import Form from './Form';
import FormActions from './FormActions';

/** A short `form` from `useForm` in a bottom sheet. It closes after a successful submit. */
export default function FormSheet({
  form,
  submitLabel,
  needsConnection,
  footer,
  onClose,
  children,
  ...sheetProps
}) {
  useDiscardGuard(form.dirty && !form.isSubmitting && !form.submission, form.discardDraft);

  const closeSheet = useEffectEvent(() => onClose());
  useEffect(() => {
    if (form.submission) closeSheet();
  }, [form.submission]);

  async function dismissSheet() {
    if (form.dirty && !(await confirmDiscard())) return;
    form.discardDraft?.();
    onClose();
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClose={dismissSheet}
      footer={
        <FormActions
          form={form}
          submitLabel={submitLabel}
          needsConnection={needsConnection}
          footer={footer}
        />
      }
    >
      <Form form={form}>{children}</Form>
    </BottomSheet>
  );
}
