import { useTranslation } from 'react-i18next';

import { useDraftForm } from '../../../hooks/common/useDraft';
import { useUpdateNote } from '../../../hooks/notes/useNotes';
import { noteSchema } from '../../../validation/orders';
import TextField from '../../molecules/fields/TextField';
import RestoredDraftNotice from '../../molecules/RestoredDraftNotice';
import FormSheet from '../forms/FormSheet';

export default function NoteEditSheet({ noteId, text, onClose }) {
  const { t } = useTranslation('orders');
  const form = useDraftForm({
    draftKey: `noteEdit:${noteId}`,
    hasServerValues: true,
    initialValues: { text },
    validationSchema: noteSchema,
    onSubmit: useUpdateNote(noteId),
  });
  return (
    <FormSheet
      needsConnection
      form={form}
      title={t('notes.edit')}
      subtitle={t('notes.visibility')}
      submitLabel={t('notes.save')}
      onClose={onClose}
    >
      <RestoredDraftNotice form={form} />
      <TextField name="text" multiline autoFocus label={t('notes.text')} />
    </FormSheet>
  );
}
