import type { Size } from '@/lib/geometry/rect';
import { getPixelDistance } from '@/lib/skia/pixels';

export interface Bitmap extends Size {
  /** Opaque RGBA. */
  pixels: Uint8Array | Uint8ClampedArray;
}

/** For each pixel, its distance in colour from its left or upper neighbour. */
export function computeGradients({
  width,
  height,
  pixels,
}: Bitmap): Uint8Array {
  'worklet';
  const gradients = new Uint8Array(width * height);
  const colors = new Uint32Array(
    pixels.buffer,
    pixels.byteOffset,
    width * height,
  );
  for (let y = 1; y < height; y++) {
    for (let index = y * width + 1; index < (y + 1) * width; index++) {
      // Most of a screen is flat, and an interpreter pays dearly for each call.
      const color = colors[index];
      if (color === colors[index - 1] && color === colors[index - width])
        continue;
      const horizontal = getPixelDistance(pixels, index, index - 1);
      const vertical = getPixelDistance(pixels, index, index - width);
      gradients[index] = horizontal > vertical ? horizontal : vertical;
    }
  }
  return gradients;
}
