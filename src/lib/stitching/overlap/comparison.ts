import {
  measurePatchError,
  MIN_CONTRAST,
  PATCH_HEIGHT,
  ROUNDING_TOLERANCE,
} from './patches';
import type { ShotPair } from './shotPair';

/** The overlap at one shift. The lists hold patches of the upper shot. */
export interface Comparison {
  shift: number;
  /** The typical error of a matching patch, as a ratio of its contrast. */
  noise: number;
  /** Textured patches that match at `shift`, in ascending order. */
  matches: number[];
  mismatches: number[];
}

// Text has this contrast in a strip, and most wallpaper does not.
const TEXT_CONTRAST = 48;
// Below the median, since wallpaper and overlays add large errors.
const NOISE_QUANTILE = 0.35;
const MAX_NOISE = 0.1;
const NOISE_MULTIPLIER = 5;
// JPEG ringing from nearby text also reaches patches of low contrast.
const RINGING_CONTRAST = 80;

export function getTolerance(noise: number, contrast: number): number {
  'worklet';
  const amplitude = contrast > RINGING_CONTRAST ? contrast : RINGING_CONTRAST;
  return ROUNDING_TOLERANCE + NOISE_MULTIPLIER * noise * amplitude;
}

/** The range of the upper shot's patches that both shots show at `shift`. */
export function getOverlapPatches(
  { upper, headerHeight, upperFooterTop, lowerFooterTop }: ShotPair,
  shift: number,
): { start: number; end: number } {
  'worklet';
  const top = headerHeight + Math.max(shift, 0);
  const bottom = Math.min(upperFooterTop, lowerFooterTop + shift);
  // The bars are known to the nearest patch, so one row is left out at each end.
  return {
    start: (Math.ceil(top / PATCH_HEIGHT) + 1) * upper.columnCount,
    end: (Math.floor(bottom / PATCH_HEIGHT) - 1) * upper.columnCount,
  };
}

/** What to subtract from an upper patch to get the nearest lower patch. */
export function getPatchOffset({ upper }: ShotPair, shift: number): number {
  'worklet';
  return Math.round(shift / PATCH_HEIGHT) * upper.columnCount;
}

export function compareAtShift(pair: ShotPair, shift: number): Comparison {
  'worklet';
  const { upper, lower, columns, changes } = pair;
  const { columnCount, contrasts } = upper;
  const { start, end } = getOverlapPatches(pair, shift);
  const patchOffset = getPatchOffset(pair, shift);
  const patches: number[] = [];
  const errors = new Uint16Array(contrasts.length);
  const errorRatios: number[] = [];
  for (let rowStart = start; rowStart < end; rowStart += columnCount) {
    for (let index = 0; index < columns.length; index++) {
      const patch = rowStart + columns[index];
      const contrast = contrasts[patch];
      if (
        contrast < MIN_CONTRAST &&
        lower.contrasts[patch - patchOffset] < MIN_CONTRAST
      ) {
        continue;
      }
      patches.push(patch);
      errors[patch] = measurePatchError(upper, lower, patch, shift);
      if (contrast >= TEXT_CONTRAST && changes[patch]) {
        errorRatios.push(errors[patch] / contrast);
      }
    }
  }

  const quantileIndex = Math.floor(errorRatios.length * NOISE_QUANTILE);
  const quantile = new Float32Array(errorRatios).sort()[quantileIndex] ?? 0;
  // A larger error is different content, and earns no tolerance.
  const noise = quantile <= MAX_NOISE ? quantile : 0;
  const matches: number[] = [];
  const mismatches: number[] = [];
  for (const patch of patches) {
    if (errors[patch] > getTolerance(noise, contrasts[patch])) {
      mismatches.push(patch);
    } else if (contrasts[patch] >= MIN_CONTRAST) {
      matches.push(patch);
    }
  }
  return { shift, noise, matches, mismatches };
}
