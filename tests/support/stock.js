import { createHash } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { server } from './app';

export const BARCODE = '5901234123457';

/** Answers `get_catalog` with one partition for each product. */
function getCatalog({ query }) {
  const storedDigests = query.getAll('digest');
  const partitions = server.listRecords('/products').map((product) => ({
    digest: createHash('sha256').update(JSON.stringify(product)).digest('hex'),
    products: [product],
  }));
  return {
    unchangedDigests: partitions
      .map(({ digest }) => digest)
      .filter((digest) => storedDigests.includes(digest)),
    changedPartitions: partitions.filter(({ digest }) => !storedDigests.includes(digest)),
  };
}

export function addProduct(fields) {
  server.setHandler('get_catalog', getCatalog);
  return server.addRecord('/products', {
    kind: 'part',
    sku: 'ROL-1',
    barcode: BARCODE,
    name: 'Pickup roller',
    unit: 'szt.',
    priceNet: '48.00',
    vatRate: '23',
    ...fields,
  });
}

/** Adds the warehouse that every user draws from. `quantities` are by product id. */
export function addWarehouse(quantities = {}) {
  const warehouse = server.addRecord('/warehouses', { name: 'Van 1', isMain: true });
  server.setHandler('get_stock_quantities', () => ({
    warehouseId: warehouse.id,
    warehouseName: warehouse.name,
    quantities,
  }));
  return warehouse;
}

export function waitForCatalog({ keyValueStorage }) {
  return waitFor(async () =>
    expect(await keyValueStorage.getAllKeys()).toContainEqual(
      expect.stringContaining('catalog:digests'),
    ),
  );
}
