import type { Size } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';

/** The RGBA bytes of `region` of `image`, resampled to `size` on white. */
export function resampleRegion(
  image: CanvasImageSource,
  { x, y, w, h }: Rect,
  { width, height }: Size,
): Uint8ClampedArray {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, x, y, w, h, 0, 0, width, height);
  return context.getImageData(0, 0, width, height).data;
}
