import { randomUUID } from 'expo-crypto';

import { listNotes } from '../../services/api/notes';
import { noteEntity } from '../../sync/entities/noteEntity';
import { useOfflineList } from '../common/useOfflineList';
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
  return ({ customer, order, text }) =>
    enqueueMutations({
      type: 'create_note',
      payload: { id: randomUUID(), customerId: customer.id, orderId: order?.id ?? null, text },
      context: { customerName: customer.name, orderNumber: order?.number },
    });
}
