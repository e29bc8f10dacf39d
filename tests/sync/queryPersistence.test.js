import { serializeCache } from '../../src/sync/queryPersistence';

const LARGE_TEXT = 'x'.repeat(1200000);

function buildQuery(name, state, meta) {
  return { queryKey: [name], meta, state: { data: LARGE_TEXT, dataUpdatedAt: 1, ...state } };
}

function listStoredQueries(queries) {
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;
}

test('past the size limit the oldest unpinned query is dropped', () => {
  const queries = listStoredQueries([
    buildQuery('pinned', { dataUpdatedAt: 1 }, { isPinned: true }),
    buildQuery('older', { dataUpdatedAt: 2 }),
    buildQuery('newer', { dataUpdatedAt: 3 }),
  ]);

  expect(queries.map(({ queryKey }) => queryKey[0])).toEqual(['newer', 'pinned']);
});

test('a query whose last refetch failed keeps its data', () => {
  const [query] = listStoredQueries([buildQuery('orders', { data: 'rows', status: 'error' })]);

  expect(query.state).toMatchObject({ data: 'rows', status: 'success' });
});
