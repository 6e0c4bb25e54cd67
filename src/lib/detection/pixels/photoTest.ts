import { clampValue, inflateRect } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import { getPixelDistance } from '@/lib/skia/pixels';
import { type Bitmap } from './bitmap';

const SAMPLES_PER_SIDE = 24;
const TONE_TOLERANCE = 14;
// Above the ringing that JPEG leaves around text.
const SURROUND_TOLERANCE = 36;

/** Photos shade gradually, whereas interfaces are flat or sharp. */
export function isShaded(gradient: number): boolean {
  'worklet';
  return gradient >= 2 && gradient <= 48;
}

/** Pixel indices on a grid over the ellipse inscribed in `rect`. */
export function sampleEllipse(rect: Rect, width: number): number[] {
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

/** Pixel indices along the edges of `rect`, clamped to the bitmap. */
function sampleBorder(
  { x, y, w, h }: Rect,
  { width, height }: Bitmap,
): number[] {
  'worklet';
  const samples: number[] = [];
  const addSample = (column: number, row: number): void => {
    samples.push(
      clampValue(Math.round(row), 0, height - 1) * width +
        clampValue(Math.round(column), 0, width - 1),
    );
  };
  for (let ratio = 0; ratio < 1; ratio += 1 / 8) {
    addSample(x + ratio * w, y);
    addSample(x + ratio * w, y + h);
    addSample(x, y + ratio * h);
    addSample(x + w, y + ratio * h);
  }
  return samples;
}

/** One of `samples` that has their commonest colour. */
export function findDominantSample(
  pixels: Bitmap['pixels'],
  samples: number[],
): number {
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
  return dominantSample;
}

function removeDominantTone(
  pixels: Bitmap['pixels'],
  samples: number[],
): number[] {
  'worklet';
  const dominant = findDominantSample(pixels, samples);
  return samples.filter(
    (sample) => getPixelDistance(pixels, sample, dominant) > TONE_TOLERANCE,
  );
}

/** The samples deep inside a shape. Text and line icons are too thin for any. */
function selectInterior(
  bitmap: Bitmap,
  rect: Rect,
  samples: number[],
): number[] {
  'worklet';
  const { pixels, width } = bitmap;
  const border = sampleBorder(inflateRect(rect, 2, 2), bitmap);
  const surround = findDominantSample(pixels, border);
  const depth = clampValue(Math.round(Math.min(rect.w, rect.h) / 8), 2, 5);
  const offsets = [0, 1, -1, depth, -depth, depth * width, -depth * width];
  return samples.filter((sample) =>
    offsets.every(
      (offset) =>
        getPixelDistance(pixels, sample + offset, surround) >
        SURROUND_TOLERANCE,
    ),
  );
}

function getYellowRatio({ pixels, width }: Bitmap, rect: Rect): number {
  'worklet';
  const samples = sampleEllipse(rect, width);
  const yellowSamples = samples.filter((sample) => {
    const green = pixels[sample * 4 + 1];
    return (
      pixels[sample * 4] > 220 &&
      green > 140 &&
      green - pixels[sample * 4 + 2] > 90
    );
  });
  return yellowSamples.length / samples.length;
}

/** Face engines take smileys for faces. */
function isSmiley(bitmap: Bitmap, rect: Rect): boolean {
  'worklet';
  const middle = inflateRect(rect, -(rect.w >> 2), -(rect.h >> 2));
  return (
    getYellowRatio(bitmap, rect) > 0.35 && getYellowRatio(bitmap, middle) > 0.2
  );
}

/** An icon or initials on one vivid colour, which JPEG noise shades like a photo. */
function isBadge(pixels: Bitmap['pixels'], samples: number[]): boolean {
  'worklet';
  const dominant = findDominantSample(pixels, samples);
  const channels = [0, 1, 2].map((channel) => pixels[dominant * 4 + channel]);
  if (Math.max(...channels) - Math.min(...channels) < 90) return false;
  const fill = samples.filter(
    (sample) =>
      getPixelDistance(pixels, sample, dominant) <= SURROUND_TOLERANCE,
  );
  return fill.length >= 0.6 * samples.length;
}

export function isPhotoLike(
  bitmap: Bitmap,
  gradients: Uint8Array,
  rect: Rect,
): boolean {
  'worklet';
  const { pixels, width } = bitmap;
  const samples = sampleEllipse(rect, width);
  const shaded = samples.filter((sample) => isShaded(gradients[sample]));
  if (shaded.length < 0.25 * samples.length) return false;
  const foreground = removeDominantTone(pixels, samples);
  return (
    foreground.length >= 0.4 * samples.length &&
    removeDominantTone(pixels, foreground).length >= 0.25 * samples.length &&
    selectInterior(bitmap, rect, samples).length >= 0.15 * samples.length &&
    !isBadge(pixels, samples) &&
    !isSmiley(bitmap, rect)
  );
}
