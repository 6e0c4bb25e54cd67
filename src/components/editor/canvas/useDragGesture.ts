import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Viewport } from '@/components/canvas/useViewport';
import {
  createRectFromPoints,
  dragFrame,
  findFrameHandle,
  type FrameHandle,
} from '@/lib/geometry/frame';
import type { Point } from '@/lib/geometry/rect';
import { alignPoints, toImagePoint, toViewRect } from '@/lib/geometry/viewport';
import type { Rect } from '@/lib/schemas/draft';
import type { EditorTool, FrameValue } from './types';

const MIN_DRAG_DISTANCE = 5;
const HOLD_TO_SELECT_MS = 450;

/** 'frame' moved or resized the frame; the others swept out a marquee. */
export type DragKind = 'frame' | 'area' | 'words';

type Drag =
  | { kind: 'frame'; handle: FrameHandle; startFrame: Rect }
  | { kind: 'area' | 'words' | 'pan' };

interface DragOptions {
  viewport: Viewport;
  tool: EditorTool;
  frame: FrameValue;
  marquee: FrameValue;
  frameLimits: Rect;
  onDragEnd: (kind: DragKind, rect: Rect) => void;
}

interface TouchDown {
  viewPoint: Point;
  imagePoint: Point;
  timeMs: number;
}

function createDragGesture(
  { viewport, tool, frame, marquee, frameLimits, onDragEnd }: DragOptions,
  touchDown: SharedValue<TouchDown>,
  activeDrag: SharedValue<Drag | null>,
): PanGesture {
  const { bounds, transform, setTransform, startFling } = viewport;
  const aspectRatio = tool.name === 'crop' ? tool.aspectRatio : null;

  function chooseDrag(point: Point): Drag {
    'worklet';
    if (tool.name === 'area') return { kind: 'area' };
    const { viewPoint, timeMs } = touchDown.get();
    const startFrame = frame.get();
    const handle =
      startFrame &&
      findFrameHandle(toViewRect(startFrame, transform.get()), viewPoint);
    if (handle) return { kind: 'frame', handle, startFrame };
    // A sideways drag selects words unless the image can pan that way.
    const isSideways =
      Math.abs(point.x - viewPoint.x) > Math.abs(point.y - viewPoint.y);
    const canPanSideways =
      bounds.content.w * transform.get().scale > bounds.view.width;
    const wasHeld = Date.now() - timeMs > HOLD_TO_SELECT_MS;
    const selectsWords =
      tool.name === 'select' && (wasHeld || (isSideways && !canPanSideways));
    return { kind: selectsWords ? 'words' : 'pan' };
  }

  function updateDrag(point: Point): void {
    'worklet';
    const drag = activeDrag.get();
    const start = touchDown.get().imagePoint;
    const current = toImagePoint(point, transform.get());
    if (drag?.kind === 'pan') {
      setTransform(alignPoints(start, point, transform.get().scale, bounds));
    } else if (drag?.kind === 'frame') {
      const delta = { x: current.x - start.x, y: current.y - start.y };
      frame.set(
        dragFrame(
          drag.startFrame,
          drag.handle,
          delta,
          frameLimits,
          aspectRatio,
        ),
      );
    } else if (drag) {
      marquee.set(createRectFromPoints(start, current));
    }
  }

  function cancelDrag(): void {
    'worklet';
    const drag = activeDrag.get();
    if (drag?.kind === 'frame') frame.set(drag.startFrame);
    marquee.set(null);
    activeDrag.set(null);
  }

  return (
    Gesture.Pan()
      .minDistance(MIN_DRAG_DISTANCE)
      // Anchoring on touch-down keeps the distance moved before activation.
      .onBegin(({ x, y }) => {
        // Stops a fling that is still running.
        setTransform(transform.get());
        const imagePoint = toImagePoint({ x, y }, transform.get());
        touchDown.set({
          viewPoint: { x, y },
          imagePoint,
          timeMs: Date.now(),
        });
      })
      .onStart((event) => {
        if (event.numberOfPointers === 1) activeDrag.set(chooseDrag(event));
      })
      .onUpdate((event) => {
        // A second finger turns the touch into a pinch.
        if (event.numberOfPointers > 1) cancelDrag();
        updateDrag(event);
      })
      .onEnd((event, isCompleted) => {
        const drag = activeDrag.get();
        if (!drag || !isCompleted) return;
        updateDrag(event);
        activeDrag.set(null);
        if (drag.kind === 'pan') {
          startFling({ x: event.velocityX, y: event.velocityY });
        } else {
          const rect = drag.kind === 'frame' ? frame.get() : marquee.get();
          scheduleOnRN(onDragEnd, drag.kind, rect!);
        }
      })
      .onFinalize(cancelDrag)
  );
}

/** The one-finger drag. It runs on the UI thread, and reports only on release. */
export function useDragGesture(options: DragOptions): PanGesture {
  const origin = { x: 0, y: 0 };
  const touchDown = useSharedValue({
    viewPoint: origin,
    imagePoint: origin,
    timeMs: 0,
  });
  const activeDrag = useSharedValue<Drag | null>(null);
  return createDragGesture(options, touchDown, activeDrag);
}
