import omit from 'lodash/omit';
import pick from 'lodash/pick';

import {
  createContract,
  getContract,
  listContractInvoices,
  listContracts,
  updateContract,
} from '../../services/api/contracts';
import { ApiError } from '../../services/api/errors';
import { useIsOffline } from '../../stores/connectionStore';
import { contractEntity } from '../../sync/entities/contractEntity';
import { MAX_PAGE_SIZE } from '../../sync/prefetchWorkingSet';
import { findCachedRecord } from '../../sync/recordCache';
import { useOfflineList } from '../common/useOfflineList';
import { usePagedList } from '../common/usePagedList';
import { useSaveRecord } from '../common/useSaveRecord';
import { useScreenQuery } from '../common/useScreenQuery';
import { useServerMutation } from '../common/useServerMutation';
import { useRecordCache } from '../sync/useRecordCache';
import { useSyncRecords } from '../sync/useWriteQueue';

const RELATED_ENTITIES = ['customer', 'device'];
const COUNTER_PRICE_FIELDS = ['deviceId', 'counterName', 'includedUnits', 'unitNet'];

export function useContractList(filters) {
  return useOfflineList({
    entity: contractEntity,
    filters,
    fetchPage: listContracts,
    relatedEntities: RELATED_ENTITIES,
  });
}

export function useCustomerContracts(customerId) {
  const { items: contracts = [] } = useContractList({ customerId, limit: MAX_PAGE_SIZE });
  // While it loads, the list keeps the previous customer's contracts.
  return contracts.filter((contract) => contract.customerId === customerId);
}

export function useContractInvoices(contractId) {
  return usePagedList({
    entity: 'invoice',
    name: 'contractInvoices',
    filters: { contractId },
    fetchPage: listContractInvoices,
  });
}

export function useContract(contractId) {
  return useScreenQuery({
    queryKey: ['contract', 'detail', contractId],
    queryFn: () => getContract(contractId),
    enabled: Boolean(contractId),
    meta: { entities: RELATED_ENTITIES },
  });
}

/** Offline it falls back to the working set's copy, which lacks the prices that an editor needs. */
export function useOfflineContract(contractId) {
  const isOffline = useIsOffline();
  const { data, error } = useContract(contractId);
  const cache = useRecordCache({ isSubscribed: !data });
  const downloadedContract = isOffline
    ? findCachedRecord(cache, contractEntity, contractId)
    : undefined;
  return { data: data ?? downloadedContract, error };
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

  async function prepareBody({ customer, devices, counterPrices, ...fields }) {
    const deviceIds = devices?.map(({ id }) => id);
    const pricedDeviceIds = counterPrices?.map(({ deviceId }) => deviceId);
    await syncRecords(customer?.id, ...(deviceIds ?? []), ...(pricedDeviceIds ?? []));
    return {
      ...fields,
      deviceIds,
      counterPrices: counterPrices?.map((price) => pick(price, COUNTER_PRICE_FIELDS)),
    };
  }

  async function createRecord(values) {
    const customerId = values.customer.id;
    const body = await prepareBody(omit(values, 'pricesFrom'));
    const savedContract = await createContract({ ...body, customerId });
    // A repeated create returns the first attempt's contract, and no update changes `customerId`.
    if (savedContract.customerId !== customerId) {
      throw new ApiError(409, { code: 'contract_saved_for_other_customer' });
    }
    return savedContract;
  }

  return useSaveRecord({
    entity: 'contract',
    record: contract,
    createRecord,
    updateRecord: async (contractId, values) =>
      updateContract(contractId, await prepareBody(values)),
  });
}
