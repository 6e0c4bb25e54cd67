import { createStore, delMany, entries, set } from 'idb-keyval';
import type { BlobPersistence } from './blobFileStore';

export async function openIndexedDbPersistence(
  databaseName: string,
): Promise<BlobPersistence> {
  const store = createStore(databaseName, 'files');
  return {
    initialEntries: await entries<string, Blob>(store),
    saveBlob: (path, blob) => set(path, blob, store),
    deleteBlobs: (paths) => delMany(paths, store),
  };
}
