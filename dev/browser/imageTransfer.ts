import type {
  ImageClipboard,
  ImagePicker,
  PhotoLibrary,
  ShareSheet,
} from '@/lib/services/images';
import { getFileName } from './blobFileStore';
import { fetchBlob } from './imageDecoder';

// Chromium drops downloads that start more often than ten times a second.
const DOWNLOAD_INTERVAL_MS = 120;

async function downloadFile(uri: string): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = getFileName(uri);
  link.click();
  await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
}

export const browserPhotoLibrary: PhotoLibrary = {
  async saveImages(uris) {
    for (const uri of uris) await downloadFile(uri);
    return 'saved';
  },
};

export const browserShareSheet: ShareSheet = { shareImage: downloadFile };

/** A file chooser has no selection limit, so the app's own check applies. */
export const browserImagePicker: ImagePicker = {
  pickImages: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = true;
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.onchange = () => {
        const images = [...input.files!].map((file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
        }));
        resolve(
          images.length > 0
            ? { status: 'picked', images }
            : { status: 'cancelled' },
        );
      };
      input.click();
    }),
  takePendingImages: async () => [],
};

export const browserClipboard: ImageClipboard = {
  async readImage() {
    const items = await navigator.clipboard.read();
    const blob = await items
      .find(({ types }) => types.includes('image/png'))
      ?.getType('image/png');
    return blob ? { uri: URL.createObjectURL(blob), name: null } : null;
  },
  writeImage: (uri) =>
    navigator.clipboard.write([
      new ClipboardItem({ 'image/png': fetchBlob(uri) }),
    ]),
};
