import { useQuery } from '@tanstack/react-query';

import {
  createContract,
  getContract,
  listContracts,
  updateContract,
} from '../../services/api/contracts';
import { usePagedList } from '../common/usePagedList';
import { useSaveRecord } from '../common/useSaveRecord';
import { useServerMutation } from '../common/useServerMutation';
import { useSyncRecords } from '../sync/useWriteQueue';

const RELATED_ENTITIES = ['customer', 'device'];

export function useContractList(filters) {
  return usePagedList({
    entity: 'contract',
    filters,
    fetchPage: listContracts,
    relatedEntities: RELATED_ENTITIES,
  });
}

export function useContract(contractId) {
  return useQuery({
    queryKey: ['contract', 'detail', contractId],
    queryFn: () => getContract(contractId),
    enabled: Boolean(contractId),
    meta: { entities: RELATED_ENTITIES },
  });
}

export function useUpdateContract(contractId) {
  return useServerMutation({
    entities: ['contract'],
    mutationFn: (changes) => updateContract(contractId, changes),
  });
}

/** Returns the contract form's `onSubmit`. It creates a contract if `contract` is absent. */
export function useSaveContract(contract) {
  const syncRecords = useSyncRecords();

  async function prepareBody({ customer, devices, ...fields }) {
    const deviceIds = devices?.map(({ id }) => id);
    await syncRecords(customer?.id, ...(deviceIds ?? []));
    return { ...fields, deviceIds };
  }

  return useSaveRecord({
    entity: 'contract',
    record: contract,
    createRecord: async (values) =>
      createContract({ ...(await prepareBody(values)), customerId: values.customer.id }),
    updateRecord: async (contractId, values) =>
      updateContract(contractId, await prepareBody(values)),
  });
}
