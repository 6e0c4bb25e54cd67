import { findKeyboard } from './keyboard';
import {
  measurePatchError,
  MIN_CONTRAST,
  PATCH_HEIGHT,
  ROUNDING_TOLERANCE,
} from './patches';
import type { Shot } from './shot';

/** Two shots of one width, and what is known of them before any shift. */
export interface ShotPair {
  upper: Shot;
  lower: Shot;
  /** 1 for each patch that differs between the shots at the same position. */
  changes: Uint8Array;
  /** The columns that scroll: neither a sidebar nor the scrollbar's track. */
  columns: number[];
  /** Estimates to the nearest patch. */
  headerHeight: number;
  upperFooterTop: number;
  lowerFooterTop: number;
}

export const SCROLLBAR_COLUMN_COUNT = 2;
// Ratios of the short side.
const STATUS_BAR_RATIO = 0.12;
const BAR_PADDING_RATIO = 0.07;
// The backdrop of a translucent bar alters the contrast of its labels.
const CONTRAST_TOLERANCE = 0.15;

/** Compares each patch of `upper` with `lower`, `offset` rows higher. */
function findChanges(upper: Shot, lower: Shot, offset: number): Uint8Array {
  'worklet';
  const { columnCount, contrasts } = upper;
  const changes = new Uint8Array(contrasts.length).fill(1);
  const start = Math.max(0, Math.ceil(offset / PATCH_HEIGHT)) * columnCount;
  const end = Math.min(
    contrasts.length,
    Math.floor((lower.rowCount - 1 + offset) / PATCH_HEIGHT) * columnCount,
  );
  for (let patch = start; patch < end; patch++) {
    const isSameFill =
      offset === 0 &&
      contrasts[patch] + lower.contrasts[patch] <= ROUNDING_TOLERANCE &&
      upper.minima[patch] === lower.minima[patch];
    if (
      isSameFill ||
      measurePatchError(upper, lower, patch, offset) <=
        ROUNDING_TOLERANCE + contrasts[patch] * CONTRAST_TOLERANCE
    ) {
      changes[patch] = 0;
    }
  }
  return changes;
}

/** The patch rows in which the clock and the status icons may change. */
export function countStatusBarRows({ shortSide, rowCount }: Shot): number {
  'worklet';
  const height = STATUS_BAR_RATIO * Math.min(shortSide, rowCount / 2);
  return Math.floor(height / PATCH_HEIGHT);
}

function findScrollingColumns(upper: Shot, changes: Uint8Array): number[] {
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
    while (patch < changes.length && !changes[patch]) patch += columnCount;
    if (patch < changes.length) columns.push(column);
  }
  return columns;
}

/**
 * Counts the unchanged patch rows at one end of `upper`. Blank rows may as well
 * be content, so only a bar's padding counts after its last textured row.
 */
function countBarRows(
  upper: Shot,
  changes: Uint8Array,
  columns: number[],
  bar: 'header' | 'footer',
): number {
  'worklet';
  const { patchRowCount, columnCount, contrasts } = upper;
  let barRowCount = bar === 'header' ? countStatusBarRows(upper) : 0;
  let texturedRowCount = barRowCount;
  while (barRowCount < patchRowCount) {
    const patchRow =
      bar === 'header' ? barRowCount : patchRowCount - 1 - barRowCount;
    const start = patchRow * columnCount;
    if (columns.some((column) => changes[start + column])) break;
    barRowCount++;
    if (columns.some((column) => contrasts[start + column] >= MIN_CONTRAST)) {
      texturedRowCount = barRowCount;
    }
  }
  const padding = (upper.shortSide * BAR_PADDING_RATIO) / PATCH_HEIGHT;
  return Math.min(barRowCount, texturedRowCount + Math.round(padding));
}

export function pairShots(upper: Shot, lower: Shot): ShotPair {
  'worklet';
  const changes = findChanges(upper, lower, 0);
  const columns = findScrollingColumns(upper, changes);
  const heightDifference = upper.rowCount - lower.rowCount;
  const bottomChanges =
    heightDifference === 0
      ? changes
      : findChanges(upper, lower, heightDifference);
  const footerRowCount = countBarRows(upper, bottomChanges, columns, 'footer');
  const footerTop =
    footerRowCount === 0
      ? upper.rowCount
      : (upper.patchRowCount - footerRowCount) * PATCH_HEIGHT;
  const pair = {
    upper,
    lower,
    changes,
    columns,
    headerHeight:
      countBarRows(upper, changes, columns, 'header') * PATCH_HEIGHT,
    upperFooterTop: footerTop,
    lowerFooterTop: footerTop - heightDifference,
  };
  const keyboard = findKeyboard(upper, lower);
  if (!keyboard) return pair;
  const keyboardTop = upper.rowCount - keyboard.height;
  return keyboard.isInUpper
    ? { ...pair, upperFooterTop: keyboardTop }
    : { ...pair, lowerFooterTop: keyboardTop };
}
