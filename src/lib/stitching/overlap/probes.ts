import { type Comparison, getOverlapPatches, getTolerance } from './comparison';
import { measurePatchError, MIN_CONTRAST } from './patches';
import type { ShotPair } from './shotPair';

const PROBE_COUNT = 40;
const MIN_PROBE_CONTRAST = 32;
// Lenient, since the noise is not known yet.
const MAX_ERROR_RATIO = 0.25;
const MIN_PLAUSIBLE_SHARE = 0.25;

/** The index of the first of the ascending `patches` that is at least `patch`. */
function findLowerBound(patches: number[], patch: number): number {
  'worklet';
  let low = 0;
  let high = patches.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (patches[middle] < patch) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Estimates from a sample the share of the visible `patches` that match. */
function probeShift(
  pair: ShotPair,
  patches: number[],
  shift: number,
  getMaxError: (contrast: number) => number,
): number {
  'worklet';
  const { upper, lower } = pair;
  const { start, end } = getOverlapPatches(pair, shift);
  const first = findLowerBound(patches, start);
  const visibleCount = Math.max(0, findLowerBound(patches, end) - first);
  const probeCount = Math.min(PROBE_COUNT, visibleCount);
  let matchCount = 0;
  for (let probe = 0; probe < probeCount; probe++) {
    const patch =
      patches[first + Math.floor((probe * visibleCount) / probeCount)];
    const error = measurePatchError(upper, lower, patch, shift);
    if (error <= getMaxError(upper.contrasts[patch])) matchCount++;
  }
  // The extra probe ranks a small sample below a large one.
  return matchCount / (probeCount + 1);
}

/** The `shifts` that are worth a full comparison. */
export function keepPlausibleShifts(
  pair: ShotPair,
  shifts: number[],
): number[] {
  'worklet';
  const { fixedMask } = pair;
  const { contrasts } = pair.upper;
  const movedPatches: number[] = [];
  for (let patch = 0; patch < contrasts.length; patch++) {
    if (contrasts[patch] >= MIN_PROBE_CONTRAST && !fixedMask[patch])
      movedPatches.push(patch);
  }
  const getMaxError = (contrast: number): number => contrast * MAX_ERROR_RATIO;
  return shifts.filter(
    (shift) =>
      shift > 0 &&
      probeShift(pair, movedPatches, shift, getMaxError) >= MIN_PLAUSIBLE_SHARE,
  );
}

/**
 * The one of `shifts` that best matches what failed in `comparison`. Look-alike
 * rows get votes at every multiple of their pitch, and only their numbers fail.
 */
export function findNextShift(
  pair: ShotPair,
  comparison: Comparison,
  shifts: number[],
): number | undefined {
  'worklet';
  const { contrasts } = pair.upper;
  const failedPatches = comparison.mismatches.filter(
    (patch) => contrasts[patch] >= MIN_CONTRAST && !pair.fixedMask[patch],
  );
  const getMaxError = (contrast: number): number =>
    getTolerance(comparison, contrast);
  const shares = shifts.map((shift) =>
    probeShift(pair, failedPatches, shift, getMaxError),
  );
  return shifts[shares.indexOf(Math.max(...shares))];
}
