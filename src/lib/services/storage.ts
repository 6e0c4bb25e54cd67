/** Files under one root directory, addressed by relative path. */
export interface FileStore {
  /** A URI that expo-image and the native modules can open. */
  getUri(path: string): string;
  hasFile(path: string): boolean;
  readFile(path: string): Promise<Uint8Array>;
  /** Creates parent directories. A failed write leaves no file at `path`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  copyDirectory(fromPath: string, toPath: string): Promise<void>;
  /** Removes a file or a whole directory. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Names of the entries in a directory ('' is the root); empty if missing. */
  listDirectory(path: string): Promise<string[]>;
}

/** The subset of AsyncStorage in use. Each single-key write is atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
}
