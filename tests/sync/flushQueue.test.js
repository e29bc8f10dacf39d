import { createWriteQueueStore } from '../../src/stores/writeQueueStore';
import { findBlockedIds, flushQueue } from '../../src/sync/flushQueue';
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

test('a refused batch fails only the mutation at fault', async () => {
  const writeQueue = await createQueue(['first', 'invalid', 'last'].map((id) => buildMutation(id)));
  async function sendBatch(batch) {
    if (batch.some(({ id }) => id === 'invalid'))
      throw Object.assign(new Error(), { status: 422, ...REFUSAL });
    return batch.map(({ id }) => ({ id, status: 'applied' }));
  }

  await flushQueue({ writeQueue, sendBatch, signal });

  expect(writeQueue.getState().mutations).toEqual([buildMutation('invalid', {}, REFUSAL)]);
});

test('a mutation in flight cannot be discarded', async () => {
  const writeQueue = await createQueue([buildMutation('note')]);
  await writeQueue.getState().startBatch((mutations) => mutations);

  await writeQueue.getState().discardMutation('note');

  expect(writeQueue.getState().mutations).toHaveLength(1);
});

test('a mutation that cannot be stored is refused and never shown', async () => {
  const writeQueue = createWriteQueueStore({
    setItem: () => Promise.reject(new Error('Disk full.')),
  });

  await expect(writeQueue.getState().enqueueMutations([buildMutation('note')])).rejects.toThrow(
    'Disk full.',
  );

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
