import { getMedian } from '@/lib/detection/statistics';
import { containsPoint, getBounds, getCenter } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import type { RecognizedLine } from '@/lib/services/scanner';

// In median glyph heights.
const MAX_GLYPH_HEIGHT = 2;
const MAX_CENTER_OFFSET = 1.1;

/** Trims the word boxes that Tesseract has stretched over a nearby border or icon. */
export function fitWordsToGlyphs(
  { words }: RecognizedLine,
  glyphs: Rect[],
): RecognizedLine {
  const selectInside = (candidates: Rect[], rect: Rect): Rect[] =>
    candidates.filter((glyph) => containsPoint(rect, getCenter(glyph)));
  const bounds = getBounds(words.map(({ rect }) => rect));
  const lineGlyphs = selectInside(glyphs, bounds).filter(
    ({ h }) => h >= bounds.h / 4,
  );
  if (lineGlyphs.length < 3) return { words };
  const height = getMedian(lineGlyphs.map(({ h }) => h));
  const centerY = getMedian(lineGlyphs.map((glyph) => getCenter(glyph).y));
  const letters = lineGlyphs.filter(
    (glyph) =>
      glyph.h <= MAX_GLYPH_HEIGHT * height &&
      Math.abs(getCenter(glyph).y - centerY) <= MAX_CENTER_OFFSET * height,
  );
  return {
    words: words.map(({ text, rect }) => {
      const { y, w, h } = getBounds(selectInside(letters, rect));
      const isStretched = w >= 0.6 * rect.w && h < 0.8 * rect.h && h >= height;
      return { text, rect: isStretched ? { ...rect, y, h } : rect };
    }),
  };
}
