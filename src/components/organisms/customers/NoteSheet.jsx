import { useTranslation } from 'react-i18next';

import { useDraftForm } from '../../../hooks/common/useDraft';
import { getNoteDraftKey, useCreateNote } from '../../../hooks/notes/useNotes';
import { noteSchema } from '../../../validation/orders';
import TextField from '../../molecules/fields/TextField';
import RestoredDraftNotice from '../../molecules/RestoredDraftNotice';
import FormSheet from '../forms/FormSheet';

/** Adds a note to a `customer`, and to their `order` if one is given. */
export default function NoteSheet({ customer, order, onClose }) {
  const { t } = useTranslation('orders');
  const createNote = useCreateNote();
  const form = useDraftForm({
    draftKey: getNoteDraftKey(order ?? customer),
    initialValues: { text: '' },
    validationSchema: noteSchema,
    onSubmit: ({ text }, _changes, { recordId }) =>
      createNote({ id: recordId, customer, order, text }),
  });
  return (
    <FormSheet
      form={form}
      title={t('notes.new')}
      subtitle={t('notes.visibility')}
      submitLabel={t('notes.save')}
      onClose={onClose}
    >
      <RestoredDraftNotice form={form} />
      <TextField name="text" multiline autoFocus label={t('notes.text')} />
    </FormSheet>
  );
}
