import type { Rect, Rotation } from '@/lib/schemas/draft';
import type { Size } from './rect';

export function addQuarterTurn(rotation: Rotation): Rotation {
  return ((rotation + 90) % 360) as Rotation;
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}

/** Maps `rect`, in an image of `size`, onto that image turned clockwise. */
export function rotateRect(rect: Rect, size: Size, rotation: Rotation): Rect {
  const { x, y, w, h } = rect;
  switch (rotation) {
    case 0:
      return rect;
    case 90:
      return { x: size.height - y - h, y: x, w: h, h: w };
    case 180:
      return { x: size.width - x - w, y: size.height - y - h, w, h };
    case 270:
      return { x: y, y: size.width - x - w, w: h, h: w };
  }
}

/** The inverse of `rotateRect`. `size` is the size before rotation. */
export function unrotateRect(rect: Rect, size: Size, rotation: Rotation): Rect {
  const inverse = ((360 - rotation) % 360) as Rotation;
  return rotateRect(rect, rotateSize(size, rotation), inverse);
}
