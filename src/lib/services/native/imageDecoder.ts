import { File, FileMode, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { isTruncated } from '@/lib/drafts/imageHeader';
import type { Rect } from '@/lib/schemas/draft';
import type { ImageDecoder } from '@/lib/services/images';
import type { FileStore } from '@/lib/services/storage';
import { deleteIfExists, moveFile } from './fileEntries';

const PNG_END_CHUNK_LENGTH = 12;

async function renderImage(
  context: ImageManipulatorContext,
): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function readLastBytes(file: File, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = Math.max(0, file.size - byteCount);
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

async function saveImage(image: ImageRef, destination: File): Promise<void> {
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.PNG,
  });
  try {
    // Android ignores an encoder failure, such as a full disk.
    const lastBytes = readLastBytes(new File(uri), PNG_END_CHUNK_LENGTH);
    if (isTruncated(lastBytes, { format: 'PNG', width, height })) {
      throw new Error(`Encoder wrote a truncated ${width}x${height} PNG`);
    }
    moveFile(new File(uri), destination);
  } finally {
    deleteIfExists(new File(uri));
  }
}

async function saveRegion(
  image: ImageRef,
  { x, y, w, h }: Rect,
  destination: File,
): Promise<void> {
  const context = ImageManipulator.manipulate(image);
  context.crop({ originX: x, originY: y, width: w, height: h });
  const croppedImage = await renderImage(context);
  try {
    await saveImage(croppedImage, destination);
  } finally {
    croppedImage.release();
  }
}

export function createImageDecoder(draftFiles: FileStore): ImageDecoder {
  return {
    readBytes: async (uri) => new File(uri).bytes(),
    async decodeImage(uri) {
      // Loading applies the EXIF orientation on both platforms.
      const image = await renderImage(ImageManipulator.manipulate(uri));
      return {
        width: image.width,
        height: image.height,
        async savePng(path, region) {
          const destination = new File(draftFiles.getUri(path));
          if (region) await saveRegion(image, region, destination);
          else await saveImage(image, destination);
        },
        release: () => image.release(),
      };
    },
    async discardTemporaryCopy(uri) {
      // Every temporary copy is in the cache. Paths.join resolves '..' segments.
      if (Paths.join(uri).startsWith(Paths.cache.uri)) {
        deleteIfExists(new File(uri));
      }
    },
  };
}
