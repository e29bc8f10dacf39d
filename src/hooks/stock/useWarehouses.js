import sortBy from 'lodash/sortBy';

import {
  createWarehouse,
  getWarehouseBalances,
  listWarehouses,
  updateWarehouse,
} from '../../services/api/stock';
import { MAX_PAGE_SIZE } from '../../sync/prefetchWorkingSet';
import { usePagedList } from '../common/usePagedList';
import { useSaveRecord } from '../common/useSaveRecord';
import { useScreenQuery } from '../common/useScreenQuery';

/** Lists warehouses and vans, the main warehouse first. */
export function useWarehouseList(filters) {
  const list = usePagedList({
    entity: 'warehouse',
    filters: { ...filters, limit: MAX_PAGE_SIZE },
    fetchPage: listWarehouses,
    relatedEntities: ['user'],
  });
  return { ...list, items: list.items && sortBy(list.items, ({ isMain }) => !isMain) };
}

/** Returns the product count and stock value of each warehouse that holds stock. */
export function useWarehouseBalances() {
  return useScreenQuery({
    queryKey: ['stockLevel', 'balances'],
    queryFn: getWarehouseBalances,
    meta: { entities: ['product'] },
  }).data?.items;
}

export function useSaveWarehouse(warehouse) {
  return useSaveRecord({
    entity: 'warehouse',
    record: warehouse,
    createRecord: createWarehouse,
    updateRecord: updateWarehouse,
  });
}
