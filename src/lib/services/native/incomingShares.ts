import { addEventListener, getLinkingURL } from 'expo-linking';
import {
  getScheme,
  getShareExtensionKey,
  ShareIntentModule,
} from 'expo-share-intent';
import { createSerialQueue } from '@/lib/async/serialQueue';
import type { IncomingImage, IncomingShares } from '@/lib/services/images';
import { lifecycle } from './lifecycle';
import {
  deleteReceivedImages,
  deleteShareIntentCopies,
  type SharePayload,
  takeSharedImages,
} from './sharedFiles';

type ShareListener = (images: IncomingImage[]) => void;

/** Empty when the share holds no readable image. */
function readShare(payload: SharePayload): IncomingImage[] {
  try {
    return takeSharedImages(payload);
  } catch {
    return [];
  } finally {
    deleteShareIntentCopies();
  }
}

function listenForShares(listener: ShareListener): void {
  const nativeModule = ShareIntentModule;
  if (!nativeModule) throw new Error('ExpoShareIntentModule is not linked');
  const shareKey = getShareExtensionKey();
  // Built here, because the iOS module crashes on a link without a fragment.
  const shareUrl = `${getScheme()}://dataUrl=${shareKey}#media`;
  const enqueue = createSerialQueue();

  // A stored share is emitted as 'onChange', on every request until cleared.
  const requestStoredShare = (): void =>
    void enqueue(async () => {
      try {
        await nativeModule.getShareIntent(shareUrl);
      } catch {
        listener([]);
      }
      await nativeModule.clearShareIntent(shareKey);
    });

  nativeModule.addListener('onChange', ({ value }) =>
    listener(readShare(value)),
  );
  addEventListener('url', requestStoredShare);
  lifecycle.subscribe((state) => {
    if (state === 'active') requestStoredShare();
  });
  requestStoredShare();
}

export function createIncomingShares(): IncomingShares {
  const listeners = new Set<ShareListener>();
  const undeliveredShares: IncomingImage[][] = [];

  const deliverShares = (): void => {
    if (listeners.size === 0) return;
    for (const images of undeliveredShares.splice(0)) {
      listeners.forEach((listener) => listener(images));
    }
  };

  deleteReceivedImages();
  // After a launch by link, the copies may belong to a share not yet read.
  if (!getLinkingURL()) deleteShareIntentCopies();
  listenForShares((images) => {
    undeliveredShares.push(images);
    deliverShares();
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      deliverShares();
      return () => void listeners.delete(listener);
    },
  };
}
