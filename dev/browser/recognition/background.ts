import { type Bitmap, getColorDistance } from '@/lib/detection/pixels/bitmap';
import { clampValue } from '@/lib/geometry/rect';

const FLAT_TOLERANCE = 6;
const FILL_TOLERANCE = 12;
const MEDIAN_RADIUS = 5;

export const NO_SEED = -1;

function isFlatAround(
  { pixels, width }: Bitmap,
  center: number,
  radius: number,
): boolean {
  for (let y = -radius; y <= radius; y++) {
    for (let x = -radius; x <= radius; x++) {
      const distance = getColorDistance(pixels, center, center + y * width + x);
      if (distance > FLAT_TOLERANCE) return false;
    }
  }
  return true;
}

/**
 * Flood-fills from each flat block of `blockSize`, which is wider than a text
 * stroke. Gives each filled pixel its seed's index, and the others `NO_SEED`.
 */
export function fillBackground(bitmap: Bitmap, blockSize: number): Int32Array {
  const { pixels, width, height } = bitmap;
  const seeds = new Int32Array(width * height).fill(NO_SEED);
  const queue = new Int32Array(width * height);
  let queueLength = 0;
  const fillPixel = (index: number, seed: number): void => {
    if (seeds[index] !== NO_SEED) return;
    if (getColorDistance(pixels, index, seed) > FILL_TOLERANCE) return;
    seeds[index] = seed;
    queue[queueLength++] = index;
  };
  const radius = blockSize >> 1;
  for (let y = radius; y < height - radius; y += radius) {
    for (let x = radius; x < width - radius; x += radius) {
      const index = y * width + x;
      if (isFlatAround(bitmap, index, radius)) fillPixel(index, index);
    }
  }
  for (let head = 0; head < queueLength; head++) {
    const index = queue[head];
    const x = index % width;
    if (x > 0) fillPixel(index - 1, seeds[index]);
    if (x < width - 1) fillPixel(index + 1, seeds[index]);
    if (index >= width) fillPixel(index - width, seeds[index]);
    if (index + width < seeds.length) fillPixel(index + width, seeds[index]);
  }
  return seeds;
}

/** Returns a look-up of the pixel of median brightness around (x, y). */
export function createMedianLookup(
  { pixels, width, height }: Bitmap,
  step: number,
): (x: number, y: number) => number {
  const columnCount = Math.ceil(width / step);
  const medians = new Int32Array(columnCount * Math.ceil(height / step)).fill(
    -1,
  );
  const getBrightness = (index: number): number =>
    pixels[index * 4] + pixels[index * 4 + 1] + pixels[index * 4 + 2];
  const findMedian = (x: number, y: number): number => {
    const samples: number[] = [];
    for (let row = -MEDIAN_RADIUS; row <= MEDIAN_RADIUS; row++) {
      const rowStart = clampValue(y + row * step, 0, height - 1) * width;
      for (let column = -MEDIAN_RADIUS; column <= MEDIAN_RADIUS; column += 2) {
        samples.push(rowStart + clampValue(x + column * step, 0, width - 1));
      }
    }
    samples.sort((a, b) => getBrightness(a) - getBrightness(b));
    return samples[samples.length >> 1];
  };
  return (x, y) => {
    const cell = Math.floor(y / step) * columnCount + Math.floor(x / step);
    if (medians[cell] < 0) medians[cell] = findMedian(x, y);
    return medians[cell];
  };
}
