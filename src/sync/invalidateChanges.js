/**
 * Query keys start with an entity name: `[entity, 'list', filters]`, `[entity, 'detail', id]`.
 * A query that also shows other entities names them in `meta.entities`.
 */
function isAffected({ queryKey, meta }, change) {
  const [entity, kind, recordId] = queryKey;
  if (meta?.entities?.includes(change.entity)) return true;
  return entity === change.entity && (kind !== 'detail' || !change.id || recordId === change.id);
}

/** Returns react-query filters for `changes` of `{ entity, id }`. No `id` means any record. */
export function getChangeFilters(changes) {
  return { predicate: (query) => changes.some((change) => isAffected(query, change)) };
}

/** Refetches the affected queries, and drops answers in flight, which may predate `changes`. */
export async function invalidateChanges(queryClient, changes) {
  await queryClient.cancelQueries(getChangeFilters(changes));
  await queryClient.invalidateQueries(getChangeFilters(changes));
}
