import type { Comparison, RowRange } from './comparison';
import { hasDivider } from './dividers';
import { getPatchTop, PATCH_HEIGHT } from './patches';
import type { ShotPair } from './shotPair';

// A taller shot is a scrolling capture, whose bars are no taller for it.
const MAX_SCREEN_ASPECT_RATIO = 2.3;
// Ratios of the screen's height.
const MAX_BAR_RATIO = 0.2;
const SHADOW_RATIO = 0.012;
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

/**
 * Narrows the overlap by the bars that differ between the shots, and so were
 * not measured: a collapsed header, an input bar on a keyboard, a shadow.
 */
export function excludeChangedBars(
  pair: ShotPair,
  comparison: Comparison,
): Comparison {
  'worklet';
  const { upper, lower, columns } = pair;
  const { shift, matches, mismatches } = comparison;
  if (mismatches.length === 0) return comparison;
  const screenHeight = Math.min(
    upper.rowCount,
    MAX_SCREEN_ASPECT_RATIO * upper.shortSide,
  );
  const maxBarHeight = screenHeight * MAX_BAR_RATIO;
  let { top, bottom } = comparison.rows;

  const headerLimit = hasSharedRim(pair, pair.headerHeight)
    ? top
    : Math.min(bottom, shift + maxBarHeight);
  for (let row = top; row < headerLimit; row++) {
    if (
      hasDivider(lower, columns, row - shift) &&
      !hasDivider(upper, columns, row)
    ) {
      top = row + PATCH_HEIGHT / 2;
    }
  }
  const minFooterTop = Math.min(
    upper.rowCount - maxBarHeight,
    pair.upperFooterTop - pair.maxInputBarHeight,
  );
  const footerLimit = hasSharedRim(pair, pair.upperFooterTop)
    ? bottom
    : Math.max(top, minFooterTop);
  for (let row = bottom; row > footerLimit; row--) {
    if (
      hasDivider(upper, columns, row) &&
      !hasDivider(lower, columns, row - shift)
    ) {
      bottom = row - PATCH_HEIGHT / 2;
    }
  }

  const shadowHeight = screenHeight * SHADOW_RATIO;
  const footerReach =
    bottom < comparison.rows.bottom
      ? shadowHeight
      : Math.max(pair.maxInputBarHeight, shadowHeight);
  top =
    findWideMismatchRows(pair, mismatches, top, top + shadowHeight)?.bottom ??
    top;
  bottom =
    findWideMismatchRows(pair, mismatches, bottom - footerReach, bottom)?.top ??
    bottom;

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
