import { type Bitmap } from '@/lib/detection/pixels/bitmap';
import { clampValue, type Size } from '@/lib/geometry/rect';
import { getPixelDistance } from '@/lib/skia/pixels';
import {
  createBackgroundEstimator,
  fillBackground,
  fillSolidShapes,
  NO_SEED,
} from './background';
import { eraseBoundaries, eraseRules, eraseSmallPhotos } from './clutter';

// Fainter marks, such as dividers and JPEG noise, are not raised to black.
const MIN_INK_CONTRAST = 64;

/** A length wider than a text stroke, from the likely pixel density. */
function getBlockSize({ width, height }: Size): number {
  const logicalWidth = height > width ? 400 : 1200;
  return Math.round(7 * clampValue(width / logicalWidth, 1.6, 3.5));
}

/** Each pixel's distance in colour from the background behind it. */
function measureContrast(
  bitmap: Bitmap,
  seeds: Int32Array,
  blockSize: number,
): Uint8Array {
  const { pixels, width, height } = bitmap;
  const estimateBackground = createBackgroundEstimator(
    bitmap,
    Math.round(blockSize / 3),
  );
  const contrasts = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const row = y * width;
    for (let start = 0; start < width; start++) {
      if (seeds[row + start] !== NO_SEED) continue;
      let end = start;
      while (end < width && seeds[row + end] === NO_SEED) end++;
      // A longer run is a photo or a small button, with its own background.
      const isGlyph = start > 0 && end - start <= 3 * blockSize;
      const flatBackground = { median: seeds[row + start - 1], spread: 0 };
      for (let x = start; x < end; x++) {
        const { median, spread } = isGlyph
          ? flatBackground
          : estimateBackground(x, y);
        contrasts[row + x] = Math.max(
          getPixelDistance(pixels, row + x, median) - 2 * spread,
          0,
        );
      }
      start = end;
    }
  }
  return contrasts;
}

/** Scales `contrasts` by their local peak, so that grey text is as dark as black. */
function normalizeContrast(
  contrasts: Uint8Array,
  { width, height }: Size,
  cellSize: number,
): Uint8Array {
  // A border of one cell spares the bounds checks.
  const columnCount = Math.ceil(width / cellSize) + 2;
  const peaks = new Uint8Array(
    columnCount * (Math.ceil(height / cellSize) + 2),
  );
  const getCell = (index: number): number =>
    (Math.floor(index / width / cellSize) + 1) * columnCount +
    Math.floor((index % width) / cellSize) +
    1;
  for (let index = 0; index < contrasts.length; index++) {
    if (contrasts[index] === 0) continue;
    const cell = getCell(index);
    peaks[cell] = Math.max(peaks[cell], contrasts[index]);
  }
  const dilatePeaks = (values: Uint8Array, step: number): Uint8Array =>
    values.map((value, cell) =>
      Math.max(value, values[cell - step] ?? 0, values[cell + step] ?? 0),
    );
  const localPeaks = dilatePeaks(dilatePeaks(peaks, 1), columnCount);
  const ink = new Uint8Array(contrasts.length);
  for (let index = 0; index < contrasts.length; index++) {
    if (contrasts[index] === 0) continue;
    const peak = Math.max(localPeaks[getCell(index)], MIN_INK_CONTRAST);
    ink[index] = (255 * contrasts[index]) / peak;
  }
  return ink;
}

/**
 * How much ink each pixel holds, from 0 to 255, whatever the colours of text
 * and background. Tesseract alone applies one threshold to the whole image.
 */
export function extractInk(bitmap: Bitmap): Uint8Array {
  const blockSize = getBlockSize(bitmap);
  const seeds = fillBackground(bitmap, blockSize);
  fillSolidShapes(bitmap, seeds, blockSize);
  const contrasts = measureContrast(bitmap, seeds, blockSize);
  eraseBoundaries(contrasts, bitmap, seeds, blockSize >> 1);
  eraseSmallPhotos(contrasts, bitmap, seeds, blockSize);
  eraseRules(contrasts, bitmap, 4 * blockSize);
  return normalizeContrast(contrasts, bitmap, blockSize >> 1);
}
