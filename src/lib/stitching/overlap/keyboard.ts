import { ROUNDING_TOLERANCE } from './patches';
import type { Strip } from './strip';

// Ratios of the shot's height.
const MIN_KEYBOARD_RATIO = 0.22;
const MAX_KEYBOARD_RATIO = 0.55;
const INPUT_BAR_RATIO = 0.09;

export interface Keyboard {
  isInUpper: boolean;
  /** Includes an allowance for the input bar that sits on the keyboard. */
  height: number;
}

/**
 * Finds a keyboard that is open in only one of the shots: a tall panel at the
 * bottom, whose colour at the left edge differs from the other shot's.
 */
export function findKeyboard(upper: Strip, lower: Strip): Keyboard | null {
  'worklet';
  const { rowCount, columnCount } = upper;
  if (lower.rowCount !== rowCount) return null;
  let score = 0;
  let bestScore = 0;
  let panelHeight = 0;
  for (let height = 1; height < rowCount; height++) {
    const index = (rowCount - height) * columnCount;
    const difference = Math.abs(upper.luma[index] - lower.luma[index]);
    score += difference > ROUNDING_TOLERANCE ? 1 : -1;
    if (score > bestScore) {
      bestScore = score;
      panelHeight = height;
    }
  }
  const ratio = panelHeight / rowCount;
  if (ratio < MIN_KEYBOARD_RATIO || ratio > MAX_KEYBOARD_RATIO) return null;

  // The shot without the keyboard keeps the colour found above the panel.
  const panelTop = rowCount - panelHeight;
  const background = upper.luma[(panelTop - 1) * columnCount];
  let upperExcess = 0;
  for (let row = panelTop; row < rowCount; row++) {
    upperExcess +=
      Math.abs(upper.luma[row * columnCount] - background) -
      Math.abs(lower.luma[row * columnCount] - background);
  }
  return {
    isInUpper: upperExcess > 0,
    height: panelHeight + Math.round(rowCount * INPUT_BAR_RATIO),
  };
}
