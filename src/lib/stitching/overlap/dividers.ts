import type { Strip } from './strip';

const MIN_EDGE_STEP = 3;
// Content of the bar's own colour can touch a part of its edge.
const MAX_GAP_SHARE = 0.12;

/** Whether an edge crosses all of `columns` at `row`, as at the rim of a bar. */
export function hasDivider(
  { luma, columnCount }: Strip,
  columns: number[],
  row: number,
): boolean {
  'worklet';
  let remainingGapCount = columns.length * MAX_GAP_SHARE;
  for (let position = 0; position < columns.length; position++) {
    const index = row * columnCount + columns[position];
    const step = luma[index + columnCount] - luma[index - columnCount];
    const isEdge = step >= MIN_EDGE_STEP || step <= -MIN_EDGE_STEP;
    // Content keeps a margin, so the first column tells it from a bar.
    if (!isEdge && (position === 0 || --remainingGapCount < 0)) return false;
  }
  return true;
}
