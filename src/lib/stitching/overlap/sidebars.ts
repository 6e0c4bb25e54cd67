import { createRectFromEdges } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import { MIN_CONTRAST } from './patches';
import { SCROLLBAR_COLUMN_COUNT, type ShotPair } from './shotPair';

// Narrower fixed columns are margins, too small to hold a name.
const MIN_SIDEBAR_COLUMN_COUNT = 8;

/** The fixed columns beside the scrolling content that are not blank. */
export function findSidebars(pair: ShotPair): Rect[] {
  'worklet';
  const { upper, columns, headerHeight, upperFooterTop } = pair;
  const { columnCount, patchRowCount, contrasts, width } = upper;
  const hasContent = (start: number, end: number): boolean => {
    // Only the middle half is read, which the edges of the bars do not cross.
    for (let row = patchRowCount >> 2; row < patchRowCount * 0.75; row++) {
      for (let column = start; column < end; column++) {
        if (contrasts[row * columnCount + column] >= MIN_CONTRAST) return true;
      }
    }
    return false;
  };
  const toPixels = (column: number): number =>
    Math.round((column * width) / columnCount);
  return [
    { start: 0, end: columns[0] },
    {
      start: columns[columns.length - 1] + 1,
      end: columnCount - SCROLLBAR_COLUMN_COUNT,
    },
  ]
    .filter(
      ({ start, end }) =>
        end - start >= MIN_SIDEBAR_COLUMN_COUNT && hasContent(start, end),
    )
    .map(({ start, end }) =>
      createRectFromEdges(
        toPixels(start),
        headerHeight,
        toPixels(end),
        upperFooterTop,
      ),
    );
}
