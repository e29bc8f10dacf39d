import { createWriteQueueStore } from '../../src/stores/writeQueueStore';
import { findBlockedIds, flushQueue } from '../../src/sync/flushQueue';
import { createRetryScheduler } from '../../src/sync/retryScheduler';
import { createMemoryStorage } from '../support/memoryAdapters';

const REFUSAL = { code: 'order_closed', details: {} };
const { signal } = new AbortController();

function buildMutation(id, payload = {}, error) {
  return { id, type: 'create_note', payload, error };
}

async function createQueue(mutations, storage = createMemoryStorage()) {
  const writeQueue = createWriteQueueStore(storage);
  await writeQueue.getState().enqueueMutations(mutations);
  return writeQueue;
}

/** Returns a `sendBatch` that throws `errorFields` for a batch with `refusedId`. */
function createRefusingSender(refusedId, errorFields) {
  return async (batch) => {
    if (batch.some(({ id }) => id === refusedId)) throw Object.assign(new Error(), errorFields);
    return batch.map(({ id }) => ({ id, status: 'applied' }));
  };
}

afterEach(() => jest.useRealTimers());

test('a failed mutation blocks later ones of its order only', () => {
  const blockedIds = findBlockedIds([
    buildMutation('earlier', { orderId: 'A' }),
    buildMutation('failed', { orderId: 'A' }, REFUSAL),
    buildMutation('sameOrder', { orderId: 'A' }),
    buildMutation('otherOrder', { orderId: 'B' }),
  ]);

  expect([...blockedIds]).toEqual(['sameOrder']);
});

test('a failed create blocks everything that depends on its record', () => {
  const blockedIds = findBlockedIds([
    buildMutation('customer', { id: 'C' }, REFUSAL),
    buildMutation('order', { id: 'O', customerId: 'C' }),
    buildMutation('line', { id: 'L', orderId: 'O' }),
  ]);

  expect([...blockedIds]).toEqual(['order', 'line']);
});

test.each([413, 422])('status %i fails only the mutation at fault', async (status) => {
  const writeQueue = await createQueue(['first', 'invalid', 'last'].map((id) => buildMutation(id)));
  const sendBatch = createRefusingSender('invalid', { status, ...REFUSAL });

  await flushQueue({ writeQueue, sendBatch, signal });

  expect(writeQueue.getState().mutations).toEqual([buildMutation('invalid', {}, REFUSAL)]);
});

test('a mutation that always gets status 500 fails after retries, and the rest is sent', async () => {
  jest.useFakeTimers();
  const serverError = { code: 'internal_error', details: {} };
  const writeQueue = await createQueue(['first', 'poison', 'last'].map((id) => buildMutation(id)));
  const sendBatch = createRefusingSender('poison', { status: 500, ...serverError });

  await createRetryScheduler(() => flushQueue({ writeQueue, sendBatch, signal }), signal)();
  expect(writeQueue.getState().mutations.filter(({ error }) => error)).toEqual([]);
  await jest.advanceTimersByTimeAsync(600000);

  expect(writeQueue.getState().mutations).toEqual([buildMutation('poison', {}, serverError)]);
});

test('500 mutations and 100 photos are sent once and in order', async () => {
  const mutations = Array.from({ length: 600 }, (_value, index) => ({
    ...buildMutation(`mutation-${index}`),
    type: index % 60 < 10 ? 'create_order_photo' : 'create_note',
  }));
  const sendBatch = jest.fn(createRefusingSender());

  await flushQueue({ writeQueue: await createQueue(mutations), sendBatch, signal });

  expect(sendBatch.mock.calls.flatMap(([batch]) => batch)).toEqual(mutations);
  expect(sendBatch).toHaveBeenCalledTimes(100 + 500 / 25);
});

test("a late write of a closed workspace keeps the reopened workspace's mutations", async () => {
  const storage = createMemoryStorage();
  const closedQueue = await createQueue([], storage);
  const openQueue = await createQueue([buildMutation('first')], storage);

  await closedQueue.getState().enqueueMutations([buildMutation('late')]);
  await openQueue.getState().enqueueMutations([buildMutation('last')]);

  expect(openQueue.getState().mutations.map(({ id }) => id)).toEqual(['first', 'late', 'last']);
});

test('a mutation in flight cannot be discarded', async () => {
  const writeQueue = await createQueue([buildMutation('note')]);
  await writeQueue.getState().startBatch((mutations) => mutations);

  expect(await writeQueue.getState().discardMutation('note')).toBe(false);
  expect(writeQueue.getState().mutations).toHaveLength(1);
});

test('a mutation that cannot be stored is refused and never shown', async () => {
  const writeQueue = createWriteQueueStore({
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('Disk full.')),
  });

  await expect(
    writeQueue.getState().enqueueMutations([buildMutation('note')]),
  ).rejects.toMatchObject({ code: 'storage_failed' });

  expect(writeQueue.getState().mutations).toEqual([]);
});

test('a queue in format version 1 is restored', async () => {
  const storedText = '{"version":1,"mutations":[{"id":"note","type":"create_note","payload":{}}]}';
  const writeQueue = createWriteQueueStore({ getItem: async () => storedText });

  await writeQueue.getState().restoreMutations();

  expect(writeQueue.getState().mutations).toEqual([buildMutation('note')]);
});

test('a queue in an unknown format version is an error, not an empty queue', async () => {
  const writeQueue = createWriteQueueStore({ getItem: async () => '{"version":99}' });

  await expect(writeQueue.getState().restoreMutations()).rejects.toThrow('version 99');
});
