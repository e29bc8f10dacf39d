import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  integer,
  oneof,
  record,
  constant,
} from 'fast-check';

import { createWriteQueueStore } from '../../src/stores/writeQueueStore';
import { flushQueue } from '../../src/sync/flushQueue';
import { createRetryScheduler } from '../../src/sync/retryScheduler';
import { createMemoryStorage } from '../support/memoryAdapters';

const SCHEDULE_COUNT = 1000;
const SEED = 20270108;

const faults = array(
  record({
    outcome: constantFrom(
      'success',
      'droppedRequest',
      'droppedResponse',
      'lateDelivery',
      401,
      429,
      500,
      503,
    ),
    delayMs: constantFrom(0, 20, 3000, 15000),
  }),
  { maxLength: 20, size: 'max' },
);
const steps = array(
  oneof(
    {
      weight: 3,
      arbitrary: record({
        action: constant('enqueue'),
        type: constantFrom('create_note', 'create_order_photo'),
      }),
    },
    {
      weight: 3,
      arbitrary: record({
        action: constant('wait'),
        durationMs: oneof(integer({ min: 0, max: 30 }), integer({ min: 0, max: 20000 })),
      }),
    },
    { weight: 1, arbitrary: record({ action: constantFrom('restart', 'flush') }) },
  ),
  { maxLength: 25, size: 'max' },
);

function waitMs(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Applies each mutation id once, as the real server does, behind a faulty network. */
function createFaultyServer(plannedFaults) {
  const appliedIds = [];
  const remainingFaults = [...plannedFaults];

  function applyBatch(batch) {
    appliedIds.push(...batch.map(({ id }) => id).filter((id) => !appliedIds.includes(id)));
    return batch.map(({ id }) => ({ id, status: 'applied' }));
  }

  async function sendBatch(batch) {
    const { outcome = 'success', delayMs = 0 } = remainingFaults.shift() ?? {};
    await waitMs(delayMs);
    if (outcome === 'success') return applyBatch(batch);
    if (outcome === 'droppedResponse') applyBatch(batch);
    if (outcome === 'lateDelivery') setTimeout(() => applyBatch(batch), 5000);
    throw Object.assign(new Error(`Injected fault: ${outcome}.`), { status: outcome });
  }

  return { appliedIds, sendBatch };
}

/** Starts the real queue. A storage write that is unfinished at termination is lost. */
async function startProcess(storage, sendBatch) {
  const controller = new AbortController();
  const { signal } = controller;
  const writeQueue = createWriteQueueStore({
    getItem: storage.getItem,
    async setItem(key, value) {
      await waitMs(5);
      if (signal.aborted) throw new Error('The process was terminated.');
      await storage.setItem(key, value);
    },
  });
  await writeQueue.getState().restoreMutations();
  const requestFlush = createRetryScheduler(
    () => flushQueue({ writeQueue, sendBatch, signal }),
    signal,
  );
  requestFlush();
  return { writeQueue, requestFlush, terminateProcess: () => controller.abort() };
}

async function runSchedule(plannedSteps, plannedFaults) {
  const storage = createMemoryStorage();
  const { appliedIds, sendBatch } = createFaultyServer(plannedFaults);
  const acknowledgedIds = [];
  let app = await startProcess(storage, sendBatch);

  async function enqueueMutation({ writeQueue, requestFlush }, mutation) {
    await writeQueue.getState().enqueueMutations([mutation]);
    acknowledgedIds.push(mutation.id);
    requestFlush();
  }

  for (const [index, { action, type, durationMs }] of plannedSteps.entries()) {
    if (action === 'enqueue')
      enqueueMutation(app, { id: `mutation-${index}`, type, payload: {} }).catch(() => undefined);
    if (action === 'wait') await jest.advanceTimersByTimeAsync(durationMs);
    if (action === 'flush') app.requestFlush();
    if (action === 'restart') {
      app.terminateProcess();
      app = await startProcess(storage, sendBatch);
    }
  }
  await jest.runAllTimersAsync();
  return { acknowledgedIds, appliedIds, queuedMutations: app.writeQueue.getState().mutations };
}

test('every acknowledged mutation is applied once and in order, whatever fails', async () => {
  jest.useFakeTimers();

  await assert(
    asyncProperty(steps, faults, async (plannedSteps, plannedFaults) => {
      const { acknowledgedIds, ...outcome } = await runSchedule(plannedSteps, plannedFaults);

      expect(outcome).toEqual({ appliedIds: acknowledgedIds, queuedMutations: [] });
    }),
    { numRuns: SCHEDULE_COUNT, seed: SEED },
  );
}, 300000);
