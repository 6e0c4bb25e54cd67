import {
  type Comparison,
  getOverlapPatches,
  getPatchOffset,
} from './comparison';
import { MIN_CONTRAST, type PatchGrid, ROUNDING_TOLERANCE } from './patches';
import type { ShotPair } from './shotPair';

const TONE_COUNT = 256;
// The share of the viewport that must be textured and unchanged.
const MIN_WALLPAPER_SHARE = 0.02;

/** The darkest and lightest luma of `patch`, in 16 levels each. */
function getTone({ minima, contrasts }: PatchGrid, patch: number): number {
  'worklet';
  return (minima[patch] & 0xf0) | ((minima[patch] + contrasts[patch]) >> 4);
}

/** The share of `patches` that has each tone. */
function measureToneShares(grid: PatchGrid, patches: number[]): Float32Array {
  'worklet';
  const shares = new Float32Array(TONE_COUNT);
  for (const patch of patches)
    shares[getTone(grid, patch)] += 1 / patches.length;
  return shares;
}

function findFixedTexture(pair: ShotPair): number[] {
  'worklet';
  const { upper, columns, changes } = pair;
  const { start, end } = getOverlapPatches(pair, 0);
  const patches: number[] = [];
  for (let rowStart = start; rowStart < end; rowStart += upper.columnCount) {
    for (let index = 0; index < columns.length; index++) {
      const patch = rowStart + columns[index];
      if (!changes[patch] && upper.contrasts[patch] > ROUNDING_TOLERANCE) {
        patches.push(patch);
      }
    }
  }
  return patches.length >= (end - start) * MIN_WALLPAPER_SHARE ? patches : [];
}

/**
 * Drops the mismatches at which both shots show a fixed wallpaper. Bubbles hide
 * most of it in one shot or the other, so it is recognised by its tones.
 */
export function excludeWallpaper(
  pair: ShotPair,
  comparison: Comparison,
): Comparison {
  'worklet';
  const { upper, lower } = pair;
  if (comparison.mismatches.length === 0) return comparison;
  const fixedPatches = findFixedTexture(pair);
  if (fixedPatches.length === 0) return comparison;
  const fixedShares = measureToneShares(upper, fixedPatches);
  const contentShares = measureToneShares(upper, comparison.matches);
  const isWallpaper = (grid: PatchGrid, patch: number): boolean => {
    const tone = getTone(grid, patch);
    return (
      grid.contrasts[patch] < MIN_CONTRAST ||
      fixedShares[tone] > 2 * contentShares[tone]
    );
  };
  const patchOffset = getPatchOffset(pair, comparison.shift);
  return {
    ...comparison,
    mismatches: comparison.mismatches.filter(
      (patch) =>
        !isWallpaper(upper, patch) || !isWallpaper(lower, patch - patchOffset),
    ),
  };
}
