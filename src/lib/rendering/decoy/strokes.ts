import { getPixelDistance } from '@/lib/skia/pixels';
import {
  getColorDistance,
  getLuma,
  getPixelColor,
  type Rgb,
  type Samples,
} from './samples';

export type TextPresence = 'present' | 'unknown' | 'unlikely' | 'absent';

interface Stroke {
  row: number;
  color: Rgb;
  /** The weaker of its two edges. */
  contrast: number;
}

const MIN_CONTRAST = 20;
// An anti-aliased edge is complete within this many pixels.
const EDGE_WIDTH = 2;
const MAX_STROKE_WIDTH = 40;
const MIN_STROKE_COUNT = 10;
const MIN_STROKES_PER_ROW = 5;
const MAX_PEAK_COUNT = 4;
const SIMILAR_COLOR_DISTANCE = 12;
const JPEG_TOLERANCE = 22;
const JPEG_LUMA_WINDOW = 24;
const JPEG_CONTRAST_LEVELS = [40, 70, 100];
const MIN_PEAK_SHARE = 0.4;
const MAX_PLAIN_STROKE_COUNT = 120;
const MAX_DETAILED_STROKE_COUNT = 1000;

/** Horizontal runs of one colour, within `tolerance`, between two sharp edges. */
function listStrokes(
  { pixels, width, height }: Samples,
  tolerance: number,
  minWidth: number,
): Stroke[] {
  'worklet';
  const strokes: Stroke[] = [];
  for (let y = 0; y < height; y++) {
    const rowEnd = (y + 1) * width - EDGE_WIDTH;
    let start = y * width + EDGE_WIDTH;
    for (let next = start + 1; next < rowEnd; next++) {
      if (getPixelDistance(pixels, start, next) <= tolerance) continue;
      const strokeWidth = next - start;
      if (strokeWidth >= minWidth && strokeWidth <= MAX_STROKE_WIDTH) {
        const middle = start + (strokeWidth >> 1);
        const contrast = Math.min(
          getPixelDistance(pixels, middle, start - EDGE_WIDTH),
          getPixelDistance(pixels, middle, next - 1 + EDGE_WIDTH),
        );
        if (contrast >= MIN_CONTRAST) {
          const color = getPixelColor(pixels, middle);
          strokes.push({ row: y, color, contrast });
        }
      }
      start = next;
    }
  }
  return strokes;
}

/** A line of text puts many strokes on one scanline; an eye or a post does not. */
function selectCrowdedRows(strokes: Stroke[]): Stroke[] {
  'worklet';
  const countsByRow: number[] = [];
  for (const { row } of strokes) countsByRow[row] = (countsByRow[row] ?? 0) + 1;
  return strokes.filter(({ row }) => countsByRow[row] >= MIN_STROKES_PER_ROW);
}

/**
 * Lossless text repeats one exact colour. A photo's clipped shadows do too, but
 * among many strokes of almost that colour.
 */
function hasExactColorPeak(strokes: Stroke[]): boolean {
  'worklet';
  const tallies = new Map<number, { color: Rgb; count: number }>();
  for (const { color } of strokes) {
    const key = (color[0] << 16) | (color[1] << 8) | color[2];
    tallies.set(key, { color, count: (tallies.get(key)?.count ?? 0) + 1 });
  }
  const countSimilarStrokes = (color: Rgb): number =>
    strokes.filter(
      (stroke) =>
        getColorDistance(stroke.color, color) <= SIMILAR_COLOR_DISTANCE,
    ).length;
  return Array.from(tallies.values())
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_PEAK_COUNT)
    .some(
      ({ color, count }) =>
        count >= MIN_STROKE_COUNT &&
        count >= countSimilarStrokes(color) * MIN_PEAK_SHARE,
    );
}

/** JPEG smears the colour of text, but its strongest strokes keep one luma. */
function hasLumaPeak(strokes: Stroke[]): boolean {
  'worklet';
  const lumas = strokes
    .map(({ color }) => getLuma(color))
    .sort((a, b) => a - b);
  const requiredCount = Math.max(
    MIN_STROKE_COUNT * 2,
    Math.ceil(lumas.length * MIN_PEAK_SHARE),
  );
  return lumas.some(
    (luma, index) =>
      lumas[index + requiredCount - 1] - luma <= JPEG_LUMA_WINDOW,
  );
}

/**
 * Whether full-resolution `scanlines` cross rendered text of any colour. The more
 * sharp detail a photo has, the more easily it masks compressed text.
 */
export function detectText(scanlines: Samples): TextPresence {
  'worklet';
  if (hasExactColorPeak(listStrokes(scanlines, 0, 1))) return 'present';
  const strokes = listStrokes(scanlines, JPEG_TOLERANCE, 2);
  const strokesByLevel = JPEG_CONTRAST_LEVELS.map((level) =>
    selectCrowdedRows(strokes.filter(({ contrast }) => contrast >= level)),
  );
  if (strokesByLevel.some(hasLumaPeak)) return 'present';
  const strokeCount = strokesByLevel[0].length;
  if (strokeCount <= MAX_PLAIN_STROKE_COUNT) return 'absent';
  return strokeCount <= MAX_DETAILED_STROKE_COUNT ? 'unlikely' : 'unknown';
}
