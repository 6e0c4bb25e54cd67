import type { Strip } from './patches';

const MIN_EDGE_STEP = 3;
// Content of the bar's own colour can touch a part of its edge.
const MIN_EDGE_SHARE = 0.88;
// A ratio of the shot's height.
const MAX_FOOTER_RATIO = 0.13;

/** Whether an edge crosses all of `columns` at `row`, as at the rim of a bar. */
export function hasDivider(
  { luma, columnCount }: Strip,
  columns: number[],
  row: number,
): boolean {
  'worklet';
  const hasEdge = (column: number): boolean => {
    const index = row * columnCount + column;
    return (
      Math.abs(luma[index + columnCount] - luma[index - columnCount]) >=
      MIN_EDGE_STEP
    );
  };
  // Content keeps a margin, so the last column tells it from a bar.
  return (
    hasEdge(columnCount - 1) &&
    columns.filter(hasEdge).length >= columns.length * MIN_EDGE_SHARE
  );
}

/** The top of a footer that only this shot shows; `rowCount` if it has no rim. */
export function findFooterRim(strip: Strip, columns: number[]): number {
  'worklet';
  const { rowCount } = strip;
  const firstRow = Math.round(rowCount * (1 - MAX_FOOTER_RATIO));
  for (let row = firstRow; row < rowCount - 1; row++) {
    if (hasDivider(strip, columns, row)) return row;
  }
  return rowCount;
}
