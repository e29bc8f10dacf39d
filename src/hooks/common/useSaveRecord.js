import { useRef } from 'react';

import { useRecordId } from './useRecordId';
import { useServerMutation } from './useServerMutation';

/**
 * Returns the `onSubmit` of an online form. It updates `record`, or creates one if that is absent.
 * A repeated create returns the first attempt's record, so `values` are then sent as an update.
 * The `draftState` of `useDraftForm` extends this to an attempt before the app was terminated.
 */
export function useSaveRecord({ entity, record, createRecord, updateRecord }) {
  const newRecordId = useRecordId();
  const attemptCountRef = useRef(0);
  const { mutateAsync } = useServerMutation({
    entities: [entity],
    async mutationFn({ values, changedValues, recordId = newRecordId, needsUpdate }) {
      if (record) return updateRecord(record.id, changedValues);
      attemptCountRef.current += 1;
      const isRetry = needsUpdate || attemptCountRef.current > 1;
      const createdRecord = await createRecord({ ...values, id: recordId });
      return isRetry ? updateRecord(recordId, values) : createdRecord;
    },
  });
  return (values, changedValues = values, draftState) =>
    mutateAsync({ ...draftState, values, changedValues });
}
