import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  getFullRect,
  mapRect,
  type Size,
  translateRect,
} from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import type { Scene } from '@/lib/stitching/scene';
import { useAppModel } from '@/lib/stores/context';
import { WHITE } from '@/theme/swatches';
import type { Viewport } from './useViewport';
import type { VisibleTile } from './useVisibleTiles';

// With more tiles in view, each is small on screen and is decoded reduced.
const MAX_FULL_SIZE_TILES = 4;
const REDUCED_TILE_WIDTH = 128;
// A joined shot continues under the next, or a hairline would show between them.
const SEAM_UNDERLAP = 16;

function getPositionStyle({ x, y, w, h }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width: w, height: h };
}

function getRotationStyle(
  { size, layoutSize, rotation }: Scene,
  origin: Rect,
): ViewStyle {
  return {
    ...getPositionStyle(getFullRect(layoutSize)),
    transform: [
      { translateX: (size.width - layoutSize.width) / 2 - origin.x },
      { translateY: (size.height - layoutSize.height) / 2 - origin.y },
      { rotate: `${rotation}deg` },
    ],
  };
}

interface TileImageProps {
  path: string;
  rect: Rect;
  isFullSize: boolean;
}

/** expo-image decodes for its layout size, so that is fixed and then scaled. */
function TileImage({ path, rect, isFullSize }: TileImageProps): ReactNode {
  const { draftFiles } = useAppModel().services;
  const size: Size = {
    width: REDUCED_TILE_WIDTH,
    height: Math.ceil((REDUCED_TILE_WIDTH * rect.h) / rect.w),
  };
  return (
    <View
      style={{
        ...getPositionStyle(getFullRect(size)),
        transformOrigin: 'top left',
        transform: [
          { translateX: rect.x },
          { translateY: rect.y },
          { scaleX: rect.w / size.width },
          { scaleY: rect.h / size.height },
        ],
      }}
    >
      <Image
        key={String(isFullSize)}
        source={{ uri: draftFiles.getUri(path) }}
        allowDownscaling={!isFullSize}
        cachePolicy="none"
        contentFit={isFullSize ? 'fill' : 'cover'}
        style={size}
      />
    </View>
  );
}

interface SceneImagesProps {
  label: string;
  scene: Scene;
  viewport: Viewport;
  visibleTiles: VisibleTile[];
}

/** Shows the sources in view, laid out at one dp for each pixel, then zoomed. */
export const SceneImages = memo(function SceneImages({
  label,
  scene,
  viewport: { bounds, transform },
  visibleTiles,
}: SceneImagesProps): ReactNode {
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const visiblePaths = visibleTiles.map(({ path }) => path);
  const isFullSize = visibleTiles.length <= MAX_FULL_SIZE_TILES;

  return (
    <Animated.View
      style={[{ flex: 1, transformOrigin: 'top left' }, zoomStyle]}
    >
      <View
        accessible
        role="img"
        aria-label={label}
        className="overflow-hidden"
        style={getPositionStyle(bounds.content)}
      >
        <View
          aria-hidden
          pointerEvents="none"
          style={[
            getRotationStyle(scene, bounds.content),
            { backgroundColor: scene.background },
          ]}
        >
          {scene.slices.map(({ source, layoutRect }) => (
            <View
              key={source.assetId}
              style={[getPositionStyle(layoutRect), { backgroundColor: WHITE }]}
            />
          ))}
          {scene.slices.map(({ source, sourceRect, layoutRect }) => (
            <View
              key={source.assetId}
              className="overflow-hidden"
              style={getPositionStyle({
                ...layoutRect,
                h: layoutRect.h + SEAM_UNDERLAP,
              })}
            >
              {source.tiles
                .filter(({ path }) => visiblePaths.includes(path))
                .map(({ path, rect }) => (
                  <TileImage
                    key={path}
                    path={path}
                    rect={translateRect(
                      mapRect(rect, sourceRect, layoutRect),
                      -layoutRect.x,
                      -layoutRect.y,
                    )}
                    isFullSize={isFullSize}
                  />
                ))}
            </View>
          ))}
        </View>
      </View>
    </Animated.View>
  );
});
