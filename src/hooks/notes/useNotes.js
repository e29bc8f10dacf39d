import { OFFICE_ROLES } from '../../constants/roles';
import { listNotes, updateNote } from '../../services/api/notes';
import { useHasRole } from '../../stores/sessionStore';
import { noteEntity } from '../../sync/entities/noteEntity';
import { useOfflineList } from '../common/useOfflineList';
import { useServerMutation } from '../common/useServerMutation';
import { useEnqueueMutations } from '../sync/useWriteQueue';

export function useNoteList(filters) {
  return useOfflineList({ entity: noteEntity, filters, fetchPage: listNotes });
}

/** `record` is the note's order, or its customer if it has no order. */
export function getNoteDraftKey(record) {
  return `note:${record.id}`;
}

export function useCreateNote() {
  const enqueueMutations = useEnqueueMutations();
  return ({ id, customer, order, text }) =>
    enqueueMutations({
      type: 'create_note',
      payload: { id, customerId: customer.id, orderId: order?.id ?? null, text },
      context: { customerName: customer.name, orderNumber: order?.number },
    });
}

/** A note that is still in the write queue does not exist on the server. */
export function useCanEditNote({ syncState }) {
  return useHasRole(OFFICE_ROLES) && !syncState;
}

export function useUpdateNote(noteId) {
  const { mutateAsync } = useServerMutation({
    entities: ['note'],
    mutationFn: (values) => updateNote(noteId, values),
  });
  return (values) => mutateAsync(values);
}
