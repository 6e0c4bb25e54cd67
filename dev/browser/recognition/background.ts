import { type Bitmap } from '@/lib/detection/pixels/bitmap';
import { findComponents } from '@/lib/detection/pixels/components';
import {
  findDominantSample,
  sampleEllipse,
} from '@/lib/detection/pixels/photoTest';
import { clampValue } from '@/lib/geometry/rect';
import { getPixelDistance } from '@/lib/skia/pixels';

const FLAT_TOLERANCE = 6;
const FILL_TOLERANCE = 12;
const SHAPE_TOLERANCE = 36;
const MEDIAN_RADIUS = 5;

export const NO_SEED = -1;

function isFlatAround(
  { pixels, width }: Bitmap,
  center: number,
  radiusX: number,
  radiusY: number,
): boolean {
  for (let y = -radiusY; y <= radiusY; y++) {
    for (let x = -radiusX; x <= radiusX; x++) {
      const distance = getPixelDistance(pixels, center, center + y * width + x);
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
    if (getPixelDistance(pixels, index, seed) > FILL_TOLERANCE) return;
    seeds[index] = seed;
    queue[queueLength++] = index;
  };
  const fillFromFlatBlocks = (radiusX: number, radiusY: number): void => {
    queueLength = 0;
    for (let y = radiusY; y < height - radiusY; y += radiusY) {
      for (let x = radiusX; x < width - radiusX; x += blockSize >> 1) {
        const index = y * width + x;
        if (
          seeds[index] === NO_SEED &&
          isFlatAround(bitmap, index, radiusX, radiusY)
        ) {
          fillPixel(index, index);
        }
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
  };
  fillFromFlatBlocks(blockSize >> 1, blockSize >> 1);
  // A chip or a selected row has room only for a strip above its text.
  fillFromFlatBlocks(Math.round(2.5 * blockSize), Math.round(blockSize / 6));
  return seeds;
}

export function maskForeground(seeds: Int32Array): Uint8Array {
  const mask = new Uint8Array(seeds.length);
  for (let index = 0; index < mask.length; index++) {
    if (seeds[index] === NO_SEED) mask[index] = 1;
  }
  return mask;
}

/** Adds to `seeds` the buttons and badges that are too small or noisy for a flat block. */
export function fillSolidShapes(
  bitmap: Bitmap,
  seeds: Int32Array,
  blockSize: number,
): void {
  const { pixels, width } = bitmap;
  for (const shape of findComponents(maskForeground(seeds), bitmap, 1)) {
    const { x, y, w, h } = shape;
    if (Math.min(w, h) < 1.5 * blockSize || h > 6 * blockSize) continue;
    const samples = sampleEllipse(shape, width);
    const seed = findDominantSample(pixels, samples);
    const isFill = (index: number): boolean =>
      seeds[index] === NO_SEED &&
      getPixelDistance(pixels, index, seed) <= SHAPE_TOLERANCE;
    const isSolid = samples.every((index) => seeds[index] === NO_SEED);
    // A large "B" is solid too, but is no wider than it is tall.
    const minFillRatio = w > 1.5 * h ? 0.5 : 0.75;
    if (
      !isSolid ||
      samples.filter(isFill).length < minFillRatio * samples.length
    )
      continue;
    for (let row = y; row < y + h; row++) {
      for (let index = row * width + x; index < row * width + x + w; index++) {
        if (isFill(index)) seeds[index] = seed;
      }
    }
  }
}

export interface LocalBackground {
  /** The index of the pixel of median brightness. */
  median: number;
  /** How far the background's own texture strays from that pixel's colour. */
  spread: number;
}

/** Returns an estimator of the background around (x, y), for where none is flat. */
export function createBackgroundEstimator(
  { pixels, width, height }: Bitmap,
  step: number,
): (x: number, y: number) => LocalBackground {
  const columnCount = Math.ceil(width / step);
  const estimates = new Array<LocalBackground | undefined>(
    columnCount * Math.ceil(height / step),
  );
  const getBrightness = (index: number): number =>
    pixels[index * 4] + pixels[index * 4 + 1] + pixels[index * 4 + 2];
  const estimateBackground = (x: number, y: number): LocalBackground => {
    const samples: number[] = [];
    for (let row = -MEDIAN_RADIUS; row <= MEDIAN_RADIUS; row += 2) {
      const rowStart = clampValue(y + row * step, 0, height - 1) * width;
      for (let column = -MEDIAN_RADIUS; column <= MEDIAN_RADIUS; column += 2) {
        samples.push(rowStart + clampValue(x + column * step, 0, width - 1));
      }
    }
    samples.sort((a, b) => getBrightness(a) - getBrightness(b));
    const [lower, median, upper] = [1, 2, 3].map(
      (quartile) => samples[(quartile * samples.length) >> 2],
    );
    // Text widens one side of the distribution, and texture both.
    const spread = Math.min(
      getPixelDistance(pixels, median, lower),
      getPixelDistance(pixels, median, upper),
    );
    return { median, spread };
  };
  return (x, y) => {
    const cell = Math.floor(y / step) * columnCount + Math.floor(x / step);
    return (estimates[cell] ??= estimateBackground(x, y));
  };
}
