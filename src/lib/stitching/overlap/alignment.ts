import {
  compareAtShift,
  type Comparison,
  getOverlapPatches,
  getTolerance,
} from './comparison';
import { explainMismatches, type MismatchCauses } from './overlays';
import { getPatchTop, measurePatchError, PATCH_HEIGHT } from './patches';
import type { ShotPair } from './shotPair';
import { voteForShifts } from './voting';
import { excludeWallpaper } from './wallpaper';

/** A verified shift. */
export type Alignment = Comparison & MismatchCauses;

const MAX_CANDIDATE_COUNT = 48;
const MAX_COMPARISON_COUNT = 3;
const PROBE_COUNT = 120;
const MIN_SUPPORT_COUNT = 24;
const MIN_DISTINCT_COUNT = 3;
const DISTINCT_COUNT_PER_CONFLICT = 3;
const MIN_SUPPORT_HEIGHT_RATIO = 0.15;

function findSupport(
  pair: ShotPair,
  { matches, conflicts }: Alignment,
): number[] {
  'worklet';
  const { columnCount, patchRowCount } = pair.upper;
  const isNearConflict = new Uint8Array(patchRowCount);
  for (const patch of conflicts) {
    const patchRow = Math.floor(patch / columnCount);
    isNearConflict.fill(1, Math.max(0, patchRow - 2), patchRow + 3);
  }
  return matches.filter(
    (patch) => !isNearConflict[Math.floor(patch / columnCount)],
  );
}

function isMatch(
  pair: ShotPair,
  patch: number,
  shift: number,
  noise: number,
): boolean {
  'worklet';
  const { upper, lower } = pair;
  return (
    measurePatchError(upper, lower, patch, shift) <=
    getTolerance(noise, upper.contrasts[patch])
  );
}

function isCertain(
  pair: ShotPair,
  alignment: Alignment,
  shifts: number[],
): boolean {
  'worklet';
  const { upper } = pair;
  const { conflicts, noise } = alignment;
  const support = findSupport(pair, alignment);
  const requiredCount =
    MIN_DISTINCT_COUNT + conflicts.length * DISTINCT_COUNT_PER_CONFLICT;
  if (support.length < Math.max(MIN_SUPPORT_COUNT, requiredCount)) return false;
  if (conflicts.length > 0) {
    const height =
      new Set(support.map((patch) => getPatchTop(upper, patch))).size *
      PATCH_HEIGHT;
    if (height < upper.shortSide * MIN_SUPPORT_HEIGHT_RATIO) return false;
  }
  return shifts.every((shift) => {
    if (shift === alignment.shift) return true;
    const { start, end } = getOverlapPatches(pair, shift);
    let distinctCount = 0;
    for (const patch of support) {
      if (patch < start || patch >= end || !isMatch(pair, patch, shift, noise))
        distinctCount++;
      if (distinctCount >= requiredCount) return true;
    }
    return false;
  });
}

function findNextShift(
  pair: ShotPair,
  { mismatches, noise }: Comparison,
  shifts: number[],
): number | undefined {
  'worklet';
  const step = Math.ceil(mismatches.length / PROBE_COUNT);
  const probes = mismatches.filter((_, index) => index % step === 0);
  const scores = shifts.map((shift) => {
    const { start, end } = getOverlapPatches(pair, shift);
    const visible = probes.filter((patch) => patch >= start && patch < end);
    return (
      visible.filter((patch) => isMatch(pair, patch, shift, noise)).length /
      (visible.length + 1)
    );
  });
  return shifts[scores.indexOf(Math.max(...scores))];
}

export function findAlignment(pair: ShotPair): Alignment | null {
  'worklet';
  const { upper, lower } = pair;
  const shifts = voteForShifts(
    upper.features,
    lower.features,
    Math.max(upper.rowCount, lower.rowCount),
  )
    .map(({ shift }) => shift)
    .filter((shift) => shift >= 0)
    .slice(0, MAX_CANDIDATE_COUNT);
  let untried = shifts.filter((shift) => shift > 0);
  let shift: number | undefined = untried[0];
  for (
    let count = 0;
    count < MAX_COMPARISON_COUNT && shift !== undefined;
    count++
  ) {
    const comparison = excludeWallpaper(pair, compareAtShift(pair, shift));
    if (comparison.mismatches.length < 2 * comparison.matches.length) {
      const alignment = {
        ...comparison,
        ...explainMismatches(pair, comparison),
      };
      if (isCertain(pair, alignment, shifts)) return alignment;
    }
    untried = untried.filter((other) => other !== comparison.shift);
    shift = findNextShift(pair, comparison, untried);
  }
  return null;
}
