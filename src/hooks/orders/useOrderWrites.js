import { randomUUID } from 'expo-crypto';

import { persistPhotoFile } from '../../sync/photoFiles';
import { useWorkspace } from '../sync/useWorkspace';
import { useEnqueueMutations } from '../sync/useWriteQueue';

/** `relatedNames` holds the `customerName`, `deviceName` and `technicianName` of the new order. */
export function useCreateOrder() {
  const enqueueMutations = useEnqueueMutations();
  return async (values, relatedNames) => {
    const order = { id: randomUUID(), ...values };
    await enqueueMutations({ type: 'create_order', payload: order, context: relatedNames });
    return order;
  };
}

/** The queued writes on `order`. Each resolves once it is stored on the phone. */
export function useOrderWrites(order) {
  const { writeQueue, requestFlush } = useWorkspace();
  const enqueueMutations = useEnqueueMutations();

  function buildMutation(type, payload, context) {
    return {
      type,
      payload: { ...payload, orderId: order.id },
      context: { ...context, orderNumber: order.number, customerName: order.customerName },
    };
  }

  function enqueueOrderMutation(type, payload, context) {
    return enqueueMutations(buildMutation(type, payload, context));
  }

  return {
    updateOrder: (changes, relatedNames) =>
      enqueueOrderMutation('update_order', changes, relatedNames),

    /** Moves the order through each of `statuses` in turn. */
    changeStatus(statuses, reason) {
      const fromStatuses = [order.status, ...statuses];
      return enqueueMutations(
        ...statuses.map((status, index) =>
          buildMutation('change_order_status', { status, fromStatus: fromStatuses[index], reason }),
        ),
      );
    },

    createLine: (values) =>
      enqueueOrderMutation(
        'create_order_line',
        { ...values, id: randomUUID() },
        { lineName: values.name },
      ),
    updateLine: (line, changes) =>
      enqueueOrderMutation(
        'update_order_line',
        { ...changes, lineId: line.id },
        { lineName: line.name },
      ),
    deleteLine: (line) =>
      enqueueOrderMutation('delete_order_line', { lineId: line.id }, { lineName: line.name }),

    async createPhoto(stage, sourceUri) {
      const id = randomUUID();
      await persistPhotoFile(id, sourceUri);
      await enqueueOrderMutation('create_order_photo', { id, stage });
    },
    /** Cancels a queued upload. The delete is still sent: an earlier attempt may have arrived. */
    async deletePhoto(photo) {
      await enqueueOrderMutation('delete_order_photo', { photoId: photo.id });
      const { mutations, discardMutation } = writeQueue.getState();
      const upload = mutations.find(({ payload }) => payload.id === photo.id);
      if (upload && (await discardMutation(upload.id))) requestFlush();
    },

    answerEstimate: (isAccepted) =>
      enqueueOrderMutation('answer_order_estimate', { estimateId: order.estimate.id, isAccepted }),
    returnUnrepaired: () => enqueueOrderMutation('return_order_unrepaired'),

    saveChecklistAnswer: (entry) =>
      enqueueOrderMutation(
        'update_order_checklist',
        { answers: [entry] },
        { itemLabel: entry.label },
      ),

    createSignature: (values) =>
      enqueueOrderMutation('create_order_signature', { totalGross: order.totalGross, ...values }),
  };
}
