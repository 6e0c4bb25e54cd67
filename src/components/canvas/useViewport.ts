import { useLayoutEffect, useMemo } from 'react';
import {
  type DerivedValue,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withSpring,
} from 'react-native-reanimated';
import type { Point, Size } from '@/lib/geometry/rect';
import {
  clampTransform,
  getInitialTransform,
  getRevealTransform,
  type ViewBounds,
  type ViewTransform,
} from '@/lib/geometry/viewport';
import type { Rect } from '@/lib/schemas/draft';
import { springs } from '@/theme/tokens';

/** Zoom and pan, held in shared values so that a gesture renders nothing. */
export interface Viewport {
  bounds: ViewBounds;
  initialScale: number;
  transform: DerivedValue<ViewTransform>;
  setTransform: (transform: ViewTransform) => void;
  animateTransform: (transform: ViewTransform) => void;
  startFling: (velocity: Point) => void;
  revealRect: (rect: Rect, maxScale: number) => void;
}

export function useViewport(
  { x, y, w, h }: Rect,
  { width, height }: Size,
  maxInitialAspectRatio: number,
): Viewport {
  const bounds = useMemo(
    () => ({ content: { x, y, w, h }, view: { width, height } }),
    [x, y, w, h, width, height],
  );
  const initial = useMemo(
    () => getInitialTransform(bounds, maxInitialAspectRatio),
    [bounds, maxInitialAspectRatio],
  );
  const offsetX = useSharedValue(initial.x);
  const offsetY = useSharedValue(initial.y);
  const scale = useSharedValue(initial.scale);
  const transform = useDerivedValue(() => ({
    x: offsetX.get(),
    y: offsetY.get(),
    scale: scale.get(),
  }));

  const viewport = useMemo((): Viewport => {
    const animateTransform = (target: ViewTransform): void => {
      'worklet';
      offsetX.set(withSpring(target.x, springs.glide));
      offsetY.set(withSpring(target.y, springs.glide));
      scale.set(withSpring(target.scale, springs.glide));
    };
    return {
      bounds,
      initialScale: initial.scale,
      transform,
      animateTransform,
      setTransform: (target) => {
        'worklet';
        offsetX.set(target.x);
        offsetY.set(target.y);
        scale.set(target.scale);
      },
      startFling: (velocity) => {
        'worklet';
        const getLimit = (offset: number): Point =>
          clampTransform({ x: offset, y: offset, scale: scale.get() }, bounds);
        const min = getLimit(-Infinity);
        const max = getLimit(Infinity);
        offsetX.set(withDecay({ velocity: velocity.x, clamp: [min.x, max.x] }));
        offsetY.set(withDecay({ velocity: velocity.y, clamp: [min.y, max.y] }));
      },
      revealRect: (rect, maxScale) =>
        animateTransform(getRevealTransform(rect, maxScale, bounds)),
    };
  }, [bounds, initial, offsetX, offsetY, scale, transform]);

  useLayoutEffect(() => viewport.setTransform(initial), [viewport, initial]);
  return viewport;
}
