import { Directory, File, Paths } from 'expo-file-system';
import { parseShareIntent, type ShareIntentFile } from 'expo-share-intent';
import { Platform } from 'react-native';
import type { IncomingImage } from '@/lib/services/images';
import { deleteIfExists, moveFile } from './fileEntries';

/** A JSON string on iOS and an object on Android. */
export type SharePayload = Parameters<typeof parseShareIntent>[0];

const RECEIVED_DIRECTORY_NAME = 'received';
// iOS container metadata, and the fonts that expo-asset caches on Android.
const UNRELATED_FILE_PATTERN = /^(\.com\.apple\.|ExponentAsset-)/;

// Android appends an entry without `mimeType` to a single-file share.
function isImage({ mimeType }: { mimeType?: string }): boolean {
  return mimeType?.startsWith('image/') ?? false;
}

/** iCloud backs up the App Group container, but not the cache. */
function moveToCache({ path, fileName }: ShareIntentFile): IncomingImage {
  const source = new File(path);
  const destination = new File(
    Paths.cache,
    RECEIVED_DIRECTORY_NAME,
    source.name,
  );
  moveFile(source, destination);
  return { uri: destination.uri, name: fileName };
}

export function takeSharedImages(payload: SharePayload): IncomingImage[] {
  if (typeof payload === 'string') {
    const files = parseShareIntent(payload, {}).files ?? [];
    return files.filter(isImage).map(moveToCache);
  }
  // Android's `filePath` is unusable: it can name the user's original, and
  // files with equal display names overwrite each other's copy.
  return (payload.files ?? [])
    .filter(isImage)
    .map(({ contentUri, fileName }) => ({ uri: contentUri, name: fileName }));
}

/**
 * expo-share-intent copies shared files to the top level of the App Group
 * container (iOS) or the cache (Android). It never deletes a copy, and does
 * not report all of them.
 */
export function deleteShareIntentCopies(): void {
  const directories =
    Platform.OS === 'ios'
      ? Object.values(Paths.appleSharedContainers)
      : [Paths.cache];
  for (const entry of directories.flatMap((directory) => directory.list())) {
    if (entry instanceof File && !UNRELATED_FILE_PATTERN.test(entry.name)) {
      deleteIfExists(entry);
    }
  }
}

/** Deletes the images that an earlier process received and never imported. */
export function deleteReceivedImages(): void {
  deleteIfExists(new Directory(Paths.cache, RECEIVED_DIRECTORY_NAME));
}
