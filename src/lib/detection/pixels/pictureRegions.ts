import { getArea, getCoveredRatio } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import { getElongation, removeNestedRects } from '../regions';
import { type Bitmap, getColorDistance } from './bitmap';
import { findComponents } from './components';

const CELL_SIZE = 4;
const SAMPLES_PER_SIDE = 24;
const TONE_TOLERANCE = 14;

/** Photos shade gradually, whereas interfaces are flat or sharp. */
function isShaded(gradient: number): boolean {
  'worklet';
  return gradient >= 2 && gradient <= 48;
}

/** Pixel indices on a grid over the ellipse inscribed in `rect`. */
function sampleEllipse(rect: Rect, width: number): number[] {
  'worklet';
  const stepX = Math.ceil(rect.w / SAMPLES_PER_SIDE);
  const stepY = Math.ceil(rect.h / SAMPLES_PER_SIDE);
  const samples: number[] = [];
  for (let y = 0; y < rect.h; y += stepY) {
    for (let x = 0; x < rect.w; x += stepX) {
      const radius = Math.hypot((x + 1) / rect.w - 0.5, (y + 1) / rect.h - 0.5);
      if (radius <= 0.46) samples.push((rect.y + y) * width + rect.x + x);
    }
  }
  return samples;
}

function removeDominantTone(
  pixels: Bitmap['pixels'],
  samples: number[],
): number[] {
  'worklet';
  const counts = new Uint16Array(4096);
  let dominantSample = 0;
  let dominantCount = 0;
  for (const sample of samples) {
    const bin =
      ((pixels[sample * 4] >> 4) << 8) |
      (pixels[sample * 4 + 1] & 0xf0) |
      (pixels[sample * 4 + 2] >> 4);
    if (++counts[bin] > dominantCount) {
      dominantCount = counts[bin];
      dominantSample = sample;
    }
  }
  return samples.filter(
    (sample) =>
      getColorDistance(pixels, sample, dominantSample) > TONE_TOLERANCE,
  );
}

/** Text and icons are mostly two tones, and have little shading. */
function isPhotoLike(
  { pixels, width }: Bitmap,
  gradients: Uint8Array,
  rect: Rect,
): boolean {
  'worklet';
  const samples = sampleEllipse(rect, width);
  const shaded = samples.filter((sample) => isShaded(gradients[sample]));
  if (shaded.length < 0.25 * samples.length) return false;
  const foreground = removeDominantTone(pixels, samples);
  return (
    foreground.length >= 0.4 * samples.length &&
    removeDominantTone(pixels, foreground).length >= 0.28 * samples.length
  );
}

function findShadedRegions(bitmap: Bitmap, gradients: Uint8Array): Rect[] {
  'worklet';
  const width = Math.floor(bitmap.width / CELL_SIZE);
  const height = Math.floor(bitmap.height / CELL_SIZE);
  const shadedCounts = new Uint8Array(width * height);
  for (let y = 0; y < height * CELL_SIZE; y++) {
    const rowStart = Math.floor(y / CELL_SIZE) * width;
    for (let x = 0; x < width * CELL_SIZE; x++) {
      const gradient = gradients[y * bitmap.width + x];
      if (gradient > 0 && isShaded(gradient)) {
        shadedCounts[rowStart + Math.floor(x / CELL_SIZE)]++;
      }
    }
  }
  const threshold = 0.6 * CELL_SIZE * CELL_SIZE;
  return findComponents(shadedCounts, { width, height }, threshold).map(
    ({ x, y, w, h }) => ({
      x: x * CELL_SIZE,
      y: y * CELL_SIZE,
      w: w * CELL_SIZE,
      h: h * CELL_SIZE,
    }),
  );
}

/**
 * Photo-like regions with sides of at least `minSide`. An outline gives an
 * avatar's exact bounds; shading finds photos whose outline is broken.
 */
export function findPictureRegions(
  bitmap: Bitmap,
  gradients: Uint8Array,
  outlines: Rect[],
  minSide: number,
): Rect[] {
  'worklet';
  const selectPictures = (rects: Rect[], maxElongation: number): Rect[] =>
    removeNestedRects(
      rects.filter(
        (rect) =>
          Math.min(rect.w, rect.h) >= minSide &&
          getElongation(rect) <= maxElongation &&
          isPhotoLike(bitmap, gradients, rect),
      ),
    );
  const outlined = selectPictures(outlines, 2);
  const shaded = selectPictures(findShadedRegions(bitmap, gradients), 6);
  const isOutlined = (rect: Rect): boolean =>
    outlined.some(
      (outline) =>
        getCoveredRatio(rect, outline) > 0.5 &&
        getArea(outline) < 25 * getArea(rect),
    );
  return [...outlined, ...shaded.filter((rect) => !isOutlined(rect))];
}
