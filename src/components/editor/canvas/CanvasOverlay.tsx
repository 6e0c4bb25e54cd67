import {
  Canvas,
  DashPathEffect,
  Group,
  Picture,
  Rect,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { Viewport } from '@/components/canvas/useViewport';
import { toSkRect } from '@/lib/skia/images';
import { colors } from '@/theme/tokens';
import { FrameOverlay, MarqueeOverlay } from './FrameOverlay';
import type { SuggestionMarker } from './suggestionMarkers';
import type { FrameValue } from './types';
import type { RedactionPictures } from './useRedactionPictures';

interface CanvasOverlayProps {
  viewport: Viewport;
  pictures: RedactionPictures;
  markers: SuggestionMarker[];
  selectedSuggestionId: string | undefined;
  frame: FrameValue;
  marquee: FrameValue;
  isCropping: boolean;
}

function renderBoxes(markers: SuggestionMarker[]): ReactNode {
  return markers
    .flatMap(({ boxes }) => boxes)
    .map((box, index) => <Rect key={index} rect={toSkRect(box)} />);
}

/** One view-sized Skia canvas for redactions, outlines and handles. */
export function CanvasOverlay({
  viewport: { bounds, transform },
  pictures,
  markers,
  selectedSuggestionId,
  frame,
  marquee,
  isCropping,
}: CanvasOverlayProps): ReactNode {
  const imageTransform = useDerivedValue(() => {
    const { x, y, scale } = transform.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  const frameTransform = useDerivedValue(() => {
    const { x, y, w, h } = frame.get() ?? { x: 0, y: 0, w: 0, h: 0 };
    return [{ translateX: x }, { translateY: y }, { scaleX: w }, { scaleY: h }];
  });
  const underStrokeWidth = useDerivedValue(() => 2.5 / transform.get().scale);
  const strokeWidth = useDerivedValue(() => 1.5 / transform.get().scale);
  const dashIntervals = useDerivedValue(() => [
    4 / transform.get().scale,
    3 / transform.get().scale,
  ]);

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Canvas style={bounds.view} colorSpace="srgb">
        <Group transform={imageTransform}>
          <Group clip={toSkRect(bounds.content)}>
            <Picture picture={pictures.unselected} />
            <Group transform={frameTransform}>
              <Picture picture={pictures.selected} />
            </Group>
          </Group>
          <Group color={colors.tone.action} opacity={0.4}>
            {renderBoxes(
              markers.filter(
                ({ suggestion }) => suggestion.id === selectedSuggestionId,
              ),
            )}
          </Group>
          <Group
            style="stroke"
            strokeWidth={underStrokeWidth}
            color={colors.surface.page}
          >
            {renderBoxes(markers)}
          </Group>
          <Group
            style="stroke"
            strokeWidth={strokeWidth}
            color={colors.tone.readout}
          >
            <DashPathEffect intervals={dashIntervals} />
            {renderBoxes(markers)}
          </Group>
        </Group>
        <FrameOverlay
          frame={frame}
          transform={transform}
          dimsOutside={isCropping}
        />
        <MarqueeOverlay frame={marquee} transform={transform} />
      </Canvas>
    </View>
  );
}
