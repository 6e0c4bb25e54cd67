import { getInkBox } from './boxes';
import { getTextMetrics } from './glyphMetrics';
import { getSpanWords, type TextSpan } from './spans';

// In cap heights.
const MAX_EDGE_OFFSET = 0.6;
const MAX_SIZE_DIFFERENCE = 0.14;

function measureSpan(span: TextSpan) {
  const { capHeight } = getTextMetrics(getSpanWords(span));
  return { line: span.line, left: getInkBox(span).x, capHeight };
}

/** Returns a counter of the `rows` that start where a span does, in its text size. */
export function createPeerCounter(
  rows: TextSpan[],
): (span: TextSpan) => number {
  const peers = rows.map(measureSpan);
  return (span) => {
    const { line, left, capHeight } = measureSpan(span);
    return peers.filter(
      (peer) =>
        peer.line !== line &&
        Math.abs(peer.left - left) <= MAX_EDGE_OFFSET * capHeight &&
        Math.abs(peer.capHeight - capHeight) <= MAX_SIZE_DIFFERENCE * capHeight,
    ).length;
  };
}
