import type { SkSurface } from '@shopify/react-native-skia';
import { getCropRect } from '@/lib/geometry/crop';
import { getFullRect } from '@/lib/geometry/rect';
import type { Draft, Rect } from '@/lib/schemas/draft';
import { runAndDispose } from '@/lib/skia/images';
import { sampleRegion } from './decoy/samples';
import { MAX_EXPORT_PIXELS, MAX_EXPORT_SIDE } from './exportSize';
import { type RenderContext, renderRegion } from './renderRegion';

const SEARCH_HEIGHT = 480;
const SAMPLES_PER_ROW = 320;
// Rows on each side of a page break that should also be free of text.
const BREAK_MARGIN = 4;

/** The row of `surface` around which the fewest edges are crossed. */
function findEmptiestRow(surface: SkSurface): number {
  'worklet';
  const size = { width: surface.width(), height: surface.height() };
  const { pixels } = runAndDispose(surface.makeImageSnapshot(), (image) =>
    sampleRegion(image, getFullRect(size), {
      width: SAMPLES_PER_ROW,
      height: size.height,
    }),
  );
  // contrastAbove[row] sums the green-channel steps of all earlier rows.
  const contrastAbove = [0];
  for (let row = 0; row < size.height; row++) {
    let contrast = contrastAbove[row];
    for (let x = 1; x < SAMPLES_PER_ROW; x++) {
      const offset = (row * SAMPLES_PER_ROW + x) * 4 + 1;
      contrast += Math.abs(pixels[offset] - pixels[offset - 4]);
    }
    contrastAbove.push(contrast);
  }
  const getContrast = (row: number): number =>
    contrastAbove[row + BREAK_MARGIN] - contrastAbove[row - BREAK_MARGIN];
  let bestRow = BREAK_MARGIN;
  for (let row = bestRow; row <= size.height - BREAK_MARGIN; row++) {
    if (getContrast(row) <= getContrast(bestRow)) bestRow = row;
  }
  return bestRow;
}

/** Splits the crop into pages of similar height, between lines of text. */
export async function findPageRegions(
  context: RenderContext,
  draft: Draft,
  signal: AbortSignal | undefined,
): Promise<Rect[]> {
  let remainder = getCropRect(draft);
  const { x, w } = remainder;
  const maxHeight = Math.min(
    MAX_EXPORT_SIDE,
    Math.floor(MAX_EXPORT_PIXELS / w),
  );
  const pages: Rect[] = [];
  while (remainder.h > maxHeight) {
    const pageCount = Math.ceil(remainder.h / (maxHeight - SEARCH_HEIGHT / 2));
    const searchTop = Math.floor(remainder.h / pageCount - SEARCH_HEIGHT / 2);
    const breakRow = await renderRegion(
      context,
      draft,
      {
        region: { x, y: remainder.y + searchTop, w, h: SEARCH_HEIGHT },
        outputSize: { width: w, height: SEARCH_HEIGHT },
        signal,
      },
      (surface) => context.runner.runWorklet(findEmptiestRow, surface),
    );
    const h = searchTop + breakRow;
    pages.push({ ...remainder, h });
    remainder = { x, y: remainder.y + h, w, h: remainder.h - h };
  }
  return [...pages, remainder];
}
