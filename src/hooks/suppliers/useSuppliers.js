import { createSupplier, listSuppliers, updateSupplier } from '../../services/api/suppliers';
import { usePagedList } from '../common/usePagedList';
import { useSaveRecord } from '../common/useSaveRecord';

export function useSupplierList(filters) {
  return usePagedList({ entity: 'supplier', filters, fetchPage: listSuppliers });
}

export function useSaveSupplier(supplier) {
  return useSaveRecord({
    entity: 'supplier',
    record: supplier,
    createRecord: createSupplier,
    updateRecord: updateSupplier,
  });
}
