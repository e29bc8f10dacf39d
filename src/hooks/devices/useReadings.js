import { randomUUID } from 'expo-crypto';
import unionBy from 'lodash/unionBy';

import {
  deleteCounterReading,
  listCounterReadings,
  updateDeviceCounter,
} from '../../services/api/devices';
import { useIsOffline } from '../../stores/connectionStore';
import { getSyncState } from '../../sync/applyPendingMutations';
import { getReadingInstant, isSameCounterName, sortReadings } from '../../utils/counters';
import { usePagedList } from '../common/usePagedList';
import { useServerMutation } from '../common/useServerMutation';
import { useEnqueueMutations, useWriteQueue } from '../sync/useWriteQueue';

function listQueuedReadings(mutations, device, counter) {
  return mutations
    .filter(
      ({ type, payload }) => type === 'create_counter_reading' && payload.deviceId === device.id,
    )
    .filter(({ payload }) => !counter || isSameCounterName(payload.counterName, counter.name))
    .map((mutation) => ({
      ...mutation.payload,
      authorName: mutation.context.userName,
      syncState: getSyncState(mutation),
    }))
    .reverse();
}

/** The readings of `device`, or of one `counter` of it, with the queued ones, newest first. */
export function useReadingList(device, counter) {
  const isOffline = useIsOffline();
  const queuedReadings = listQueuedReadings(
    useWriteQueue((state) => state.mutations),
    device,
    counter,
  );
  // A counter has no id until the server has stored it.
  const isStored = (counter ? [counter] : device.counters).some(({ id }) => id);
  const list = usePagedList({
    entity: 'device',
    name: 'readings',
    filters: { deviceId: device.id, counterId: counter?.id },
    fetchPage: listCounterReadings,
    enabled: isStored,
  });
  const isLoading = isStored && !list.items && !isOffline;
  return {
    ...list,
    items: isLoading ? undefined : sortReadings(unionBy(queuedReadings, list.items, 'id')),
    isIncomplete: isOffline && !list.items,
  };
}

/** What a new reading is checked against: each counter's last value and the downloaded history. */
export function useKnownReadings(device) {
  const { items: readings = [] } = useReadingList(device);
  const lastReadings = device.counters
    .filter(({ readAt }) => readAt)
    .map(({ name, value, readAt }) => ({ counterName: name, value, readAt }));
  return sortReadings([
    ...lastReadings,
    ...readings.filter(({ syncState }) => syncState !== 'failed'),
  ]);
}

/** Returns a function that queues `readings` of `device`, all taken on `date`. */
export function useCreateReadings(device) {
  const enqueueMutations = useEnqueueMutations();
  return (readings, date) =>
    enqueueMutations(
      ...readings.map((reading) => ({
        type: 'create_counter_reading',
        payload: {
          ...reading,
          id: randomUUID(),
          deviceId: device.id,
          readAt: getReadingInstant(date),
        },
        context: { customerName: device.customerName, deviceName: device.name },
      })),
    );
}

export function useRenameCounter(device, counter) {
  return useServerMutation({
    entities: ['device'],
    mutationFn: (name) => updateDeviceCounter(device.id, counter.id, { name }),
  });
}

export function useDeleteReading() {
  return useServerMutation({
    entities: ['device'],
    mutationFn: ({ deviceId, id }) => deleteCounterReading(deviceId, id),
  });
}
