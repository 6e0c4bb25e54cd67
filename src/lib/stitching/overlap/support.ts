import { getOverlapPatches, getPatchOffset } from './comparison';
import type { Alignment } from './overlays';
import { isTextLike, MIN_CONTRAST } from './patches';
import type { ShotPair } from './shotPair';

// A ratio of the short side.
const MIN_OVERLAP_HEIGHT_WITHOUT_TEXT = 0.14;
const OVERLAY_MARGIN_COLUMN_COUNT = 3;
const COLOR_SAMPLE_STEP = 5;
const COLOR_TOLERANCE = 12;
const MAX_RECOLORED_SHARE = 0.05;

/** Whether flat areas differ in colour, which equal luma does not rule out. */
function isRecolored(pair: ShotPair, shift: number): boolean {
  'worklet';
  const { upper, lower } = pair;
  const { start, end } = getOverlapPatches(pair, shift);
  const offset = 4 * getPatchOffset(pair, shift);
  let recoloredCount = 0;
  for (let patch = start; patch < end; patch += COLOR_SAMPLE_STEP) {
    // The colours are sampled up to half a patch apart.
    const contrast =
      upper.contrasts[patch] + upper.contrasts[patch - upper.columnCount];
    if (contrast >= MIN_CONTRAST || pair.fixedMask[patch]) continue;
    const red = 4 * patch;
    const blue = red + 2;
    if (
      Math.abs(upper.colors[red] - lower.colors[red - offset]) >
        COLOR_TOLERANCE ||
      Math.abs(upper.colors[blue] - lower.colors[blue - offset]) >
        COLOR_TOLERANCE
    ) {
      recoloredCount += COLOR_SAMPLE_STEP;
    }
  }
  return recoloredCount > (end - start) * MAX_RECOLORED_SHARE;
}

/**
 * The matches that count as proof. Outlines and simple pictures recur, so after
 * any mismatch only text counts, and only away from a supposed overlay.
 */
export function findSupport(pair: ShotPair, alignment: Alignment): number[] {
  'worklet';
  const { upper } = pair;
  const { isExact, matches, rows, shift, upperOverlay, lowerOverlay } =
    alignment;
  const isTall =
    rows.bottom - rows.top >= upper.shortSide * MIN_OVERLAP_HEIGHT_WITHOUT_TEXT;
  if (isExact && isTall && !isRecolored(pair, shift)) return matches;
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
