import type { Size } from '@/lib/geometry/rect';

export interface Bitmap extends Size {
  /** Opaque RGBA. */
  pixels: Uint8Array | Uint8ClampedArray;
}

/** The largest channel difference between the pixels at two pixel indices. */
export function getColorDistance(
  pixels: Bitmap['pixels'],
  indexA: number,
  indexB: number,
): number {
  'worklet';
  const a = indexA * 4;
  const b = indexB * 4;
  return Math.max(
    Math.abs(pixels[a] - pixels[b]),
    Math.abs(pixels[a + 1] - pixels[b + 1]),
    Math.abs(pixels[a + 2] - pixels[b + 2]),
  );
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
      const horizontal = getColorDistance(pixels, index, index - 1);
      const vertical = getColorDistance(pixels, index, index - width);
      gradients[index] = horizontal > vertical ? horizontal : vertical;
    }
  }
  return gradients;
}
