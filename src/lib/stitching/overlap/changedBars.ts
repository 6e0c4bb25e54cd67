import type { Comparison, RowRange } from './comparison';
import { hasDivider } from './dividers';
import { getPatchTop, PATCH_HEIGHT } from './patches';
import type { ShotPair } from './shotPair';

// A taller shot is a scrolling capture, whose bars are no taller for it.
const MAX_SCREEN_ASPECT_RATIO = 2.3;
// Ratios of the screen's height.
const MAX_BAR_RATIO = 0.2;
const SHADOW_RATIO = 0.012;
// A small overlap cannot spare rows that might disprove it.
const MAX_SHADOW_SHARE = 0.06;
const RIM_MARGIN = 4;
// A bar spans the screen, whereas a changed number does not.
const MIN_BAR_WIDTH_SHARE = 0.5;

/** The rows of the mismatches between two rows, if they span a bar's width. */
function findWideMismatchRows(
  { upper, columns }: ShotPair,
  mismatches: number[],
  top: number,
  bottom: number,
): RowRange | null {
  'worklet';
  const { columnCount } = upper;
  const start = Math.ceil(top / PATCH_HEIGHT) * columnCount;
  const end = Math.floor(bottom / PATCH_HEIGHT) * columnCount;
  const patches = mismatches.filter((patch) => patch >= start && patch < end);
  const width = new Set(patches.map((patch) => patch % columnCount)).size;
  if (width <= columns.length * MIN_BAR_WIDTH_SHARE) return null;
  return {
    top: getPatchTop(upper, patches[0]),
    bottom: getPatchTop(upper, patches[patches.length - 1]) + PATCH_HEIGHT,
  };
}

/** Whether both shots have a divider at `row`, which ends the bar for certain. */
function hasSharedRim(
  { upper, lower, columns }: ShotPair,
  row: number,
): boolean {
  'worklet';
  return [-3, -1, 1, 3].some(
    (offset) =>
      hasDivider(upper, columns, row + offset) &&
      hasDivider(lower, columns, row + offset),
  );
}

/** Narrows `rows` past each divider near a bar that only that bar's shot has. */
function trimToRims(
  pair: ShotPair,
  { shift, rows }: Comparison,
  maxBarHeight: number,
): RowRange {
  'worklet';
  const { upper, lower, columns, headerHeight, upperFooterTop } = pair;
  const isInUpper = (row: number): boolean => hasDivider(upper, columns, row);
  const isInLower = (row: number): boolean =>
    hasDivider(lower, columns, row - shift);
  let { top, bottom } = rows;
  if (!hasSharedRim(pair, headerHeight)) {
    const limit = Math.min(bottom, shift + maxBarHeight);
    for (let row = top; row < limit; row++) {
      if (isInLower(row) && !isInUpper(row)) top = row + RIM_MARGIN;
    }
  }
  if (!hasSharedRim(pair, upperFooterTop)) {
    const limit = Math.min(
      upper.rowCount - maxBarHeight,
      upperFooterTop - pair.maxInputBarHeight,
    );
    for (let row = bottom; row > limit && row > top; row--) {
      if (isInUpper(row) && !isInLower(row)) bottom = row - RIM_MARGIN;
    }
  }
  return { top, bottom };
}

/**
 * Narrows the overlap by the bars that differ between the shots, and so were
 * not measured: a collapsed header, an input bar on a keyboard, a shadow.
 */
export function excludeChangedBars(
  pair: ShotPair,
  comparison: Comparison,
): Comparison {
  'worklet';
  const { upper } = pair;
  const { matches, mismatches } = comparison;
  if (mismatches.length === 0) return comparison;
  const screenHeight = Math.min(
    upper.rowCount,
    MAX_SCREEN_ASPECT_RATIO * upper.shortSide,
  );
  const rims = trimToRims(pair, comparison, screenHeight * MAX_BAR_RATIO);
  const shadowHeight = Math.min(
    screenHeight * SHADOW_RATIO,
    (rims.bottom - rims.top) * MAX_SHADOW_SHARE,
  );
  const hasFooterRim = rims.bottom < comparison.rows.bottom;
  const footerReach = Math.max(
    shadowHeight,
    hasFooterRim ? 0 : pair.maxInputBarHeight,
  );
  const header = findWideMismatchRows(
    pair,
    mismatches,
    rims.top,
    rims.top + shadowHeight,
  );
  const footer = findWideMismatchRows(
    pair,
    mismatches,
    rims.bottom - footerReach,
    rims.bottom,
  );
  const top = header?.bottom ?? rims.top;
  const bottom = footer?.top ?? rims.bottom;

  const first = Math.ceil(top / PATCH_HEIGHT) * upper.columnCount;
  const limit = Math.floor(bottom / PATCH_HEIGHT) * upper.columnCount;
  const isInside = (patch: number): boolean => patch >= first && patch < limit;
  return {
    ...comparison,
    rows: { top, bottom },
    matches: matches.filter(isInside),
    mismatches: mismatches.filter(isInside),
  };
}
