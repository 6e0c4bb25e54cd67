import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileStore } from '@/lib/services/storage';
import { BlotshotSystem } from '../../../../modules/blotshot-system';
import { deleteIfExists, ensureDirectory, moveFile } from './fileEntries';

function createFileStore(root: Directory): FileStore {
  return {
    getUri: (path) => new File(root, path).uri,
    hasFile: (path) => new File(root, path).exists,
    readFile: async (path) => new File(root, path).bytes(),
    async writeFile(path, bytes) {
      // File.write is not atomic, so only a complete file is renamed to `path`.
      const temporaryFile = new File(root, `${path}.tmp`);
      try {
        ensureDirectory(temporaryFile.parentDirectory);
        temporaryFile.write(bytes);
        // Android ignores a short write on a full disk.
        if (temporaryFile.size !== bytes.length) {
          throw new Error(
            `Wrote ${temporaryFile.size} of ${bytes.length} bytes to path=${path}`,
          );
        }
        moveFile(temporaryFile, new File(root, path));
      } catch (error) {
        deleteIfExists(temporaryFile);
        throw error;
      }
    },
    async copyDirectory(fromPath, toPath) {
      const destination = new Directory(root, toPath);
      const entries = new Directory(root, fromPath).list();
      ensureDirectory(destination);
      for (const entry of entries) await entry.copy(destination);
    },
    async removePath(path) {
      const directory = new Directory(root, path);
      deleteIfExists(directory.exists ? directory : new File(root, path));
    },
    async listDirectory(path) {
      const directory = new Directory(root, path);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
  };
}

export function createDraftFileStore(): FileStore {
  // The flag is set on the root's parent, so it survives removal of the root.
  const excludedDirectory = new Directory(Paths.document, 'no-backup');
  ensureDirectory(excludedDirectory);
  if (Platform.OS === 'ios') {
    BlotshotSystem.excludeFromBackup(excludedDirectory.uri);
  }
  return createFileStore(new Directory(excludedDirectory, 'drafts'));
}

export function createCacheFileStore(): FileStore {
  return createFileStore(Paths.cache);
}
