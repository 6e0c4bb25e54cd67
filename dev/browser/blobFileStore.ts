import type { FileStore } from '@/lib/services/storage';

/** Where a `BlobFileStore` keeps its files between page loads. */
export interface BlobPersistence {
  initialEntries: [path: string, blob: Blob][];
  saveBlob(path: string, blob: Blob): Promise<void>;
  deleteBlobs(paths: string[]): Promise<void>;
}

/** An object URL has no name of its own, so `getUri` puts it in the fragment. */
export function getFileName(uri: string): string {
  return new URL(uri).hash.slice(1);
}

/** A file store over blobs. Without `persistence` it lives in memory. */
export function createBlobFileStore(persistence?: BlobPersistence): FileStore {
  const blobs = new Map(persistence?.initialEntries);
  const objectUrls = new Map<string, string>();

  const getBlob = (path: string): Blob => {
    const blob = blobs.get(path);
    if (!blob) throw new Error(`No file at path=${path}`);
    return blob;
  };
  const listPathsUnder = (directory: string): string[] =>
    [...blobs.keys()].filter(
      (path) => directory === '' || path.startsWith(`${directory}/`),
    );
  const revokeUrl = (path: string): void => {
    const url = objectUrls.get(path);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(path);
  };
  const writeBlob = async (path: string, blob: Blob): Promise<void> => {
    await persistence?.saveBlob(path, blob);
    revokeUrl(path);
    blobs.set(path, blob);
  };

  return {
    getUri(path) {
      // As on a phone, a missing file has a URI that fails to load.
      const url =
        objectUrls.get(path) ??
        URL.createObjectURL(blobs.get(path) ?? new Blob());
      objectUrls.set(path, url);
      return `${url}#${path.split('/').at(-1)}`;
    },
    hasFile: (path) => blobs.has(path),
    readFile: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    writeFile: (path, bytes) =>
      writeBlob(path, new Blob([bytes as BlobPart], { type: 'image/png' })),
    async copyDirectory(fromPath, toPath) {
      for (const path of listPathsUnder(fromPath)) {
        await writeBlob(toPath + path.slice(fromPath.length), getBlob(path));
      }
    },
    async removePath(target) {
      const paths = [target, ...listPathsUnder(target)];
      await persistence?.deleteBlobs(paths);
      for (const path of paths) {
        revokeUrl(path);
        blobs.delete(path);
      }
    },
    async listDirectory(directory) {
      const prefixLength = directory === '' ? 0 : directory.length + 1;
      const names = listPathsUnder(directory).map(
        (path) => path.slice(prefixLength).split('/')[0],
      );
      return [...new Set(names)];
    },
  };
}
