import { useEffect, useEffectEvent } from 'react';

import { mergeText } from '../../utils/draftMerge';
import { getChangedFields } from '../../utils/formValues';
import { workPerformedSchema } from '../../validation/orders';
import { useDraft, useDraftForm } from '../common/useDraft';
import { useOrderWrites } from './useOrderWrites';

/**
 * The form of `order.workPerformed`. Its `baseText` is the saved text that the input edits. If
 * somebody saves another one, the input becomes both texts and `isMerged` becomes true.
 */
export function useWorkPerformedForm(order, draftKey) {
  const { updateOrder } = useOrderWrites(order);
  const { isRestored } = useDraft(draftKey);
  const savedText = order.workPerformed ?? '';
  const form = useDraftForm({
    draftKey,
    // A draft that was stored without `baseText` may be older than `savedText`.
    initialValues: { workPerformed: savedText, baseText: isRestored ? '' : savedText },
    validationSchema: workPerformedSchema,
    onSubmit: ({ workPerformed }) => updateOrder(getChangedFields({ workPerformed }, order)),
  });

  const mergeSavedText = useEffectEvent(() => {
    const { workPerformed: typedText, baseText } = form.values;
    if (savedText === baseText) return;
    const workPerformed = mergeText({ baseText, typedText, savedText });
    const isMerged = workPerformed !== savedText && workPerformed !== typedText;
    const values = { workPerformed, baseText: savedText, isMerged };
    if (form.dirty) form.setValues(values);
    else form.resetForm({ values });
  });
  useEffect(() => mergeSavedText(), [savedText]);

  return form;
}
