import {
  type Comparison,
  getOverlapPatches,
  getPatchOffset,
  getTolerance,
} from './comparison';
import type { MismatchCauses } from './overlays';
import {
  getPatchTop,
  isTextLike,
  measurePatchError,
  MIN_CONTRAST,
  PATCH_HEIGHT,
} from './patches';
import type { ShotPair } from './shotPair';

/** A comparison whose mismatches are sorted by cause. */
export type Alignment = Comparison & MismatchCauses;

// About one word.
const MIN_SUPPORT_COUNT = 24;
// About one digit.
const MIN_DISTINCT_COUNT = 3;
const DISTINCT_COUNT_PER_CONFLICT = 4;
// Noise that barely passes the tolerance must not count as distinct content.
const DISTINCT_ERROR_FACTOR = 1.3;
// About six lines of text, as a ratio of the short side.
const MIN_SUPPORT_HEIGHT_WITH_CONFLICTS = 0.15;
const OVERLAY_MARGIN_COLUMN_COUNT = 3;
const COLOR_TOLERANCE = 12;
const MAX_RECOLORED_SHARE = 0.05;

/** Whether flat areas differ in colour, which equal luma does not rule out. */
function isRecolored(pair: ShotPair, shift: number): boolean {
  'worklet';
  const { upper, lower } = pair;
  const { start, end } = getOverlapPatches(pair, shift);
  const offset = 4 * getPatchOffset(pair, shift);
  const step = 5;
  let recoloredCount = 0;
  for (let patch = start; patch < end; patch += step) {
    if (upper.contrasts[patch] >= MIN_CONTRAST || pair.fixedMask[patch])
      continue;
    const red = 4 * patch;
    const blue = red + 2;
    if (
      Math.abs(upper.colors[red] - lower.colors[red - offset]) >
        COLOR_TOLERANCE ||
      Math.abs(upper.colors[blue] - lower.colors[blue - offset]) >
        COLOR_TOLERANCE
    ) {
      recoloredCount += step;
    }
  }
  return recoloredCount > (end - start) * MAX_RECOLORED_SHARE;
}

/**
 * The matches that count as proof. Outlines and simple pictures recur, so after
 * any mismatch only text counts, and only away from a supposed overlay.
 */
function findSupport(pair: ShotPair, alignment: Alignment): number[] {
  'worklet';
  const { upper } = pair;
  const { isExact, matches, shift, upperOverlay, lowerOverlay } = alignment;
  if (isExact && !isRecolored(pair, shift)) return matches;
  const overlayMask = new Uint8Array(upper.contrasts.length);
  for (const patch of upperOverlay.concat(lowerOverlay)) {
    overlayMask.fill(
      1,
      patch - OVERLAY_MARGIN_COLUMN_COUNT,
      patch + OVERLAY_MARGIN_COLUMN_COUNT + 1,
    );
  }
  return matches.filter(
    (patch) => !overlayMask[patch] && isTextLike(upper, patch),
  );
}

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
  const middlePatch = support[Math.floor(support.length / 2)];
  // A shift that leaves most of the support out of view is no rival.
  if (middlePatch < start || middlePatch >= end) return true;
  let distinctCount = 0;
  for (const patch of support) {
    if (patch < start || patch >= end) continue;
    const minError = getDistinctError(pair, alignment, patch);
    if (measurePatchError(upper, lower, patch, rivalShift) > minError)
      distinctCount++;
    if (distinctCount >= requiredCount) return true;
  }
  return false;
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
  const conflictCount = alignment.conflicts.length;
  const support = findSupport(pair, alignment);
  const requiredCount =
    conflictCount === 0
      ? MIN_DISTINCT_COUNT
      : MIN_SUPPORT_COUNT + conflictCount * DISTINCT_COUNT_PER_CONFLICT;
  // A raised tolerance can hide a changed digit, so one line is then too little.
  const minSupportCount = Math.max(
    MIN_SUPPORT_COUNT,
    requiredCount,
    2 * alignment.baseTolerance,
  );
  if (support.length < minSupportCount) return false;
  const isStrongConflict = (patch: number): boolean =>
    alignment.errors[patch] > getDistinctError(pair, alignment, patch);
  if (alignment.conflicts.some(isStrongConflict)) {
    const rows = new Set(support.map((patch) => getPatchTop(upper, patch)));
    const minHeight = upper.shortSide * MIN_SUPPORT_HEIGHT_WITH_CONFLICTS;
    if (rows.size * PATCH_HEIGHT < minHeight) return false;
  }
  return rivalShifts.every((rivalShift) =>
    refutesShift(pair, alignment, support, rivalShift, requiredCount),
  );
}
