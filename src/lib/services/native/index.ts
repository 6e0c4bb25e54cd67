import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import { createBundledAdSlot } from '@/lib/ads/bundledAdSlot';
import { createScanner } from '@/lib/detection/scanner';
import type { Services } from '@/lib/services';
import { authentication } from './authentication';
import { createBackgroundRunner } from './backgroundRunner';
import { createBilling } from './billing';
import { clipboard } from './clipboard';
import { createCacheFileStore, createDraftFileStore } from './fileStores';
import { createImageDecoder } from './imageDecoder';
import { imagePicker } from './imagePicker';
import { createIncomingShares } from './incomingShares';
import { lifecycle } from './lifecycle';
import { createNetwork } from './network';
import { photoLibrary } from './photoLibrary';
import { createRecognitionEngine } from './recognitionEngine';
import { createScreenPrivacy } from './screenPrivacy';
import { shareSheet } from './shareSheet';

/** Call once, outside React: it attaches listeners for the process lifetime. */
export function createNativeServices(): Services {
  const draftFiles = createDraftFileStore();
  const cacheFiles = createCacheFileStore();
  const backgroundRunner = createBackgroundRunner();
  const engine = createRecognitionEngine();
  return {
    keyValueStore: AsyncStorage,
    draftFiles,
    cacheFiles,
    imagePicker,
    incomingShares: createIncomingShares(),
    imageDecoder: createImageDecoder(draftFiles),
    photoLibrary,
    shareSheet,
    clipboard,
    scanner: createScanner({
      engine,
      draftFiles,
      cacheFiles,
      backgroundRunner,
    }),
    backgroundRunner,
    billing: createBilling(),
    createAdSlot: createBundledAdSlot,
    network: createNetwork(),
    systemSettings: { openAppSettings: openSettings },
    authentication,
    screenPrivacy: createScreenPrivacy(),
    lifecycle,
  };
}
