import { getFullRect } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import type { ImageDecoder } from '@/lib/services/images';
import type { FileStore } from '@/lib/services/storage';
import { WHITE } from '@/theme/swatches';

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Without an alpha channel, which CanvasKit takes 80 times as long to draw. */
function encodeRegion(
  bitmap: ImageBitmap,
  { x, y, w, h }: Rect,
): Promise<Blob> {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: w,
    height: h,
  });
  const context = canvas.getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  })!;
  context.fillStyle = WHITE;
  context.fillRect(0, 0, w, h);
  context.drawImage(bitmap, -x, -y);
  return new Promise((resolve, reject) =>
    canvas.toBlob((blob) =>
      blob ? resolve(blob) : reject(new Error(`Cannot encode ${w}x${h} PNG`)),
    ),
  );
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
          const png = await (await encodeRegion(bitmap, region)).arrayBuffer();
          await draftFiles.writeFile(path, new Uint8Array(png));
        },
        release: () => bitmap.close(),
      };
    },
    discardTemporaryCopy: async (uri) => URL.revokeObjectURL(uri),
  };
}
