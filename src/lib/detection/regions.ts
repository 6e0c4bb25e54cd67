import { getArea, getCoveredRatio } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';

/** The longer side of `rect` divided by the shorter. */
export function getElongation({ w, h }: Rect): number {
  'worklet';
  return Math.max(w / h, h / w);
}

export function isMostlyInside(rect: Rect, covers: Rect[]): boolean {
  'worklet';
  return covers.some((cover) => getCoveredRatio(rect, cover) > 0.6);
}

/** Drops each of `rects` that lies mostly inside a larger one. */
export function removeNestedRects(rects: Rect[]): Rect[] {
  'worklet';
  const outerRects: Rect[] = [];
  for (const rect of [...rects].sort((a, b) => getArea(b) - getArea(a))) {
    if (!isMostlyInside(rect, outerRects)) outerRects.push(rect);
  }
  return outerRects;
}
