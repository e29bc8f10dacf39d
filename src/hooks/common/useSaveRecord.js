import { useServerMutation } from './useServerMutation';

/**
 * Returns the `onSubmit` of an online form. It updates `record`, or creates one if that is absent.
 * A repeated create returns the first attempt's record, so edited `values` follow as an update.
 */
export function useSaveRecord({ entity, record, createRecord, updateRecord }) {
  const { mutateAsync } = useServerMutation({
    entities: [entity],
    async mutationFn({ values, changedValues, attempt }) {
      if (record) return updateRecord(record.id, changedValues);
      const createdRecord = await createRecord({ ...values, id: attempt.recordId });
      return attempt.needsUpdate ? updateRecord(attempt.recordId, values) : createdRecord;
    },
  });
  return (values, changedValues = values, attempt) =>
    mutateAsync({ values, changedValues, attempt });
}
