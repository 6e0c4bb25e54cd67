import {
  createRectFromEdges,
  getBounds,
  getFullRect,
  inflateRect,
  intersectRects,
  roundRectOutward,
  type Size,
} from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import { getCharacterInterval } from './glyphMetrics';
import { getSpanWords, type TextSpan } from './spans';

const PADDING_RATIO = 0.04;
// In pixels: engines box the dark core of small text, without its soft edge.
const ANTI_ALIASING_MARGIN = 1.5;

// Room for accents, descenders and overhanging glyphs, in cap heights.
const ACCENT_MARGIN = 0.4;
const DESCENDER_MARGIN = 0.35;
const SIDE_MARGIN = 0.2;

export function padRect(rect: Rect): Rect {
  return inflateRect(rect, PADDING_RATIO * rect.w, PADDING_RATIO * rect.h);
}

/** Rounds `boxes` to whole pixels, and drops whatever is outside the image. */
export function clipBoxes(boxes: Rect[], imageSize: Size): Rect[] {
  return boxes.flatMap(
    (box) =>
      intersectRects(roundRectOutward(box), getFullRect(imageSize)) ?? [],
  );
}

export function getInkBox(span: TextSpan): Rect {
  const words = getSpanWords(span);
  const first = words[0];
  const last = words[words.length - 1];
  const bounds = getBounds(words.map(({ rect }) => rect));
  return createRectFromEdges(
    getCharacterInterval(first, Math.max(span.start - first.start, 0)).min,
    bounds.y,
    getCharacterInterval(last, Math.min(span.end, last.end) - last.start).max,
    bounds.y + bounds.h,
  );
}

/** The padded box that hides `span`. */
export function getTextBox(span: TextSpan): Rect {
  const ink = getInkBox(span);
  const { baseline, capHeight } = span.line;
  return getBounds([
    padRect(ink),
    inflateRect(ink, ANTI_ALIASING_MARGIN, ANTI_ALIASING_MARGIN),
    createRectFromEdges(
      ink.x - SIDE_MARGIN * capHeight,
      baseline - (1 + ACCENT_MARGIN) * capHeight,
      ink.x + ink.w + SIDE_MARGIN * capHeight,
      baseline + DESCENDER_MARGIN * capHeight,
    ),
  ]);
}
