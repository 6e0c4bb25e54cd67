import { isCertain } from './certainty';
import { excludeChangedBars } from './changedBars';
import { compareAtShift } from './comparison';
import { type Alignment, explainMismatches } from './overlays';
import { findNextShift, keepPlausibleShifts } from './probes';
import type { ShotPair } from './shotPair';
import { voteForShifts } from './voting';
import { excludeWallpaper } from './wallpaper';

const MAX_CANDIDATE_COUNT = 64;
const MAX_COMPARISON_COUNT = 4;

function alignAtShift(pair: ShotPair, shift: number): Alignment {
  'worklet';
  const rawComparison = compareAtShift(pair, shift);
  let comparison = excludeChangedBars(pair, rawComparison);
  // Allowing for a wallpaper costs sensitivity, so it comes second.
  if (comparison.mismatches.length > 0) {
    comparison = excludeChangedBars(
      pair,
      excludeWallpaper(pair, rawComparison),
    );
  }
  return { ...comparison, ...explainMismatches(pair, comparison) };
}

/** The one shift at which the shots certainly overlap, or null. */
export function findAlignment(pair: ShotPair): Alignment | null {
  'worklet';
  const { upper, lower } = pair;
  const shifts = voteForShifts(upper.features, lower.features)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((candidate) => candidate.shift);
  let untriedShifts = keepPlausibleShifts(pair, shifts);
  let nextShift: number | undefined = untriedShifts[0];
  for (let count = 0; count < MAX_COMPARISON_COUNT; count++) {
    if (nextShift === undefined) break;
    const alignment = alignAtShift(pair, nextShift);
    const isOther = (shift: number): boolean =>
      Math.abs(shift - alignment.shift) > 1;
    if (isCertain(pair, alignment, shifts.filter(isOther))) return alignment;
    untriedShifts = untriedShifts.filter(isOther);
    nextShift = findNextShift(pair, alignment, untriedShifts);
  }
  return null;
}
