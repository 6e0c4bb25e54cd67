import { Directory, File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

// The file system is expo-file-system's own in-memory mock.
beforeEach(() => {
  const root = new Directory('file:///mock');
  root.create({ intermediates: true, idempotent: true });
  root.list().forEach((entry) => entry.delete());
  Paths.cache.create();
  Paths.document.create();
});

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  setPlatform('ios');
});

export function setPlatform(os, version = 36) {
  Platform.OS = os;
  Object.defineProperty(Platform, 'Version', {
    value: version,
    configurable: true,
  });
}

export function createFile(uri, contents: string | Uint8Array = 'pixels') {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(contents);
  return file;
}

export function emitAppState(state) {
  for (const [, listener] of AppState.addEventListener.mock.calls)
    listener(state);
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}
