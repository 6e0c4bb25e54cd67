import AsyncStorage from '@react-native-async-storage/async-storage';
import { createEmitter } from '@/lib/async/emitter';
import { createScanner } from '@/lib/detection/scanner';
import type { Services } from '@/lib/services';
import type { IncomingImage } from '@/lib/services/images';
import { applyStandIns, guardFileStore } from '../stand-ins/applyStandIns';
import { createFakeLifecycle } from '../stand-ins/fakeLifecycle';
import { inlineRunner } from '../stand-ins/inlineRunner';
import { createSwitches, type Switches } from '../stand-ins/switches';
import { createBlobFileStore } from './blobFileStore';
import { createBrowserImageDecoder } from './imageDecoder';
import {
  browserClipboard,
  browserImagePicker,
  browserPhotoLibrary,
  browserShareSheet,
} from './imageTransfer';
import { openIndexedDbPersistence } from './indexedDbPersistence';
import { createBrowserEngine } from './recognition/engine';

const SWITCHES_KEY = 'dev-switches';

/** What the dev panel and the browser tests drive. */
export interface DevControls {
  switches: Switches;
  shareImages(images: IncomingImage[]): void;
  simulateAbsence(durationMs: number): void;
}

export async function createBrowserServices(): Promise<{
  services: Services;
  controls: DevControls;
}> {
  const switches = createSwitches(
    JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}'),
  );
  switches.subscribe((values) =>
    localStorage.setItem(SWITCHES_KEY, JSON.stringify(values)),
  );

  const lifecycle = createFakeLifecycle(() => performance.now());
  document.addEventListener('visibilitychange', () =>
    lifecycle.emitState(
      document.visibilityState === 'hidden' ? 'background' : 'active',
    ),
  );

  const shares = createEmitter<IncomingImage[]>();
  const persistence = await openIndexedDbPersistence('blotshot-drafts');
  const base = {
    draftFiles: guardFileStore(createBlobFileStore(persistence), switches),
    cacheFiles: guardFileStore(createBlobFileStore(), switches),
    backgroundRunner: inlineRunner,
  };
  const services = applyStandIns(
    {
      ...base,
      keyValueStore: AsyncStorage,
      imagePicker: browserImagePicker,
      incomingShares: shares,
      imageDecoder: createBrowserImageDecoder(base.draftFiles),
      photoLibrary: browserPhotoLibrary,
      shareSheet: browserShareSheet,
      clipboard: browserClipboard,
      scanner: createScanner({ ...base, engine: createBrowserEngine() }),
      network: { isOnline: async () => navigator.onLine },
      systemSettings: {
        openAppSettings: async () =>
          alert("On a phone, this opens the system's settings for Blotshot."),
      },
      screenPrivacy: {
        // A browser has no app switcher; the attribute records the request.
        async setProtected(isProtected) {
          document.body.toggleAttribute('data-screen-protected', isProtected);
        },
      },
      lifecycle,
    },
    switches,
  );
  const controls = {
    switches,
    shareImages: shares.emit,
    simulateAbsence: lifecycle.simulateAbsence,
  };
  return { services, controls };
}
