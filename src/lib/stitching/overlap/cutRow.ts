import type { Alignment } from './certainty';
import type { OverlapRows } from './overlapRows';
import { MIN_CONTRAST, PATCH_HEIGHT } from './patches';
import { SCROLLBAR_COLUMN_COUNT, type ShotPair } from './shotPair';

// Costs, relative to one patch of an overlay that stays in the result.
const SPLIT_MISMATCH_COST = 1000;
const SPLIT_TEXTURE_COST = 0.2;
const OFF_CENTER_COST = 0.5;

/** The patches of the scrollbar's track at which each shot shows its thumb. */
function findScrollbars(
  { upper, lower }: ShotPair,
  shift: number,
  startRow: number,
  endRow: number,
): { upperThumb: number[]; lowerThumb: number[] } {
  'worklet';
  const { columnCount } = upper;
  const trackColumn = columnCount - SCROLLBAR_COLUMN_COUNT;
  const upperThumb: number[] = [];
  const lowerThumb: number[] = [];
  for (let patchRow = startRow; patchRow < endRow; patchRow++) {
    const rowStart = patchRow * PATCH_HEIGHT * columnCount;
    const background = upper.luma[rowStart + trackColumn - 1];
    for (let column = trackColumn; column < columnCount; column++) {
      const upperValue = upper.luma[rowStart + column];
      const lowerValue = lower.luma[rowStart + column - shift * columnCount];
      if (Math.abs(upperValue - lowerValue) < MIN_CONTRAST) continue;
      const isInUpper =
        Math.abs(upperValue - background) > Math.abs(lowerValue - background);
      (isInUpper ? upperThumb : lowerThumb).push(
        patchRow * columnCount + column,
      );
    }
  }
  return { upperThumb, lowerThumb };
}

/**
 * Chooses the row that trims the most overlays away and splits none. Among
 * equals it takes a blank row near the middle of the overlap, which keeps the
 * cuts of consecutive seams in order.
 */
export function chooseCutRow(
  pair: ShotPair,
  alignment: Alignment,
  { top, bottom }: OverlapRows,
): number {
  'worklet';
  const { columnCount, patchRowCount } = pair.upper;
  const countByRow = (patches: number[]): Uint16Array => {
    const counts = new Uint16Array(patchRowCount + 1);
    for (const patch of patches) counts[Math.floor(patch / columnCount)]++;
    return counts;
  };
  const startRow = Math.ceil(top / PATCH_HEIGHT);
  const endRow = Math.floor(bottom / PATCH_HEIGHT);
  const { upperThumb, lowerThumb } = findScrollbars(
    pair,
    alignment.shift,
    startRow,
    endRow,
  );
  const upperCounts = countByRow([...alignment.upperOverlay, ...upperThumb]);
  const lowerCounts = countByRow([...alignment.lowerOverlay, ...lowerThumb]);
  const mismatchCounts = countByRow(alignment.mismatches);
  const textureCounts = countByRow(alignment.matches);

  let bestRow = startRow;
  let bestCost = Infinity;
  let overlayCost = 0;
  for (let row = startRow + 1; row < endRow; row++) {
    overlayCost += upperCounts[row - 1] - lowerCounts[row - 1];
    const offCenterRatio = Math.abs(
      (row - startRow) / (endRow - startRow) - 0.5,
    );
    const cost =
      overlayCost +
      SPLIT_MISMATCH_COST *
        Math.sign(mismatchCounts[row - 1] + mismatchCounts[row]) +
      SPLIT_TEXTURE_COST * Math.sign(textureCounts[row]) +
      OFF_CENTER_COST * offCenterRatio;
    if (cost < bestCost) {
      bestCost = cost;
      bestRow = row;
    }
  }
  return bestRow * PATCH_HEIGHT;
}
