import { getArea, getCoveredRatio, getElongation } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';

export function isMostlyInside(rect: Rect, covers: Rect[]): boolean {
  'worklet';
  return covers.some((cover) => getCoveredRatio(rect, cover) > 0.6);
}

/** A small square on a far larger picture is an avatar on a wallpaper. */
export function isFragmentOf(rect: Rect, picture: Rect): boolean {
  'worklet';
  const isOverlay =
    getElongation(rect) <= 1.25 && getArea(picture) > 16 * getArea(rect);
  return getCoveredRatio(rect, picture) > 0.5 && !isOverlay;
}

/** Drops each of `rects` that is a repeat or a piece of a larger one. */
export function removeFragments(rects: Rect[]): Rect[] {
  'worklet';
  return [...rects]
    .sort((a, b) => getArea(b) - getArea(a))
    .filter(
      (rect, index, sorted) =>
        !sorted.slice(0, index).some((larger) => isFragmentOf(rect, larger)),
    );
}
