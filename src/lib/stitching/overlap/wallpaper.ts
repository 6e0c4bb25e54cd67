import { getQuantile } from '@/lib/statistics';
import {
  type Comparison,
  getOverlapPatches,
  getPatchOffset,
  getTolerance,
} from './comparison';
import {
  measurePatchError,
  MIN_CONTRAST,
  type PatchGrid,
  ROUNDING_TOLERANCE,
} from './patches';
import type { ShotPair } from './shotPair';

const TONE_COUNT = 256;
// A wallpaper shows all over the screen, unlike a floating button.
const BAND_COUNT = 8;
const MIN_BAND_COUNT = 4;
const MIN_PATCHES_PER_BAND = 4;
const MIN_TINTED_SHARE = 0.03;
// Each shot shows another part of the wallpaper, so errors exceed its range.
const WALLPAPER_ERROR_FACTOR = 1.5;
const MAX_BACKGROUND_ERROR = 64;

/** Textured patches between the bars that, like their neighbours, did not move. */
function findFixedTexture(pair: ShotPair): number[] {
  'worklet';
  const { fixedMask, upper, columns } = pair;
  const { columnCount, contrasts } = upper;
  // Fixed columns are a sidebar in a wide shot, and wallpaper in a tall one.
  const isWide = upper.width > upper.rowCount;
  const { start, end } = getOverlapPatches(pair, 0);
  const patches: number[] = [];
  for (let patch = start; patch < end; patch++) {
    if (
      contrasts[patch] > ROUNDING_TOLERANCE &&
      fixedMask[patch] &&
      fixedMask[patch - columnCount] &&
      fixedMask[patch + columnCount] &&
      fixedMask[patch + 1] &&
      (!isWide || columns.includes(patch % columnCount))
    ) {
      patches.push(patch);
    }
  }
  return patches;
}

/** Whether `patches` spread over the screen, and some of them fail at `shift`. */
function isWallpaper(
  pair: ShotPair,
  comparison: Comparison,
  patches: number[],
): boolean {
  'worklet';
  const { upper, lower } = pair;
  const { shift, baseTolerance } = comparison;
  const viewport = getOverlapPatches(pair, 0);
  const bandLength = (viewport.end - viewport.start) / BAND_COUNT;
  const bandCounts = new Uint32Array(BAND_COUNT);
  for (const patch of patches)
    bandCounts[Math.floor((patch - viewport.start) / bandLength)]++;
  const filledBands = bandCounts.filter(
    (count) => count >= MIN_PATCHES_PER_BAND,
  );
  const { start, end } = getOverlapPatches(pair, shift);
  const patchOffset = getPatchOffset(pair, shift);
  const isMismatch = (patch: number): boolean =>
    patch >= start &&
    patch < end &&
    measurePatchError(upper, lower, patch, shift) > baseTolerance;
  return (
    filledBands.length >= MIN_BAND_COUNT &&
    patches.some(
      (patch) => isMismatch(patch) || isMismatch(patch + patchOffset),
    )
  );
}

/** The darkest and lightest luma of `patch`, in 16 levels each. */
function getTone({ minima, contrasts }: PatchGrid, patch: number): number {
  'worklet';
  return (minima[patch] & 0xf0) | ((minima[patch] + contrasts[patch]) >> 4);
}

/** Positive for each tone that is far more common in `wallpaper` than in `content`. */
function scoreTones(
  grid: PatchGrid,
  wallpaper: number[],
  content: number[],
): Float32Array {
  'worklet';
  const scores = new Float32Array(TONE_COUNT);
  for (const patch of wallpaper)
    scores[getTone(grid, patch)] += 1 / wallpaper.length;
  for (const patch of content)
    scores[getTone(grid, patch)] -= 2 / content.length;
  return scores;
}

/** The error of the flat patches that differ only mildly; 0 if they are few. */
function measureTint(
  pair: ShotPair,
  { shift, mismatches, errors }: Comparison,
): number {
  'worklet';
  const { upper, lower } = pair;
  const { start, end } = getOverlapPatches(pair, shift);
  const patchOffset = getPatchOffset(pair, shift);
  const tints: number[] = [];
  for (const patch of mismatches) {
    if (
      upper.contrasts[patch] < MIN_CONTRAST &&
      lower.contrasts[patch - patchOffset] < MIN_CONTRAST &&
      errors[patch] <= MAX_BACKGROUND_ERROR
    ) {
      tints.push(errors[patch]);
    }
  }
  return tints.length > (end - start) * MIN_TINTED_SHARE
    ? getQuantile(tints, 0.98)
    : 0;
}

/**
 * Allows for a background that is fixed to the screen: a wallpaper, or a
 * gradient that tints the bubbles. Bubbles hide most of a wallpaper in one shot
 * or the other, so it is recognised by its tones. It also shows at the rim of
 * every bubble, so the tolerance rises by the error that it causes.
 */
export function excludeWallpaper(
  pair: ShotPair,
  comparison: Comparison,
): Comparison {
  'worklet';
  const { upper, lower } = pair;
  const { errors, matches, mismatches } = comparison;
  if (mismatches.length === 0) return comparison;
  const fixedPatches = findFixedTexture(pair);
  const toneScores = scoreTones(upper, fixedPatches, matches);
  const candidates = fixedPatches.filter(
    (patch) => toneScores[getTone(upper, patch)] > 0,
  );
  const wallpaper = isWallpaper(pair, comparison, candidates) ? candidates : [];
  const wallpaperRange =
    getQuantile(
      wallpaper.map((patch) => upper.minima[patch] + upper.contrasts[patch]),
      0.9,
    ) -
    getQuantile(
      wallpaper.map((patch) => upper.minima[patch]),
      0.1,
    );
  const backgroundError = Math.max(
    WALLPAPER_ERROR_FACTOR * wallpaperRange,
    measureTint(pair, comparison),
  );
  if (backgroundError === 0) return comparison;

  const isBackground = (grid: PatchGrid, patch: number): boolean =>
    wallpaper.length > 0 &&
    (grid.contrasts[patch] < MIN_CONTRAST ||
      toneScores[getTone(grid, patch)] > 0);
  const patchOffset = getPatchOffset(pair, comparison.shift);
  const result: Comparison = {
    ...comparison,
    baseTolerance:
      comparison.baseTolerance +
      Math.min(backgroundError, MAX_BACKGROUND_ERROR),
    matches: matches.filter((patch) => !isBackground(upper, patch)),
    mismatches: [],
  };
  for (const patch of mismatches) {
    if (isBackground(upper, patch) && isBackground(lower, patch - patchOffset))
      continue;
    if (errors[patch] > getTolerance(result, upper.contrasts[patch])) {
      result.mismatches.push(patch);
    } else if (errors[patch] < upper.contrasts[patch] / 4) {
      result.matches.push(patch);
    }
  }
  result.matches.sort((a, b) => a - b);
  return result;
}
