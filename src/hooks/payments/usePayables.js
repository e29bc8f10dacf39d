import {
  createPayable,
  deletePayable,
  getPayable,
  listPayableCategories,
  listPayables,
  updatePayable,
} from '../../services/api/payables';
import { usePagedList } from '../common/usePagedList';
import { useSaveRecord } from '../common/useSaveRecord';
import { useScreenQuery } from '../common/useScreenQuery';
import { useServerMutation } from '../common/useServerMutation';

export function usePayableList(filters) {
  return usePagedList({
    entity: 'payable',
    filters,
    fetchPage: listPayables,
    relatedEntities: ['supplier'],
  });
}

export function usePayable(payableId) {
  return useScreenQuery({
    queryKey: ['payable', 'detail', payableId],
    queryFn: () => getPayable(payableId),
    meta: { entities: ['supplier'] },
  });
}

export function usePayableCategories() {
  const { data } = useScreenQuery({
    queryKey: ['payable', 'categories'],
    queryFn: listPayableCategories,
  });
  return data?.categories ?? [];
}

export function useSavePayable(payable) {
  return useSaveRecord({
    entity: 'payable',
    record: payable,
    createRecord: createPayable,
    updateRecord: updatePayable,
  });
}

export function useDeletePayable() {
  return useServerMutation({ entities: ['payable'], mutationFn: deletePayable }).mutateAsync;
}
