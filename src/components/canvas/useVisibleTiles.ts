import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getFullRect, inflateRect, intersectRects } from '@/lib/geometry/rect';
import { toViewRect } from '@/lib/geometry/viewport';
import type { Rect } from '@/lib/schemas/draft';
import { projectPart } from '@/lib/stitching/placement';
import type { Scene } from '@/lib/stitching/scene';
import type { Viewport } from './useViewport';

// Tiles within this distance of the view, in dp, load before they scroll in.
const PRELOAD_DISTANCE = 240;

export interface VisibleTile {
  path: string;
  /** On the working image. */
  rect: Rect;
}

/** The tiles in or near the view. It re-renders only when that set changes. */
export function useVisibleTiles(
  scene: Scene,
  { bounds, transform }: Viewport,
): VisibleTile[] {
  const tiles = useMemo(
    () =>
      scene.sources.flatMap(({ assetId, tiles }) =>
        tiles.flatMap((tile) => {
          const rect = projectPart(scene, { assetId, rect: tile.rect });
          return rect ? { path: tile.path, rect } : [];
        }),
      ),
    [scene],
  );
  const [joinedPaths, setJoinedPaths] = useState(tiles[0].path);
  const loadRect = inflateRect(
    getFullRect(bounds.view),
    PRELOAD_DISTANCE,
    PRELOAD_DISTANCE,
  );

  useAnimatedReaction(
    () => {
      const current = transform.get();
      return tiles
        .filter(({ rect }) =>
          intersectRects(toViewRect(rect, current), loadRect),
        )
        .map(({ path }) => path)
        .join();
    },
    (paths, previousPaths) => {
      if (paths !== previousPaths) scheduleOnRN(setJoinedPaths, paths);
    },
  );

  return useMemo(
    () => tiles.filter(({ path }) => joinedPaths.includes(path)),
    [tiles, joinedPaths],
  );
}
