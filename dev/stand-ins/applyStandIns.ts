import type { Services } from '@/lib/services';
import type { FileStore } from '@/lib/services/storage';
import { createFakeAdSlot } from './fakeAdSlot';
import { createFakeBilling } from './fakeBilling';
import { createSwitchedScanner } from './fakeScanner';
import type { Switches } from './switches';

export type PlatformServices = Omit<
  Services,
  'billing' | 'createAdSlot' | 'authentication'
>;

function guardWrite<Args extends unknown[]>(
  write: (...args: Args) => Promise<void>,
  switches: Switches,
): (...args: Args) => Promise<void> {
  return async (...args) => {
    if (switches.getState().storage === 'full')
      throw new Error('Fake write error: storage=full');
    await write(...args);
  };
}

/** Makes the writes of `files` follow the `storage` switch. */
export function guardFileStore(
  files: FileStore,
  switches: Switches,
): FileStore {
  return {
    ...files,
    writeFile: guardWrite(files.writeFile, switches),
    copyDirectory: guardWrite(files.copyDirectory, switches),
  };
}

/** Adds the fake store, ads and authentication, and the failure switches. */
export function applyStandIns(
  services: PlatformServices,
  switches: Switches,
): Services {
  const { keyValueStore, imagePicker, photoLibrary, network } = services;
  return {
    ...services,
    billing: createFakeBilling(switches),
    createAdSlot: () => createFakeAdSlot(switches.getState().ads),
    scanner: createSwitchedScanner(services.scanner, switches),
    authentication: {
      isAvailable: async () =>
        switches.getState().authentication !== 'unavailable',
      authenticate: async () => switches.getState().authentication,
    },
    network: {
      isOnline: async () =>
        switches.getState().network === 'online' && network.isOnline(),
    },
    keyValueStore: {
      ...keyValueStore,
      setItem: guardWrite(keyValueStore.setItem, switches),
    },
    imagePicker: {
      ...imagePicker,
      pickImages: async (limit) =>
        switches.getState().picker === 'deny'
          ? { status: 'denied' }
          : imagePicker.pickImages(limit),
    },
    photoLibrary: {
      saveImages: async (uris) =>
        switches.getState().photoLibrary === 'deny'
          ? 'denied'
          : photoLibrary.saveImages(uris),
    },
  };
}
