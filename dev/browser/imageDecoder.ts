import { getFullRect } from '@/lib/geometry/rect';
import type { ImageDecoder } from '@/lib/services/images';
import type { FileStore } from '@/lib/services/storage';

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function createBrowserImageDecoder(draftFiles: FileStore): ImageDecoder {
  return {
    readBytes: async (uri) =>
      new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    async decodeImage(uri) {
      // createImageBitmap applies EXIF orientation and converts to sRGB.
      const bitmap = await createImageBitmap(await fetchBlob(uri));
      return {
        width: bitmap.width,
        height: bitmap.height,
        async savePng(path, region = getFullRect(bitmap)) {
          const canvas = new OffscreenCanvas(region.w, region.h);
          canvas
            .getContext('2d', { willReadFrequently: true })!
            .drawImage(bitmap, -region.x, -region.y);
          const png = await (await canvas.convertToBlob()).arrayBuffer();
          await draftFiles.writeFile(path, new Uint8Array(png));
        },
        release: () => bitmap.close(),
      };
    },
    discardTemporaryCopy: async (uri) => URL.revokeObjectURL(uri),
  };
}
