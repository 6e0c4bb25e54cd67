import type { Rect } from '@/lib/schemas/draft';
import {
  clampValue,
  containsPoint,
  createRectFromEdges,
  getCenter,
  inflateRect,
  type Point,
} from './rect';

type Side = -1 | 0 | 1;

/** The dragged side on each axis: -1 start, 1 end. Both 0 moves the frame. */
export interface FrameHandle {
  x: Side;
  y: Side;
}

export const MOVE_HANDLE: FrameHandle = { x: 0, y: 0 };
export const BOTTOM_RIGHT_HANDLE: FrameHandle = { x: 1, y: 1 };

// Half of a 44 dp touch target.
const HANDLE_RADIUS = 22;
const MIN_FRAME_SIDE = 4;

/** A side's reach into a small frame shrinks, so that its middle still moves it. */
function findNearSide(position: number, start: number, length: number): Side {
  'worklet';
  const innerReach = Math.min(HANDLE_RADIUS, length / 4);
  if (position < start + innerReach) return -1;
  return position > start + length - innerReach ? 1 : 0;
}

/** What a touch at `point` grabs, if anything. Both arguments are in dp. */
export function findFrameHandle(frame: Rect, point: Point): FrameHandle | null {
  'worklet';
  if (!containsPoint(inflateRect(frame, HANDLE_RADIUS, HANDLE_RADIUS), point))
    return null;
  const x = findNearSide(point.x, frame.x, frame.w);
  const y = findNearSide(point.y, frame.y, frame.h);
  // The long sides of a thin frame are too close together to grab apart.
  if (x === 0 && frame.h < 2 * HANDLE_RADIUS) return MOVE_HANDLE;
  if (y === 0 && frame.w < 2 * HANDLE_RADIUS) return MOVE_HANDLE;
  return { x, y };
}

export function createRectFromPoints(a: Point, b: Point): Rect {
  'worklet';
  return createRectFromEdges(
    Math.min(a.x, b.x),
    Math.min(a.y, b.y),
    Math.max(a.x, b.x),
    Math.max(a.y, b.y),
  );
}

function moveFrame(frame: Rect, delta: Point, limits: Rect): Rect {
  'worklet';
  return {
    x: clampValue(
      Math.round(frame.x + delta.x),
      limits.x,
      limits.x + limits.w - frame.w,
    ),
    y: clampValue(
      Math.round(frame.y + delta.y),
      limits.y,
      limits.y + limits.h - frame.h,
    ),
    w: frame.w,
    h: frame.h,
  };
}

/**
 * Drags `handle` by `delta`, in whole pixels and inside `limits`. A non-null
 * `aspectRatio` (width over height) is kept while resizing.
 */
export function dragFrame(
  frame: Rect,
  handle: FrameHandle,
  delta: Point,
  limits: Rect,
  aspectRatio: number | null,
): Rect {
  'worklet';
  if (handle.x === 0 && handle.y === 0) return moveFrame(frame, delta, limits);
  const right = frame.x + frame.w;
  const bottom = frame.y + frame.h;
  const maxWidth =
    handle.x < 0 ? right - limits.x : limits.x + limits.w - frame.x;
  const maxHeight =
    handle.y < 0 ? bottom - limits.y : limits.y + limits.h - frame.y;
  let width = clampValue(
    frame.w + handle.x * delta.x,
    MIN_FRAME_SIDE,
    maxWidth,
  );
  let height = clampValue(
    frame.h + handle.y * delta.y,
    MIN_FRAME_SIDE,
    maxHeight,
  );
  if (aspectRatio !== null) {
    const followsWidth =
      Math.abs(width - frame.w) >= Math.abs(height - frame.h) * aspectRatio;
    width = Math.min(
      followsWidth ? width : height * aspectRatio,
      maxWidth,
      maxHeight * aspectRatio,
    );
    height = width / aspectRatio;
  }
  const w = Math.max(1, Math.round(width));
  const h = Math.max(1, Math.round(height));
  return {
    x: handle.x < 0 ? right - w : frame.x,
    y: handle.y < 0 ? bottom - h : frame.y,
    w,
    h,
  };
}

/** The largest frame of `aspectRatio` inside `limits`, centred near `frame`. */
export function fitAspectRatio(
  frame: Rect,
  aspectRatio: number,
  limits: Rect,
): Rect {
  const width = Math.min(limits.w, limits.h * aspectRatio);
  const w = Math.max(1, Math.round(width));
  const h = Math.max(1, Math.round(width / aspectRatio));
  return moveFrame(
    { ...getCenter(frame), w, h },
    { x: -w / 2, y: -h / 2 },
    limits,
  );
}
