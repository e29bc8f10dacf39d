import pick from 'lodash/pick';

import { createOrderPhoto, getOrder } from '../services/api/orders';
import { syncMutations } from '../services/api/sync';
import { isPhotoUpload } from './flushQueue';
import { getPhotoFilePart } from './photoFiles';
import { storeRecordSet } from './recordCache';

async function uploadPhoto({ id, payload }) {
  const filePart = await getPhotoFilePart(payload.id);
  if (!filePart) {
    return {
      results: [{ id, status: 'rejected', error: { code: 'photo_file_missing' } }],
      records: {},
    };
  }
  await createOrderPhoto(payload, filePart);
  return {
    results: [{ id, status: 'applied' }],
    records: { orders: [await getOrder(payload.orderId)] },
  };
}

function getRequestFields(mutation) {
  return pick(mutation, ['id', 'type', 'payload', 'occurredAt']);
}

/**
 * Sends `batch` and returns its results. The changed records reach the cache before their
 * mutations leave the queue, so a change never disappears from the screen in between.
 */
export async function sendBatch(queryClient, batch) {
  const { results, records } = isPhotoUpload(batch[0])
    ? await uploadPhoto(batch[0])
    : await syncMutations(batch.map(getRequestFields));
  await storeRecordSet(queryClient, records);
  return results;
}
