import { File } from 'expo-file-system';
import {
  createCacheFileStore,
  createDraftFileStore,
} from '@/lib/services/native/fileStores';
import { BlotshotSystem } from '../../../../modules/blotshot-system';
import { createFile, setPlatform } from './support';

jest.mock('../../../../modules/blotshot-system', () => ({
  BlotshotSystem: { excludeFromBackup: jest.fn() },
}));

const BYTES = Uint8Array.of(1, 2, 3, 4);
const { write } = File.prototype;

async function createStoreWithFile() {
  const store = createDraftFileStore();
  await store.writeFile('draft/source.png', BYTES);
  return store;
}

function truncateNextWrite(error?) {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.slice(0, 1));
    if (error) throw error;
  });
}

test('reads back a file written to a new directory', async () => {
  const store = await createStoreWithFile();
  expect(await store.readFile('draft/source.png')).toEqual(BYTES);
  expect(await store.listDirectory('draft')).toEqual(['source.png']);
});

test('rejects reading a missing file', async () => {
  await expect(createDraftFileStore().readFile('a.png')).rejects.toThrow();
});

test('a failed write leaves no partial file', async () => {
  const store = createDraftFileStore();
  truncateNextWrite(new Error('ENOSPC'));
  await expect(store.writeFile('draft/a.png', BYTES)).rejects.toThrow('ENOSPC');
  expect(await store.listDirectory('draft')).toEqual([]);
});

test('a silent short write rejects and keeps the previous contents', async () => {
  const store = await createStoreWithFile();
  truncateNextWrite();
  await expect(
    store.writeFile('draft/source.png', Uint8Array.of(8, 9)),
  ).rejects.toThrow('Wrote 1 of 2 bytes');
  expect(await store.readFile('draft/source.png')).toEqual(BYTES);
});

test('a copied directory outlives its source', async () => {
  const store = await createStoreWithFile();
  await store.copyDirectory('draft', 'duplicate');
  await store.removePath('draft');
  expect(await store.listDirectory('')).toEqual(['duplicate']);
  expect(await store.readFile('duplicate/source.png')).toEqual(BYTES);
});

test('removes a single file', async () => {
  const store = await createStoreWithFile();
  await store.removePath('draft/source.png');
  expect(store.hasFile('draft/source.png')).toBe(false);
});

test('a missing directory lists as empty and removes without error', async () => {
  const store = createDraftFileStore();
  await store.removePath('missing');
  expect(await store.listDirectory('missing')).toEqual([]);
});

test('on iOS drafts are stored under a directory excluded from backup', () => {
  const store = createDraftFileStore();
  expect(BlotshotSystem.excludeFromBackup).toHaveBeenCalledWith(
    'file:///mock/document/no-backup',
  );
  expect(store.getUri('a.png')).toBe(
    'file:///mock/document/no-backup/drafts/a.png',
  );
});

test('Android does not call the iOS-only backup exclusion', () => {
  setPlatform('android');
  createDraftFileStore();
  expect(BlotshotSystem.excludeFromBackup).not.toHaveBeenCalled();
});

test("the cache store can remove a library's cache directory", async () => {
  const copy = createFile('file:///mock/cache/ImagePicker/a.png');
  await createCacheFileStore().removePath('ImagePicker');
  expect(copy.exists).toBe(false);
});
