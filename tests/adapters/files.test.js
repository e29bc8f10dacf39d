import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { files } from '../../src/adapters/files';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function createSourceFile(content) {
  const file = new File(Paths.cache, 'source.jpg');
  file.write(content);
  return file;
}

afterEach(() => Paths.document.list().forEach((file) => file.delete()));

test('a persisted file outlives its source', async () => {
  const source = createSourceFile('photo');

  await files.persistFile(source.uri, 'photo.jpg');
  source.delete();

  const uri = await files.getPersistedFileUri('photo.jpg');
  expect(await new File(uri).text()).toBe('photo');
});

test('a persisted file is in the documents directory', async () => {
  expect(await files.getPersistedFileUri('photo.jpg')).toBe(
    Paths.join(Paths.document, 'photo.jpg'),
  );
});

test('persisting a file name again replaces the content', async () => {
  await files.persistFile(createSourceFile('first').uri, 'photo.jpg');
  await files.persistFile(createSourceFile('second').uri, 'photo.jpg');

  const part = await files.getPersistedFilePart('photo.jpg');
  expect(await part.text()).toBe('second');
});

test('a file part has the name and bytes that expo/fetch reads', async () => {
  await files.persistFile(createSourceFile(Uint8Array.of(1, 2)).uri, 'photo.jpg');

  const part = await files.getPersistedFilePart('photo.jpg');

  expect([part.name, [...(await part.bytes())]]).toEqual(['photo.jpg', [1, 2]]);
});

test('a deleted file has no part', async () => {
  await files.persistFile(createSourceFile('photo').uri, 'photo.jpg');

  await files.deletePersistedFile('photo.jpg');

  expect(await files.getPersistedFilePart('photo.jpg')).toBeNull();
});

test('deleting a missing file succeeds', async () => {
  await expect(files.deletePersistedFile('missing.jpg')).resolves.toBeUndefined();
});

test.each([
  ['a Uint8Array', Uint8Array.of(1, 2)],
  ['an ArrayBuffer', Uint8Array.of(1, 2).buffer],
])('writes %s to a cache file', async (_description, bytes) => {
  const uri = await files.writeCacheFile({ fileName: 'export.xml', bytes });

  expect([...(await new File(uri).bytes())]).toEqual([1, 2]);
});

test('a slash in a cache file name does not create a path', async () => {
  const uri = await files.writeCacheFile({ fileName: 'FV/1/2027.xml', bytes: Uint8Array.of(1) });

  expect(uri).toBe(Paths.join(Paths.cache, 'FV-1-2027.xml'));
});

test('a picked document has its original name and its content', async () => {
  const { uri } = createSourceFile('name;nip');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'klienci.csv', uri }] });

  const { name, part } = await files.pickDocument(['text/csv']);

  expect([name, await part.text()]).toEqual(['klienci.csv', 'name;nip']);
});

test('a cancelled document picker yields null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickDocument(['text/csv'])).toBeNull();
});

test('a download sends its headers and may replace an earlier copy', async () => {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => file);
  const headers = { Authorization: 'Bearer token' };

  await files.downloadCacheFile({ url: 'http://127.0.0.1/file', headers, fileName: 'JPK.xml' });

  expect(download).toHaveBeenCalledWith('http://127.0.0.1/file', expect.any(File), {
    headers,
    idempotent: true,
  });
});
