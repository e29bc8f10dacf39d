import { useQuery } from '@tanstack/react-query';
import omit from 'lodash/omit';
import { useMemo } from 'react';

import { ApiError } from '../../services/api/errors';
import {
  createProduct,
  getProduct,
  listProducts,
  listProductUnits,
  updateProduct,
} from '../../services/api/products';
import { useIsOffline } from '../../stores/connectionStore';
import { searchProducts } from '../../sync/catalogIndex';
import { getCatalogQueryOptions } from '../../sync/catalogStorage';
import { usePagedList } from '../common/usePagedList';
import { useSaveRecord } from '../common/useSaveRecord';
import { useScreenQuery } from '../common/useScreenQuery';
import { useWorkspace } from '../sync/useWorkspace';

/** Returns the downloaded catalogue, or undefined while it is read from storage. */
export function useCatalog() {
  return useQuery(getCatalogQueryOptions(useWorkspace())).data;
}

/** Searches the downloaded catalogue while the server has not answered or is unreachable. */
export function useProductList(filters) {
  const { q, kind, isArchived } = filters;
  const list = usePagedList({ entity: 'product', filters, fetchPage: listProducts });
  const catalog = useCatalog();
  const isOffline = useIsOffline();
  const isLocal = !isArchived && (isOffline || !list.items || list.isPlaceholderData);
  const localItems = useMemo(() => {
    if (!isLocal || !catalog?.length) return undefined;
    return searchProducts(catalog, { q, predicate: (product) => !kind || product.kind === kind });
  }, [isLocal, catalog, q, kind]);
  return { ...list, items: localItems ?? list.items };
}

export function useProduct(productId) {
  return useScreenQuery({
    queryKey: ['product', 'detail', productId],
    queryFn: () => getProduct(productId),
  });
}

/** Until the server answers, `data` is the catalogue's copy, which has no cost or minimum. */
export function useOfflineProduct(productId) {
  const { data, error } = useProduct(productId);
  const catalog = useCatalog();
  const product = useMemo(
    () => data ?? searchProducts(catalog ?? [], { predicate: ({ id }) => id === productId })[0],
    [data, catalog, productId],
  );
  return { data: product, error };
}

export function useProductUnits() {
  return useScreenQuery({ queryKey: ['product', 'units'], queryFn: listProductUnits }).data?.units;
}

/** A repeated create returns the first attempt's product, and no update changes `kind`. */
async function createProductOfKind(values) {
  const product = await createProduct(values);
  if (product.kind !== values.kind) {
    throw new ApiError(409, { code: 'product_saved_as_other_kind' });
  }
  return product;
}

export function useSaveProduct(product) {
  return useSaveRecord({
    entity: 'product',
    record: product,
    createRecord: createProductOfKind,
    updateRecord: (productId, changes) => updateProduct(productId, omit(changes, 'kind')),
  });
}
