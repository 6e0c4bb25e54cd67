import { clampValue, getArea, type Point } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import type { Recognition } from '@/lib/services/scanner';
import { clipBoxes, getTextBox, padRect } from './text/boxes';
import { layOutLines } from './text/layout';
import { groupParagraphs } from './text/paragraphs';
import { searchParagraphs } from './text/search';

function getDistance(rect: Rect, { x, y }: Point): number {
  return Math.hypot(
    x - clampValue(x, rect.x, rect.x + rect.w),
    y - clampValue(y, rect.y, rect.y + rect.h),
  );
}

/** Unlike `intersectRects`, also true for a rectangle with no area. */
function doRectsTouch(a: Rect, b: Rect): boolean {
  return (
    a.x <= b.x + b.w && b.x <= a.x + a.w && a.y <= b.y + b.h && b.y <= a.y + a.h
  );
}

/**
 * The box that hides the word, code, face or picture nearest to `point`, within
 * `tolerance` source pixels. Of several under the point, the first kind wins.
 */
export function findBoxAtPoint(
  recognition: Recognition,
  point: Point,
  tolerance: number,
): Rect | null {
  const { lines, codes, faces, pictures } = recognition;
  const wordTargets = layOutLines(lines).flatMap((line) =>
    line.words.map(({ rect, start, end }) => ({
      distance: getDistance(rect, point),
      getBox: () => getTextBox({ line, start, end }),
    })),
  );
  const regionTargets = [
    ...codes,
    ...faces,
    ...[...pictures].sort((a, b) => getArea(a) - getArea(b)),
  ].map((rect) => ({
    distance: getDistance(rect, point),
    getBox: () => padRect(rect),
  }));
  const [nearest] = [...wordTargets, ...regionTargets]
    .filter(({ distance }) => distance <= tolerance)
    .sort((a, b) => a.distance - b.distance);
  return clipBoxes(nearest ? [nearest.getBox()] : [], recognition)[0] ?? null;
}

/** One box for each line, fitted to the words that `dragRect` crosses. */
export function findWordBoxes(
  recognition: Recognition,
  dragRect: Rect,
): Rect[] {
  const boxes = layOutLines(recognition.lines).flatMap((line) => {
    // At the line's height, so that a level drag also crosses the short words.
    const { y, h } = line.rect;
    const words = line.words.filter(({ rect }) =>
      doRectsTouch({ ...rect, y, h }, dragRect),
    );
    if (words.length === 0) return [];
    const { end } = words[words.length - 1];
    return getTextBox({ line, start: words[0].start, end });
  });
  return clipBoxes(boxes, recognition);
}

/** Each occurrence of the plain text `query`, as one box for each line. */
export function findTextMatches(
  recognition: Recognition,
  query: string,
): Rect[][] {
  const paragraphs = groupParagraphs(layOutLines(recognition.lines));
  return searchParagraphs(paragraphs, query).map((spans) =>
    clipBoxes(spans.map(getTextBox), recognition),
  );
}
