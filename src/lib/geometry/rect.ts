import type { Rect } from '@/lib/schemas/draft';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

// Absorbs floating-point error, so that 9.9999999 does not round out to 9.
const PIXEL_EPSILON = 1e-6;

export function getFullRect({ width, height }: Size): Rect {
  'worklet';
  return { x: 0, y: 0, w: width, h: height };
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function createRectFromEdges(
  left: number,
  top: number,
  right: number,
  bottom: number,
): Rect {
  'worklet';
  return { x: left, y: top, w: right - left, h: bottom - top };
}

export function getArea(rect: Rect): number {
  'worklet';
  return rect.w * rect.h;
}

/** The longer side of `rect` divided by the shorter. */
export function getElongation({ w, h }: Rect): number {
  'worklet';
  return Math.max(w / h, h / w);
}

export function getCenter(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.w / 2, y: rect.y + rect.h / 2 };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  'worklet';
  return (
    x >= rect.x && x <= rect.x + rect.w && y >= rect.y && y <= rect.y + rect.h
  );
}

/** Returns null when the rectangles share no area. */
export function intersectRects(a: Rect, b: Rect): Rect | null {
  'worklet';
  const intersection = createRectFromEdges(
    Math.max(a.x, b.x),
    Math.max(a.y, b.y),
    Math.min(a.x + a.w, b.x + b.w),
    Math.min(a.y + a.h, b.y + b.h),
  );
  return intersection.w > 0 && intersection.h > 0 ? intersection : null;
}

/** The share of `rect`'s area, from 0 to 1, that lies inside `cover`. */
export function getCoveredRatio(rect: Rect, cover: Rect): number {
  'worklet';
  const intersection = intersectRects(rect, cover);
  return intersection ? getArea(intersection) / getArea(rect) : 0;
}

/** The smallest rectangle around `rects`; empty for an empty list. */
export function getBounds(rects: Rect[]): Rect {
  'worklet';
  if (rects.length === 0) return { x: 0, y: 0, w: 0, h: 0 };
  return createRectFromEdges(
    Math.min(...rects.map((rect) => rect.x)),
    Math.min(...rects.map((rect) => rect.y)),
    Math.max(...rects.map((rect) => rect.x + rect.w)),
    Math.max(...rects.map((rect) => rect.y + rect.h)),
  );
}

export function translateRect(rect: Rect, dx: number, dy: number): Rect {
  'worklet';
  return { x: rect.x + dx, y: rect.y + dy, w: rect.w, h: rect.h };
}

export function inflateRect(rect: Rect, dx: number, dy: number): Rect {
  'worklet';
  return {
    x: rect.x - dx,
    y: rect.y - dy,
    w: rect.w + 2 * dx,
    h: rect.h + 2 * dy,
  };
}

export function roundRectOutward(rect: Rect): Rect {
  'worklet';
  return createRectFromEdges(
    Math.floor(rect.x + PIXEL_EPSILON),
    Math.floor(rect.y + PIXEL_EPSILON),
    Math.ceil(rect.x + rect.w - PIXEL_EPSILON),
    Math.ceil(rect.y + rect.h - PIXEL_EPSILON),
  );
}

/** Applies to `rect` the scale and translation that take `from` onto `to`. */
export function mapRect(rect: Rect, from: Rect, to: Rect): Rect {
  'worklet';
  const scaleX = to.w / from.w;
  const scaleY = to.h / from.h;
  return {
    x: to.x + (rect.x - from.x) * scaleX,
    y: to.y + (rect.y - from.y) * scaleY,
    w: rect.w * scaleX,
    h: rect.h * scaleY,
  };
}

export function normalizeRect(rect: Rect, size: Size): Rect {
  'worklet';
  return mapRect(rect, getFullRect(size), { x: 0, y: 0, w: 1, h: 1 });
}

export function denormalizeRect(rect: Rect, size: Size): Rect {
  'worklet';
  return mapRect(rect, { x: 0, y: 0, w: 1, h: 1 }, getFullRect(size));
}

/** The largest scale at which `content` fits inside `container`. */
export function getFitScale(content: Size, container: Size): number {
  'worklet';
  return Math.min(
    container.width / content.width,
    container.height / content.height,
  );
}
