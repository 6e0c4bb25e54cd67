import type { AdSlot } from './ads';
import type { BillingService } from './billing';
import type {
  AppLifecycle,
  BackgroundRunner,
  DeviceAuthentication,
  Network,
  ScreenPrivacy,
  SystemSettings,
} from './device';
import type {
  ImageClipboard,
  ImageDecoder,
  ImagePicker,
  IncomingShares,
  PhotoLibrary,
  ShareSheet,
} from './images';
import type { Scanner } from './scanner';
import type { FileStore, KeyValueStore } from './storage';

/** Everything that an entry point hands to the app. */
export interface Services {
  keyValueStore: KeyValueStore;
  /** Rooted at the private drafts directory, which is excluded from backups. */
  draftFiles: FileStore;
  /** Rooted at the app's cache directory. */
  cacheFiles: FileStore;
  imagePicker: ImagePicker;
  incomingShares: IncomingShares;
  imageDecoder: ImageDecoder;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  clipboard: ImageClipboard;
  scanner: Scanner;
  backgroundRunner: BackgroundRunner;
  billing: BillingService;
  createAdSlot: () => AdSlot;
  network: Network;
  systemSettings: SystemSettings;
  authentication: DeviceAuthentication;
  screenPrivacy: ScreenPrivacy;
  lifecycle: AppLifecycle;
}
