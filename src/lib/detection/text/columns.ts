import { getInkBox } from './boxes';
import { getTextMetrics } from './glyphMetrics';
import type { TextLine } from './layout';
import { areAligned } from './paragraphs';
import { getSpanWords, type TextSpan } from './spans';

// In cap heights.
const MAX_EDGE_OFFSET = 0.6;
const MAX_SIZE_DIFFERENCE = 0.14;

const MIN_TABLE_ROWS = 3;

function isTableCell({ left, right }: TextLine): boolean {
  return [left?.left, left, right, right?.right].filter(Boolean).length >= 2;
}

/** The cells under `header`, if it heads a column of a table. */
export function listColumnCells(header: TextLine): TextLine[] {
  const cells: TextLine[] = [];
  let cell = header.below;
  while (cell && isTableCell(cell) && areAligned(cells[0] ?? cell, cell)) {
    cells.push(cell);
    cell = cell.below;
  }
  return isTableCell(header) && cells.length >= MIN_TABLE_ROWS ? cells : [];
}

function measureSpan(span: TextSpan) {
  const { capHeight } = getTextMetrics(getSpanWords(span));
  return { line: span.line, left: getInkBox(span).x, capHeight };
}

/** Returns a counter of the `rows` that share a span's text size and its column or row. */
export function createPeerCounter(
  rows: TextSpan[],
): (span: TextSpan) => number {
  const peers = rows.map(measureSpan);
  return (span) => {
    const { line, left, capHeight } = measureSpan(span);
    return peers.filter(
      (peer) =>
        peer.line !== line &&
        Math.min(
          Math.abs(peer.left - left),
          Math.abs(peer.line.baseline - line.baseline),
        ) <=
          MAX_EDGE_OFFSET * capHeight &&
        Math.abs(peer.capHeight - capHeight) <= MAX_SIZE_DIFFERENCE * capHeight,
    ).length;
  };
}
