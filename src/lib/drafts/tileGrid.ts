import type { Size } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';

// The smallest maximum texture size among supported phones.
const MAX_UNTILED_SIDE = 4096;
const MAX_TILE_SIDE = 2800;
// Holds an avatar, a QR code or several lines of text whole in one tile.
const TILE_OVERLAP = 400;

function splitSide(length: number): { start: number; size: number }[] {
  if (length <= MAX_UNTILED_SIDE) return [{ start: 0, size: length }];
  const span = length - TILE_OVERLAP;
  const tileCount = Math.ceil(span / (MAX_TILE_SIDE - TILE_OVERLAP));
  const stride = Math.ceil(span / tileCount);
  return Array.from({ length: tileCount }, (_, index) => {
    const start = index * stride;
    return { start, size: Math.min(stride + TILE_OVERLAP, length - start) };
  });
}

/** Overlapping rectangles that cover an image of `size`, in reading order. */
export function getTileRects(size: Size): Rect[] {
  return splitSide(size.height).flatMap((row) =>
    splitSide(size.width).map((column) => ({
      x: column.start,
      y: row.start,
      w: column.size,
      h: row.size,
    })),
  );
}
