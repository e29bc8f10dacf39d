// Reads and writes the records of the offline entities across all cached queries.
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { applyPendingMutations } from './applyPendingMutations';
import { OFFLINE_ENTITIES } from './entities';
import { getChangeFilters } from './invalidateChanges';

export const WORKING_SET_KEY = ['workingSet'];

/** Returns the `cache` that `listLocalRecords` and `findCachedRecord` read, as it is now. */
export function getRecordCache(queryClient) {
  return { queryClient, workingSet: queryClient.getQueryData(WORKING_SET_KEY) };
}

function getQueryRecords({ queryKey: [, kind], state: { data } }) {
  if (kind === 'list') return data?.pages.flatMap((page) => page.items) ?? [];
  return kind === 'detail' && data ? [data] : [];
}

/** Returns every downloaded copy of the entity's records, the newest copies first. */
function listRecordCopies({ queryClient, workingSet }, entity, updatedAfter = 0) {
  const sources = queryClient
    .getQueryCache()
    .findAll({ queryKey: [entity.name] })
    .map((query) => ({ updatedAt: query.state.dataUpdatedAt, records: getQueryRecords(query) }));
  if (workingSet) {
    sources.push({ updatedAt: workingSet.requestedAt, records: entity.selectRecords(workingSet) });
  }
  return sortBy(sources, (source) => -source.updatedAt)
    .filter((source) => source.updatedAt > updatedAfter)
    .flatMap((source) => source.records);
}

/** Returns every downloaded record of `entity`, with the queued `mutations` applied. */
export function listLocalRecords(cache, entity, mutations) {
  const records = uniqBy(listRecordCopies(cache, entity), 'id');
  return applyPendingMutations(entity, records, mutations);
}

/** Returns the record's newest complete copy that was downloaded after `updatedAfter`. */
export function findCachedRecord(cache, entity, recordId, updatedAfter) {
  return listRecordCopies(cache, entity, updatedAfter).find(
    (record) => record.id === recordId && !entity.isSummary?.(record),
  );
}

function replaceListItems(listData, { entity, filters, records }) {
  const unlistedRecords = new Map(records.map((record) => [record.id, record]));
  const pages = listData.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => {
      const record = unlistedRecords.get(item.id);
      unlistedRecords.delete(item.id);
      return record ?? item;
    }),
  }));
  const newItems = [...unlistedRecords.values()].filter((record) =>
    entity.matchesFilters(record, filters),
  );
  if (newItems.length > 0) {
    pages[0].items = [...newItems, ...pages[0].items].sort(entity.getComparator(filters));
  }
  return { ...listData, pages };
}

function storeRecords(queryClient, entity, records) {
  for (const record of records) {
    queryClient.setQueryData([entity.name, 'detail', record.id], record);
  }
  const listQueries = queryClient.getQueryCache().findAll({ queryKey: [entity.name, 'list'] });
  for (const { queryKey, state } of listQueries.filter((query) => query.state.data)) {
    const listData = replaceListItems(state.data, { entity, filters: queryKey[2], records });
    // The list's other rows are no newer than they were.
    queryClient.setQueryData(queryKey, listData, { updatedAt: state.dataUpdatedAt });
  }
}

/** Stores the records of a sync response, and refetches the queries that depend on them. */
export async function storeRecordSet(queryClient, recordSet) {
  const changes = OFFLINE_ENTITIES.flatMap((entity) =>
    entity.selectRecords(recordSet).map(({ id }) => ({ entity: entity.name, id })),
  );
  await queryClient.cancelQueries(getChangeFilters(changes));
  for (const entity of OFFLINE_ENTITIES) {
    const records = entity.selectRecords(recordSet);
    if (records.length > 0) storeRecords(queryClient, entity, records);
  }
  queryClient.invalidateQueries(getChangeFilters(changes));
}
