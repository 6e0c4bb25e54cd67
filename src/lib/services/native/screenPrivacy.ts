import { randomUUID } from 'expo-crypto';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createSerialQueue } from '@/lib/async/serialQueue';
import type { ScreenPrivacy } from '@/lib/services/device';
import { lifecycle } from './lifecycle';

const MAX_BLUR_INTENSITY = 1;

const iosScreenPrivacy: ScreenPrivacy = {
  setProtected: (isProtected) =>
    isProtected
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync(),
};

/** Uses FLAG_SECURE, which also blocks screenshots of the app. */
function createAndroidScreenPrivacy(): ScreenPrivacy {
  const enqueue = createSerialQueue();
  let shouldProtect = false;
  let activeKey: string | null = null;

  // The library ignores a repeated key. Adding a new key before releasing the
  // previous one sets the flag again without ever clearing it.
  const updateSecureFlag = async (): Promise<void> => {
    const nextKey = shouldProtect ? randomUUID() : null;
    if (nextKey) await preventScreenCaptureAsync(nextKey);
    if (activeKey) await allowScreenCaptureAsync(activeKey);
    activeKey = nextKey;
  };

  // A recreated activity starts without the flag.
  lifecycle.subscribe((state) => {
    if (state === 'active') void enqueue(updateSecureFlag);
  });

  return {
    setProtected(isProtected) {
      shouldProtect = isProtected;
      return enqueue(updateSecureFlag);
    },
  };
}

export function createScreenPrivacy(): ScreenPrivacy {
  return Platform.OS === 'ios'
    ? iosScreenPrivacy
    : createAndroidScreenPrivacy();
}
