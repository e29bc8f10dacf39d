/** Returns the mark that screens show beside a record with the unsynced `mutation`. */
export function getSyncState(mutation) {
  return mutation.error ? 'failed' : 'pending';
}

/**
 * Returns `records` with the queued `mutations` applied, followed by the records that they create.
 * Records are matched by id, so data that already holds a mutation does not show it twice.
 * Untouched records keep their identity.
 */
export function applyPendingMutations(entity, records, mutations) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const mutation of mutations) {
    const { type, payload } = mutation;
    if (type === `create_${entity.name}`) {
      const record = recordsById.get(payload.id) ?? entity.createRecord(mutation);
      recordsById.set(record.id, { ...record, syncState: getSyncState(mutation) });
    }
    const record = recordsById.get(payload[`${entity.name}Id`]);
    if (record && entity.reducers[type]) {
      // What the user added stays visible after a refusal. A refused edit does not.
      const isVisible = !mutation.error || type.startsWith('create_');
      const syncState = record.syncState === 'failed' ? 'failed' : getSyncState(mutation);
      const updatedRecord = isVisible ? entity.reducers[type](record, mutation) : record;
      recordsById.set(record.id, { ...updatedRecord, syncState });
    }
  }
  return [...recordsById.values()];
}
