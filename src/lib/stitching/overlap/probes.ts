import { getQuantile } from '@/lib/statistics';
import { clampValue } from '@/lib/geometry/rect';
import type { Alignment } from './overlays';
import { getOverlapPatches, getTolerance } from './comparison';
import {
  findLowerBound,
  getPatchTop,
  measurePatchError,
  MIN_CONTRAST,
  PATCH_HEIGHT,
} from './patches';
import type { ShotPair } from './shotPair';

const PROBE_COUNT = 40;
const MIN_PROBE_CONTRAST = 32;
// Lenient, since the noise is not known yet.
const MAX_ERROR_RATIO = 0.35;
const MIN_PLAUSIBLE_SHARE = 0.25;
// Noise alone gives smaller fractions of a row.
const MIN_FRACTION = 0.06;

/** An even sample of the ascending `patches` that are in view at `shift`. */
function pickProbes(
  pair: ShotPair,
  patches: number[],
  shift: number,
): number[] {
  'worklet';
  const { start, end } = getOverlapPatches(pair, shift);
  const first = findLowerBound(patches, start);
  const visibleCount = findLowerBound(patches, end) - first;
  const probeCount = Math.min(PROBE_COUNT, visibleCount);
  const probes: number[] = [];
  for (let index = 0; index < probeCount; index++) {
    probes.push(
      patches[first + Math.floor((index * visibleCount) / probeCount)],
    );
  }
  return probes;
}

/** Estimates the share of the visible `patches` that match at `shift`. */
function probeShift(
  pair: ShotPair,
  patches: number[],
  shift: number,
  getMaxError: (contrast: number) => number,
): number {
  'worklet';
  const { upper, lower } = pair;
  const probes = pickProbes(pair, patches, shift);
  const matches = probes.filter(
    (patch) =>
      measurePatchError(upper, lower, patch, shift) <=
      getMaxError(upper.contrasts[patch]),
  );
  // The extra probe ranks a small sample below a large one.
  return matches.length / (probes.length + 1);
}

/** The least-squares correction to `shift`, from the slopes within `patch`. */
function estimateShiftError(
  { upper, lower }: ShotPair,
  patch: number,
  shift: number,
): number {
  'worklet';
  const { columnCount, luma } = upper;
  const start = getPatchTop(upper, patch) * columnCount + (patch % columnCount);
  let product = 0;
  let energy = 1;
  for (let row = 0; row < PATCH_HEIGHT; row++) {
    const index = start + row * columnCount;
    const slope = (luma[index + columnCount] - luma[index - columnCount]) / 2;
    product += slope * (lower.luma[index - shift * columnCount] - luma[index]);
    energy += slope * slope;
  }
  return product / energy;
}

/** Shots that were scaled down, as messengers do, shift by a fraction of a row. */
function refineShift(pair: ShotPair, patches: number[], shift: number): number {
  'worklet';
  const errors = pickProbes(pair, patches, shift).map((patch) =>
    estimateShiftError(pair, patch, shift),
  );
  const fraction = clampValue(getQuantile(errors, 0.5), -1, 1);
  return Math.abs(fraction) < MIN_FRACTION ? shift : shift + fraction;
}

/** The `shifts` that are worth a full comparison, refined to part of a row. */
export function keepPlausibleShifts(
  pair: ShotPair,
  shifts: number[],
): number[] {
  'worklet';
  const { fixedMask } = pair;
  const { contrasts } = pair.upper;
  const movedPatches: number[] = [];
  for (let patch = 0; patch < contrasts.length; patch++) {
    if (contrasts[patch] >= MIN_PROBE_CONTRAST && !fixedMask[patch]) {
      movedPatches.push(patch);
    }
  }
  const getMaxError = (contrast: number): number => contrast * MAX_ERROR_RATIO;
  const isPlausible = (shift: number): boolean =>
    shift > 0 &&
    probeShift(pair, movedPatches, shift, getMaxError) >= MIN_PLAUSIBLE_SHARE;
  return shifts
    .filter(isPlausible)
    .map((shift) => refineShift(pair, movedPatches, shift));
}

/**
 * The one of `shifts` that best matches what failed in `alignment`. Look-alike
 * rows get votes at every multiple of their pitch, and only their numbers fail.
 */
export function findNextShift(
  pair: ShotPair,
  alignment: Alignment,
  shifts: number[],
): number | undefined {
  'worklet';
  const { contrasts } = pair.upper;
  const failedPatches = alignment.conflicts
    .filter(
      (patch) => contrasts[patch] >= MIN_CONTRAST && !pair.fixedMask[patch],
    )
    .sort((a, b) => a - b);
  const getMaxError = (contrast: number): number =>
    getTolerance(alignment, contrast);
  const shares = shifts.map((shift) =>
    probeShift(pair, failedPatches, shift, getMaxError),
  );
  return shifts[shares.indexOf(Math.max(...shares))];
}
