import type { Alignment } from './certainty';
import { getTolerance } from './comparison';
import { getPatchTop } from './patches';
import type { ShotPair } from './shotPair';

/** The rows of the upper shot whose content the lower shot repeats. */
export interface OverlapRows {
  top: number;
  bottom: number;
}

const MIN_SLOPE = 8;
// Low, so that content beside an overlay or over a wallpaper still counts.
const MISMATCH_WEIGHT = 0.15;
// The search stops once the score falls by this many wholly mismatched rows.
const MAX_MISMATCHED_ROW_COUNT = 80;

/** Positive if `row` of the upper shot moved by the shift; 0 if it is blank. */
function scoreRow(
  { upper, lower, columns }: ShotPair,
  { shift, noise }: Alignment,
  row: number,
): number {
  'worklet';
  const { columnCount, luma: upperLuma } = upper;
  const lowerLuma = lower.luma;
  const offset = shift * columnCount;
  const tolerance = getTolerance(noise, 0) / 2;
  let score = 0;
  for (let position = 0; position < columns.length; position++) {
    const index = row * columnCount + columns[position];
    const above = index - columnCount;
    const slope = upperLuma[index] - upperLuma[above];
    const difference = upperLuma[index] - lowerLuma[index - offset];
    if (
      (slope >= MIN_SLOPE || slope <= -MIN_SLOPE) &&
      Math.abs(difference - upperLuma[above] + lowerLuma[above - offset]) <= 2
    ) {
      score += 1;
    } else if (difference > tolerance || difference < -tolerance) {
      score -= MISMATCH_WEIGHT;
    }
  }
  return score;
}

/** The row between `startRow` and `limitRow` at which the summed score peaks. */
function findLastMovedRow(
  pair: ShotPair,
  alignment: Alignment,
  startRow: number,
  limitRow: number,
): number {
  'worklet';
  const step = Math.sign(limitRow - startRow);
  const minScore =
    -MAX_MISMATCHED_ROW_COUNT * MISMATCH_WEIGHT * pair.columns.length;
  let lastRow = startRow;
  let score = 0;
  for (let row = startRow; row !== limitRow && score > minScore;) {
    row += step;
    score += scoreRow(pair, alignment, row);
    if (score >= 0) {
      lastRow = row;
      score = 0;
    }
  }
  return lastRow;
}

/** Grows the matched patches, row by row, to the edges of the fixed bars. */
export function findOverlapRows(
  pair: ShotPair,
  alignment: Alignment,
): OverlapRows {
  'worklet';
  const { upper, lower } = pair;
  const { matches, shift } = alignment;
  // The outermost matches may be coincidences inside a bar.
  const inset = Math.floor(matches.length / 10);
  const firstRow = getPatchTop(upper, matches[inset]);
  const lastRow = getPatchTop(upper, matches[matches.length - 1 - inset]);
  const rowLimit = Math.min(upper.rowCount, lower.rowCount + shift);
  // The strip's blur spreads each bar over one row of content.
  return {
    top: findLastMovedRow(pair, alignment, firstRow, shift + 1) - 1,
    bottom: findLastMovedRow(pair, alignment, lastRow, rowLimit - 2) + 2,
  };
}
