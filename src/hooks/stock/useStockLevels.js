import { useMemo } from 'react';

import { listStockLevels, listStockMovements } from '../../services/api/stock';
import { useIsOffline } from '../../stores/connectionStore';
import { useCurrentUser } from '../../stores/sessionStore';
import { searchProducts } from '../../sync/catalogIndex';
import { getStockQuantitiesQueryOptions } from '../../sync/prefetchWorkingSet';
import { getStockLevelKey } from '../../utils/stock';
import { useCatalog } from '../catalog/useProducts';
import { usePagedList } from '../common/usePagedList';
import { useScreenQuery } from '../common/useScreenQuery';

export function useWarehouseStock(warehouseId) {
  return useScreenQuery(getStockQuantitiesQueryOptions({ warehouseId }));
}

/** Returns the stock that the orders of `technicianId`, or of the signed-in user, draw from. */
export function useTechnicianStock(technicianId) {
  const userId = useCurrentUser().id;
  return useScreenQuery(getStockQuantitiesQueryOptions({ technicianId: technicianId ?? userId }))
    .data;
}

function listDownloadedLevels({ catalog, stock: { quantities, ...warehouse }, q, productId }) {
  const predicate = ({ id }) => id in quantities && (!productId || id === productId);
  return searchProducts(catalog, { q, predicate }).map(({ id, sku, name, unit }) => ({
    ...warehouse,
    productId: id,
    sku,
    name,
    unit,
    qty: quantities[id],
  }));
}

/** Offline, the levels of the user's own van come from the working set. */
export function useStockLevelList(filters) {
  const { q, warehouseId, productId, isLow } = filters;
  const list = usePagedList({
    entity: 'stockLevel',
    filters,
    fetchPage: listStockLevels,
    relatedEntities: ['product', 'warehouse'],
    idField: getStockLevelKey,
  });
  const catalog = useCatalog();
  const stock = useTechnicianStock();
  const isDownloaded = warehouseId ? warehouseId === stock?.warehouseId : !list.items;
  const isLocal = useIsOffline() && !isLow && isDownloaded;
  const localItems = useMemo(
    () => isLocal && catalog && stock && listDownloadedLevels({ catalog, stock, q, productId }),
    [isLocal, catalog, stock, q, productId],
  );
  return localItems ? { ...list, items: localItems, isIncomplete: !warehouseId } : list;
}

export function useStockMovementList(productId) {
  return usePagedList({
    entity: 'stockLevel',
    name: 'movements',
    filters: { productId },
    fetchPage: listStockMovements,
  });
}
