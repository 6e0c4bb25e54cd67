import { getPixelDistance } from '@/lib/skia/pixels';
import {
  getColorDistance,
  getMedianColor,
  getPixelColor,
  type Rgb,
  type Samples,
} from './samples';

/** Channel difference that still counts as one colour, allowing JPEG noise. */
export const FLAT_TOLERANCE = 8;

const MAX_PHOTO_TWO_COLOR_SHARE = 0.8;
const PANEL_TOLERANCE = 2;
const MIN_PANEL_RUN_LENGTH = 128;
const MIN_PANEL_ROW_SHARE = 0.12;

/** False when two colours dominate, as text and its background do. */
export function hasPhotoColors(colors: Rgb[]): boolean {
  'worklet';
  const counts = new Uint32Array(4096);
  for (const color of colors) {
    counts[((color[0] >> 4) << 8) | (color[1] & 0xf0) | (color[2] >> 4)]++;
  }
  counts.sort();
  return (
    (counts[4095] + counts[4094]) / colors.length < MAX_PHOTO_TWO_COLOR_SHARE
  );
}

/**
 * The colour of a bubble or field inside the area, if it differs from
 * `surroundColor`. Only runs longer than any character are read.
 */
export function findPanelColor(
  { pixels, width, height }: Samples,
  surroundColor: Rgb,
): Rgb | null {
  'worklet';
  const minRunLength = Math.max(MIN_PANEL_RUN_LENGTH, width * 0.7);
  const runColors: Rgb[] = [];
  for (let y = 0; y < height; y++) {
    const center = y * width + (width >> 1);
    const color = getPixelColor(pixels, center);
    if (pixels[center * 4 + 3] === 0) continue;
    if (getColorDistance(color, surroundColor) <= FLAT_TOLERANCE) continue;
    const matchesCenter = (x: number): boolean =>
      getPixelDistance(pixels, center, y * width + x) <= FLAT_TOLERANCE;
    let left = width >> 1;
    let right = left;
    while (left > 0 && matchesCenter(left - 1)) left--;
    while (right < width && matchesCenter(right)) right++;
    if (right - left >= minRunLength) runColors.push(color);
  }
  // The smooth parts of a photo have long runs too, but not of one colour.
  const median = getMedianColor(runColors);
  const rowCount = runColors.filter(
    (color) => getColorDistance(color, median!) <= PANEL_TOLERANCE,
  ).length;
  return rowCount >= height * MIN_PANEL_ROW_SHARE ? median : null;
}
