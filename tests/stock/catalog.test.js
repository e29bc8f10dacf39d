import { getCatalog } from '../../src/services/api/products';
import { findProductsByCode, indexPartition } from '../../src/sync/catalogIndex';
import { downloadCatalog, getCatalogQueryOptions } from '../../src/sync/catalogStorage';
import { createQueryClient } from '../../src/sync/queryClient';
import { createMemoryStorage } from '../support/memoryAdapters';

jest.mock('../../src/services/api/products', () => ({ getCatalog: jest.fn() }));

function buildPartition(digest, fields) {
  return { digest, products: [{ name: digest, sku: 'ROL-1', barcode: null, ...fields }] };
}

async function createDownloadedWorkspace() {
  const workspace = { queryClient: createQueryClient(), cacheStorage: createMemoryStorage() };
  getCatalog.mockResolvedValue({
    unchangedDigests: [],
    changedPartitions: [buildPartition('a'), buildPartition('b')],
  });
  await downloadCatalog(workspace);
  jest.spyOn(workspace.cacheStorage, 'setItem');
  return workspace;
}

async function listProductNames(workspace) {
  const catalog = await workspace.queryClient.fetchQuery(getCatalogQueryOptions(workspace));
  return findProductsByCode(catalog, 'ROL-1').map(({ name }) => name);
}

test.each([
  { barcode: '036000291452', code: '0036000291452', expectedCount: 1 },
  { barcode: '0036000291452', code: '036000291452', expectedCount: 1 },
  { barcode: '036000291452', code: '36000291452', expectedCount: 0 },
  { barcode: null, code: 'rol-1', expectedCount: 1 },
  { barcode: 'ROL-1', code: 'ROL-1', expectedCount: 1 },
  { barcode: null, code: 'constructor', expectedCount: 0 },
])(
  'code $code has $expectedCount match for barcode $barcode',
  ({ barcode, code, expectedCount }) => {
    const catalog = [indexPartition(buildPartition('a', { barcode }))];

    expect(findProductsByCode(catalog, code)).toHaveLength(expectedCount);
  },
);

test('an unchanged catalogue is not written again', async () => {
  const workspace = await createDownloadedWorkspace();
  getCatalog.mockResolvedValue({ unchangedDigests: ['b', 'a'], changedPartitions: [] });

  await downloadCatalog(workspace);

  expect(getCatalog).toHaveBeenLastCalledWith(['a', 'b']);
  expect(workspace.cacheStorage.setItem).not.toHaveBeenCalled();
});

test('a changed partition replaces the old one in storage and in the index', async () => {
  const workspace = await createDownloadedWorkspace();
  await listProductNames(workspace);
  getCatalog.mockResolvedValue({
    unchangedDigests: ['a'],
    changedPartitions: [buildPartition('c')],
  });

  await downloadCatalog(workspace);

  expect(await listProductNames(workspace)).toEqual(['a', 'c']);
  expect(await workspace.cacheStorage.getItem('catalog:partition:b')).toBeNull();
});

test('a failed write leaves the previous catalogue readable', async () => {
  const workspace = await createDownloadedWorkspace();
  getCatalog.mockResolvedValue({
    unchangedDigests: ['a'],
    changedPartitions: [buildPartition('c')],
  });
  workspace.cacheStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await expect(downloadCatalog(workspace)).rejects.toThrow('Disk full');

  expect(await listProductNames(workspace)).toEqual(['a', 'b']);
});
