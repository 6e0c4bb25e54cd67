import { getMedian } from '@/lib/detection/statistics';
import { getHorizontalGap } from '@/lib/detection/text/layout';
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

/** Tesseract often reads an underscore as a space, which splits a handle or key. */
export function restoreUnderscores(
  { words }: RecognizedLine,
  glyphs: Rect[],
): RecognizedLine {
  const isUnderscoreBetween = (
    glyph: Rect,
    left: Rect,
    right: Rect,
  ): boolean => {
    const gap = getHorizontalGap(left, right);
    const { y, h } = getBounds([left, right]);
    const slot = { x: left.x + left.w, y: y + 0.75 * h, w: gap, h: 0.6 * h };
    return (
      glyph.w >= Math.max(2.5 * glyph.h, 0.4 * h) &&
      glyph.w <= 1.2 * h &&
      containsPoint(slot, getCenter(glyph))
    );
  };
  return {
    words: words.map(({ text, rect }, index) => {
      const next = words[index + 1];
      const isSplit =
        next &&
        /[a-z\d] [a-z\d]/i.test(`${text} ${next.text}`) &&
        glyphs.some((glyph) => isUnderscoreBetween(glyph, rect, next.rect));
      return { text: isSplit ? `${text}_` : text, rect };
    }),
  };
}
