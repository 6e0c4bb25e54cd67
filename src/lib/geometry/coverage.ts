import type { Rect } from '@/lib/schemas/draft';
import { createRectFromEdges, intersectRects } from './rect';

function subtractRect(rect: Rect, cover: Rect): Rect[] {
  const overlap = intersectRects(rect, cover);
  if (!overlap) return [rect];
  const right = rect.x + rect.w;
  const overlapBottom = overlap.y + overlap.h;
  return [
    createRectFromEdges(rect.x, rect.y, right, overlap.y),
    createRectFromEdges(rect.x, overlapBottom, right, rect.y + rect.h),
    createRectFromEdges(rect.x, overlap.y, overlap.x, overlapBottom),
    createRectFromEdges(overlap.x + overlap.w, overlap.y, right, overlapBottom),
  ].filter(({ w, h }) => w > 0 && h > 0);
}

/** The disjoint pieces of `rect` that lie outside every one of `covers`. */
export function subtractRects(rect: Rect, covers: Rect[]): Rect[] {
  return covers.reduce(
    (pieces, cover) => pieces.flatMap((piece) => subtractRect(piece, cover)),
    [rect],
  );
}
