import type { Rect } from '@/lib/schemas/draft';
import {
  clampValue,
  getCenter,
  getFitScale,
  type Point,
  type Size,
} from './rect';

/** A point of the image shows at `point * scale + (x, y)`, in dp. */
export interface ViewTransform extends Point {
  scale: number;
}

export interface ViewBounds {
  /** The part of the working image that can be shown, in its pixels. */
  content: Rect;
  view: Size;
}

// Leaves room for a handle at the edge of the image.
const VIEW_PADDING = 12;
const MAX_SCALE = 4;

function getContainScale(size: Size, view: Size): number {
  'worklet';
  return getFitScale(size, {
    width: Math.max(1, view.width - 2 * VIEW_PADDING),
    height: Math.max(1, view.height - 2 * VIEW_PADDING),
  });
}

function clampScale(scale: number, { content, view }: ViewBounds): number {
  'worklet';
  const minScale = getContainScale(
    { width: content.w, height: content.h },
    view,
  );
  return clampValue(scale, minScale, Math.max(MAX_SCALE, minScale));
}

/** Centres content that fits, and keeps larger content from leaving the view. */
function clampOffset(
  offset: number,
  start: number,
  length: number,
  viewLength: number,
): number {
  'worklet';
  if (length <= viewLength - 2 * VIEW_PADDING)
    return (viewLength - length) / 2 - start;
  return clampValue(
    offset,
    viewLength - VIEW_PADDING - start - length,
    VIEW_PADDING - start,
  );
}

export function clampTransform(
  { x, y, scale }: ViewTransform,
  { content, view }: ViewBounds,
): ViewTransform {
  'worklet';
  return {
    scale,
    x: clampOffset(x, content.x * scale, content.w * scale, view.width),
    y: clampOffset(y, content.y * scale, content.h * scale, view.height),
  };
}

export function toImagePoint(
  point: Point,
  { x, y, scale }: ViewTransform,
): Point {
  'worklet';
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function toViewRect(rect: Rect, { x, y, scale }: ViewTransform): Rect {
  'worklet';
  return {
    x: rect.x * scale + x,
    y: rect.y * scale + y,
    w: rect.w * scale,
    h: rect.h * scale,
  };
}

/** The transform near `requestedScale` that shows `imagePoint` at `viewPoint`. */
export function alignPoints(
  imagePoint: Point,
  viewPoint: Point,
  requestedScale: number,
  bounds: ViewBounds,
): ViewTransform {
  'worklet';
  const scale = clampScale(requestedScale, bounds);
  const x = viewPoint.x - imagePoint.x * scale;
  const y = viewPoint.y - imagePoint.y * scale;
  return clampTransform({ x, y, scale }, bounds);
}

/** Shows all the content, or its top if it is taller than `maxAspectRatio`. */
export function getInitialTransform(
  bounds: ViewBounds,
  maxAspectRatio: number,
): ViewTransform {
  const { content, view } = bounds;
  const height = Math.min(content.h, content.w * maxAspectRatio);
  const scale = getContainScale({ width: content.w, height }, view);
  return alignPoints(
    content,
    { x: VIEW_PADDING, y: VIEW_PADDING },
    scale,
    bounds,
  );
}

/** Centres `rect`, at up to `maxScale`. */
export function getRevealTransform(
  rect: Rect,
  maxScale: number,
  bounds: ViewBounds,
): ViewTransform {
  const { view } = bounds;
  const scale = Math.min(
    maxScale,
    getContainScale({ width: rect.w, height: rect.h }, view),
  );
  return alignPoints(
    getCenter(rect),
    { x: view.width / 2, y: view.height / 2 },
    scale,
    bounds,
  );
}
