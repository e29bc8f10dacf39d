// Lookups in the downloaded catalogue, which is an array of indexed partitions.
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { normalizeBarcode } from '../utils/products';
import { createSearchMatcher, foldText } from '../utils/text';

function groupProducts(products, getKey) {
  const groups = new Map();
  for (const product of products) {
    const key = getKey(product);
    if (key) groups.set(key, [...(groups.get(key) ?? []), product]);
  }
  return groups;
}

export function indexPartition({ digest, products }) {
  return {
    digest,
    entries: products.map((product) => ({
      product,
      searchText: foldText([product.name, product.sku, product.barcode].join(' ')),
    })),
    productsByBarcode: groupProducts(
      products,
      ({ barcode }) => barcode && normalizeBarcode(barcode),
    ),
    productsBySku: groupProducts(products, ({ sku }) => sku.toLowerCase()),
  };
}

/** Returns the products whose barcode or SKU is `code`. */
export function findProductsByCode(catalog, code) {
  const products = catalog.flatMap(({ productsByBarcode, productsBySku }) =>
    union(productsByBarcode.get(normalizeBarcode(code)), productsBySku.get(code.toLowerCase())),
  );
  return sortBy(products, 'name');
}

/** Returns the products that match the search text `q` and satisfy `predicate`, by name. */
export function searchProducts(catalog, { q = '', predicate }) {
  const matchesText = createSearchMatcher(q);
  const matchingEntries = catalog.flatMap(({ entries }) =>
    entries.filter(({ product, searchText }) => predicate(product) && matchesText(searchText)),
  );
  return matchingEntries
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1))
    .map(({ product }) => product);
}
