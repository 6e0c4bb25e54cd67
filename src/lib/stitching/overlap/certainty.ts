import { getOverlapPatches, getTolerance } from './comparison';
import type { Alignment } from './overlays';
import {
  findLowerBound,
  getPatchTop,
  measurePatchError,
  PATCH_HEIGHT,
} from './patches';
import type { ShotPair } from './shotPair';
import { findSupport } from './support';

// About one word.
const MIN_SUPPORT_COUNT = 24;
// About one digit.
const MIN_DISTINCT_COUNT = 2;
const DISTINCT_COUNT_PER_CONFLICT = 4;
// Noise that barely passes the tolerance must not count as distinct content.
const DISTINCT_ERROR_FACTOR = 1.3;
// Rows of a fractional height repeat only to within one pixel.
const RIVAL_OFFSETS = [0, -1, 1, -0.5, 0.5];
// Ratios of the short side. The letters of one line are about 0.04 tall.
const MIN_OVERLAP_HEIGHT = 0.055;
const MIN_SUPPORT_HEIGHT_WITH_CONFLICTS = 0.15;

/** The error above which `patch` surely shows different content. */
function getDistinctError(
  { upper }: ShotPair,
  alignment: Alignment,
  patch: number,
): number {
  'worklet';
  return (
    DISTINCT_ERROR_FACTOR * getTolerance(alignment, upper.contrasts[patch])
  );
}

/** Whether `requiredCount` patches of `support` fail to match at `rivalShift`. */
function refutesShift(
  pair: ShotPair,
  alignment: Alignment,
  support: number[],
  rivalShift: number,
  requiredCount: number,
): boolean {
  'worklet';
  const { upper, lower } = pair;
  const { start, end } = getOverlapPatches(pair, rivalShift);
  const first = findLowerBound(support, start);
  const limit = findLowerBound(support, end);
  const visibleCount = limit - first;
  // A shift that leaves most of the support out of view is no rival.
  if (visibleCount < support.length / 2) return true;
  // Nor is one that leaves out a word, unless it sees a whole repeating row.
  const visibleHeight =
    getPatchTop(upper, support[limit - 1]) - getPatchTop(upper, support[first]);
  if (
    support.length - visibleCount >= MIN_SUPPORT_COUNT &&
    visibleHeight < Math.abs(rivalShift - alignment.shift)
  ) {
    return true;
  }
  let distinctCount = 0;
  for (
    let index = first;
    index < limit && distinctCount < requiredCount;
    index++
  ) {
    const patch = support[index];
    const minError = getDistinctError(pair, alignment, patch);
    const isDistinct = RIVAL_OFFSETS.every(
      (offset) =>
        measurePatchError(upper, lower, patch, rivalShift + offset) > minError,
    );
    if (isDistinct) distinctCount++;
  }
  return distinctCount >= requiredCount;
}

/**
 * Matching content proves a shift only where it matches at no other shift, as
 * the number in a look-alike row does. Every conflict calls for more such proof.
 */
export function isCertain(
  pair: ShotPair,
  alignment: Alignment,
  rivalShifts: number[],
): boolean {
  'worklet';
  const { upper } = pair;
  const { rows, conflicts, errors, noise, baseTolerance } = alignment;
  if (rows.bottom - rows.top < upper.shortSide * MIN_OVERLAP_HEIGHT) {
    return false;
  }
  const support = findSupport(pair, alignment);
  let requiredCount =
    MIN_DISTINCT_COUNT +
    (noise > 0 ? 1 : 0) +
    conflicts.length * DISTINCT_COUNT_PER_CONFLICT;
  const hasClearConflict = conflicts.some(
    (patch) => errors[patch] > getDistinctError(pair, alignment, patch),
  );
  if (hasClearConflict) {
    const tops = new Set(support.map((patch) => getPatchTop(upper, patch)));
    const minHeight = upper.shortSide * MIN_SUPPORT_HEIGHT_WITH_CONFLICTS;
    if (tops.size * PATCH_HEIGHT < minHeight) return false;
    requiredCount += MIN_SUPPORT_COUNT;
  }
  // A raised tolerance can hide a changed digit, so one line is then too little.
  const minCount = Math.max(
    MIN_SUPPORT_COUNT,
    requiredCount,
    2 * baseTolerance,
  );
  if (support.length < minCount) return false;
  return rivalShifts.every((rivalShift) =>
    refutesShift(pair, alignment, support, rivalShift, requiredCount),
  );
}
