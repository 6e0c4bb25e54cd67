import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import type { PhotoLibrary } from '@/lib/services/images';

const SCOPED_STORAGE_API_LEVEL = 30;

async function requestAddPermission(): Promise<boolean> {
  // Scoped storage needs no permission, yet a request would still prompt.
  if (
    Platform.OS === 'android' &&
    Platform.Version >= SCOPED_STORAGE_API_LEVEL
  ) {
    return true;
  }
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly, [])).granted;
}

export const photoLibrary: PhotoLibrary = {
  async saveImages(uris) {
    if (!(await requestAddPermission())) return 'denied';
    // Sequential, so that pages keep their order in the library.
    for (const uri of uris) await Asset.create(uri);
    return 'saved';
  },
};
