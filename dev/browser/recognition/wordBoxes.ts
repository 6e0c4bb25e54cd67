import { getMedian } from '@/lib/statistics';
import {
  containsPoint,
  createRectFromEdges,
  getBounds,
  getCenter,
} from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import type { RecognizedLine } from '@/lib/services/scanner';

// In median glyph heights.
const MAX_GLYPH_HEIGHT = 2;
const MAX_CENTER_OFFSET = 1.1;

function selectInside(glyphs: Rect[], rect: Rect): Rect[] {
  return glyphs.filter((glyph) => containsPoint(rect, getCenter(glyph)));
}

/** Tesseract stretches some word boxes over a nearby icon, and flattens others. */
export function fitWordsToGlyphs(
  { words }: RecognizedLine,
  glyphs: Rect[],
): RecognizedLine {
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
      const { y, w, h } = getBounds(
        selectInside(letters, { ...bounds, x: rect.x, w: rect.w }),
      );
      const isStretched = h < 0.8 * rect.h && h >= height;
      const isFlattened = rect.h < 0.8 * h;
      const isMisfitted = w >= 0.6 * rect.w && (isStretched || isFlattened);
      return { text, rect: isMisfitted ? { ...rect, y, h } : rect };
    }),
  };
}

function hasUnderscoreBetween(
  left: Rect,
  right: Rect,
  glyphs: Rect[],
): boolean {
  const { y, h } = getBounds([left, right]);
  // Either word's box may include the underscore.
  const slot = createRectFromEdges(
    left.x + left.w - h / 2,
    y + 0.75 * h,
    right.x + h / 2,
    y + 1.35 * h,
  );
  return selectInside(glyphs, slot).some(
    (glyph) =>
      glyph.w >= Math.max(2.5 * glyph.h, 0.35 * h) && glyph.w <= 1.2 * h,
  );
}

/** Tesseract often reads an underscore as a space, which splits a handle or key. */
export function restoreUnderscores(
  { words }: RecognizedLine,
  glyphs: Rect[],
): RecognizedLine {
  return {
    words: words.map(({ text, rect }, index) => {
      const next = words[index + 1];
      const isSplit =
        next &&
        /[a-z\d] [a-z\d]/i.test(`${text} ${next.text}`) &&
        hasUnderscoreBetween(rect, next.rect, glyphs);
      return { text: isSplit ? `${text}_` : text, rect };
    }),
  };
}
