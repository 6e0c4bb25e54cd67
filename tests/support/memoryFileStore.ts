import type { FileStore } from '@/lib/services/storage';

export const MEMORY_URI_PREFIX = 'memory://';

export function createMemoryFileStore(files = new Map<string, Uint8Array>()) {
  const listPathsUnder = (directory) =>
    [...files.keys()].filter(
      (path) => directory === '' || path.startsWith(`${directory}/`),
    );
  const store: FileStore & { files: typeof files } = {
    files,
    getUri: (path) => MEMORY_URI_PREFIX + path,
    hasFile: (path) => files.has(path),
    async readFile(path) {
      if (!files.has(path)) throw new Error(`No file at path=${path}`);
      return files.get(path);
    },
    async writeFile(path, bytes) {
      files.set(path, bytes);
    },
    async copyDirectory(fromPath, toPath) {
      for (const path of listPathsUnder(fromPath)) {
        await store.writeFile(path.replace(fromPath, toPath), files.get(path));
      }
    },
    async removePath(target) {
      for (const path of [target, ...listPathsUnder(target)]) {
        files.delete(path);
      }
    },
    async listDirectory(directory) {
      const depth = directory === '' ? 0 : directory.split('/').length;
      const paths = listPathsUnder(directory);
      return [...new Set(paths.map((path) => path.split('/')[depth]))];
    },
  };
  return store;
}
