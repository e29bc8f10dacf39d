import { useRef } from 'react';

import { useRecordId } from './useRecordId';
import { useServerMutation } from './useServerMutation';

/**
 * Returns the `onSubmit` of an online form. It updates `record`, or creates one if that is absent.
 * A repeated create returns the first attempt's record, so `values` are then sent as an update.
 */
export function useSaveRecord({ entity, record, createRecord, updateRecord }) {
  const newRecordId = useRecordId();
  const attemptCountRef = useRef(0);
  const { mutateAsync } = useServerMutation({
    entities: [entity],
    async mutationFn({ values, changedValues }) {
      if (record) return updateRecord(record.id, changedValues);
      attemptCountRef.current += 1;
      const createdRecord = await createRecord({ ...values, id: newRecordId });
      return attemptCountRef.current > 1 ? updateRecord(newRecordId, values) : createdRecord;
    },
  });
  return (values, changedValues = values) => mutateAsync({ values, changedValues });
}
