import { getLuma, getPixelDistance, type Rgb, type Samples } from './samples';

export type TextPresence = 'present' | 'possible' | 'absent';

interface Stroke {
  color: Rgb;
  /** The weaker of its two edges. */
  contrast: number;
}

const MIN_CONTRAST = 20;
// An anti-aliased edge is complete within this many pixels.
const EDGE_WIDTH = 2;
const MAX_STROKE_WIDTH = 40;
const MIN_STROKE_COUNT = 10;
const JPEG_TOLERANCE = 22;
const JPEG_LUMA_WINDOW = 24;
const JPEG_CONTRAST_LEVELS = [40, 70, 100];
const MIN_JPEG_STROKE_SHARE = 0.4;
const MIN_MASKING_STROKE_COUNT = 120;

/** Horizontal runs of one colour, within `tolerance`, between two sharp edges. */
function listStrokes(
  { pixels, width, height }: Samples,
  tolerance: number,
  minWidth: number,
): Stroke[] {
  'worklet';
  const strokes: Stroke[] = [];
  const edgeOffset = EDGE_WIDTH * 4;
  for (let y = 0; y < height; y++) {
    const rowEnd = (y + 1) * width * 4 - edgeOffset;
    let start = y * width * 4 + edgeOffset;
    for (let next = start + 4; next < rowEnd; next += 4) {
      if (getPixelDistance(pixels, start, next) <= tolerance) continue;
      const strokeWidth = (next - start) / 4;
      if (strokeWidth >= minWidth && strokeWidth <= MAX_STROKE_WIDTH) {
        const middle = start + (strokeWidth >> 1) * 4;
        const contrast = Math.min(
          getPixelDistance(pixels, middle, start - edgeOffset),
          getPixelDistance(pixels, middle, next - 4 + edgeOffset),
        );
        if (contrast >= MIN_CONTRAST) {
          const color: Rgb = [
            pixels[middle],
            pixels[middle + 1],
            pixels[middle + 2],
          ];
          strokes.push({ color, contrast });
        }
      }
      start = next;
    }
  }
  return strokes;
}

/** Lossless text repeats one exact colour far more often than a photo does. */
function hasExactColorPeak(strokes: Stroke[]): boolean {
  'worklet';
  const countsByColor = new Map<number, number>();
  for (const { color } of strokes) {
    const key = (color[0] << 16) | (color[1] << 8) | color[2];
    countsByColor.set(key, (countsByColor.get(key) ?? 0) + 1);
  }
  const counts = Array.from(countsByColor.values()).sort((a, b) => b - a);
  const typicalCount = counts[12] ?? 0;
  return counts[0] >= Math.max(MIN_STROKE_COUNT, typicalCount * 3);
}

/** JPEG smears the colour of text, but its strongest strokes keep one luma. */
function hasLumaPeak(strokes: Stroke[]): boolean {
  'worklet';
  const lumas = strokes
    .map(({ color }) => getLuma(color))
    .sort((a, b) => a - b);
  const requiredCount = Math.max(
    MIN_STROKE_COUNT * 2,
    Math.ceil(lumas.length * MIN_JPEG_STROKE_SHARE),
  );
  return lumas.some(
    (luma, index) =>
      lumas[index + requiredCount - 1] - luma <= JPEG_LUMA_WINDOW,
  );
}

/**
 * Whether full-resolution `scanlines` cross rendered text of any colour. It is
 * 'possible' where there is enough sharp detail to mask compressed text.
 */
export function detectText(scanlines: Samples): TextPresence {
  'worklet';
  if (hasExactColorPeak(listStrokes(scanlines, 0, 1))) return 'present';
  const strokes = listStrokes(scanlines, JPEG_TOLERANCE, 2);
  const strokesByLevel = JPEG_CONTRAST_LEVELS.map((level) =>
    strokes.filter(({ contrast }) => contrast >= level),
  );
  if (strokesByLevel.some(hasLumaPeak)) return 'present';
  return strokesByLevel[0].length >= MIN_MASKING_STROKE_COUNT
    ? 'possible'
    : 'absent';
}
