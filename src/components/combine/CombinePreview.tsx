import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { SceneImages } from '@/components/canvas/SceneImages';
import { useViewport } from '@/components/canvas/useViewport';
import { useVisibleTiles } from '@/components/canvas/useVisibleTiles';
import { ZoomableView } from '@/components/canvas/ZoomableView';
import { getFullRect, type Size } from '@/lib/geometry/rect';
import { clampTransform, getRevealTransform } from '@/lib/geometry/viewport';
import type { Scene } from '@/lib/stitching/scene';

// Two stacked phone screenshots, so that the first seam is in view.
const MAX_INITIAL_ASPECT_RATIO = 4.6;

interface CombinePreviewProps {
  size: Size;
  scene: Scene;
  /** Zooms in on the seam below this shot. */
  focusedAssetId: string | undefined;
}

export function CombinePreview({
  size,
  scene,
  focusedAssetId,
}: CombinePreviewProps): ReactNode {
  const viewport = useViewport(
    getFullRect(scene.size),
    size,
    MAX_INITIAL_ASPECT_RATIO,
  );
  const visibleTiles = useVisibleTiles(scene, viewport);
  const { bounds, transform, setTransform, startFling } = viewport;

  useLayoutEffect(() => {
    const slice = scene.slices.find(
      ({ source }) => source.assetId === focusedAssetId,
    );
    if (!slice) return;
    const { x, y, w, h } = slice.layoutRect;
    setTransform(
      getRevealTransform({ x, y: y + h, w, h: 1 }, Infinity, bounds),
    );
  }, [bounds, focusedAssetId, scene, setTransform]);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .onChange(({ changeX, changeY }) => {
          const { x, y, scale } = transform.get();
          setTransform(
            clampTransform({ x: x + changeX, y: y + changeY, scale }, bounds),
          );
        })
        .onEnd(({ velocityX, velocityY }) =>
          startFling({ x: velocityX, y: velocityY }),
        ),
    [bounds, setTransform, startFling, transform],
  );

  return (
    <ZoomableView viewport={viewport} dragGesture={panGesture}>
      <SceneImages
        label="Combined preview"
        scene={scene}
        viewport={viewport}
        visibleTiles={visibleTiles}
      />
    </ZoomableView>
  );
}
