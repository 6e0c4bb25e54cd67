import { countStatusBarRows, measureFixedBar } from './fixedBars';
import { findKeyboard } from './keyboard';
import { measurePatchError, ROUNDING_TOLERANCE } from './patches';
import type { Shot } from './shot';

/** Two shots of one width, and what is known of them before any shift. */
export interface ShotPair {
  upper: Shot;
  lower: Shot;
  /** 1 for each patch that both shots show at the same position. */
  fixedMask: Uint8Array;
  /** The columns that scroll: neither a sidebar nor the scrollbar's track. */
  columns: number[];
  /** Estimates: blank content beside a bar may count as a part of it. */
  headerHeight: number;
  upperFooterTop: number;
  lowerFooterTop: number;
  /** Whether just one shot shows a keyboard. Its input bar is not measured. */
  hasKeyboardChange: boolean;
}

export const SCROLLBAR_COLUMN_COUNT = 2;
// Allows for JPEG noise and for a translucent overlay.
const CONTRAST_TOLERANCE = 0.15;

function buildFixedMask(upper: Shot, lower: Shot): Uint8Array {
  'worklet';
  const { contrasts, minima } = upper;
  const { contrasts: lowerContrasts, minima: lowerMinima } = lower;
  const mask = new Uint8Array(contrasts.length);
  const patchCount = Math.min(contrasts.length, lowerContrasts.length);
  for (let patch = 0; patch < patchCount; patch++) {
    const tolerance =
      ROUNDING_TOLERANCE + contrasts[patch] * CONTRAST_TOLERANCE;
    const tint = minima[patch] - lowerMinima[patch];
    if (tint > tolerance || tint < -tolerance) continue;
    if (
      contrasts[patch] + lowerContrasts[patch] <= ROUNDING_TOLERANCE ||
      measurePatchError(upper, lower, patch, 0) <= tolerance
    ) {
      mask[patch] = 1;
    }
  }
  return mask;
}

function findScrollingColumns(upper: Shot, fixedMask: Uint8Array): number[] {
  'worklet';
  const { columnCount } = upper;
  const start = countStatusBarRows(upper) * columnCount;
  const columns: number[] = [];
  for (
    let column = 0;
    column < columnCount - SCROLLBAR_COLUMN_COUNT;
    column++
  ) {
    let patch = start + column;
    while (fixedMask[patch]) patch += columnCount;
    if (patch < fixedMask.length) columns.push(column);
  }
  return columns;
}

export function pairShots(upper: Shot, lower: Shot): ShotPair {
  'worklet';
  const fixedMask = buildFixedMask(upper, lower);
  const columns = findScrollingColumns(upper, fixedMask);
  const footerHeight = measureFixedBar(upper, lower, columns, 'footer');
  const keyboard = findKeyboard(upper, lower);
  return {
    upper,
    lower,
    fixedMask,
    columns,
    headerHeight: measureFixedBar(upper, lower, columns, 'header'),
    upperFooterTop: keyboard?.isInUpper
      ? keyboard.top
      : upper.rowCount - footerHeight,
    lowerFooterTop:
      keyboard && !keyboard.isInUpper
        ? keyboard.top
        : lower.rowCount - footerHeight,
    hasKeyboardChange: keyboard !== null,
  };
}
