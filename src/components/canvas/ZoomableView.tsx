import { type ReactNode, useMemo, type WheelEvent } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/lib/geometry/rect';
import { alignPoints, toImagePoint } from '@/lib/geometry/viewport';
import type { Viewport } from './useViewport';

const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_DELAY_MS = 220;
const MAX_TAP_DISTANCE = 10;
const WHEEL_ZOOM_RATE = 0.002;

interface ZoomableViewProps {
  viewport: Viewport;
  /** What one finger does. */
  dragGesture: PanGesture;
  /** Receives the position in dp. */
  onTap?: (point: Point) => void;
  children: ReactNode;
}

/** Adds pinch, double-tap and mouse-wheel zoom to `viewport`. */
export function ZoomableView({
  viewport,
  dragGesture,
  onTap,
  children,
}: ZoomableViewProps): ReactNode {
  const { bounds, initialScale, transform, setTransform, animateTransform } =
    viewport;
  const pinchStart = useSharedValue({ x: 0, y: 0, scale: 1 });

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .onStart(({ focalX, focalY }) => {
        const { x, y } = toImagePoint(
          { x: focalX, y: focalY },
          transform.get(),
        );
        pinchStart.set({ x, y, scale: transform.get().scale });
      })
      .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
        // The focal point jumps to the remaining finger when the other lifts.
        if (numberOfPointers < 2) return;
        const start = pinchStart.get();
        setTransform(
          alignPoints(
            start,
            { x: focalX, y: focalY },
            start.scale * scale,
            bounds,
          ),
        );
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(3 * MAX_TAP_DISTANCE)
      .onStart((event) => {
        const current = transform.get();
        const isZoomedIn = current.scale > initialScale * 1.2;
        const scale = initialScale * (isZoomedIn ? 1 : DOUBLE_TAP_ZOOM);
        animateTransform(
          alignPoints(toImagePoint(event, current), event, scale, bounds),
        );
      });
    const singleTap = Gesture.Tap()
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => {
        if (onTap) scheduleOnRN(onTap, { x, y });
      });
    return Gesture.Race(
      Gesture.Simultaneous(pinch, dragGesture),
      Gesture.Exclusive(doubleTap, singleTap),
    );
  }, [
    animateTransform,
    bounds,
    dragGesture,
    initialScale,
    onTap,
    pinchStart,
    setTransform,
    transform,
  ]);

  function onWheel({
    clientX,
    clientY,
    deltaY,
    currentTarget,
  }: WheelEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    const point = { x: clientX - left, y: clientY - top };
    const current = transform.get();
    const scale = current.scale * Math.exp(-deltaY * WHEEL_ZOOM_RATE);
    setTransform(
      alignPoints(toImagePoint(point, current), point, scale, bounds),
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      {/* React Native's types omit onWheel, which only a browser fires. */}
      <View
        collapsable={false}
        className="flex-1 overflow-hidden bg-surface-raised"
        {...{ onWheel }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
