import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Viewport } from '@/components/canvas/useViewport';
import { AppText } from '@/components/ui';
import { getLabelRect } from '@/lib/geometry/labels';
import { intersectRects } from '@/lib/geometry/rect';
import { toViewRect } from '@/lib/geometry/viewport';
import { useAppModel } from '@/lib/stores/context';
import type { SuggestionMarker } from './suggestionMarkers';
import type { FrameValue } from './types';

// Further out than this share of the initial zoom, labels would cover the image.
const MIN_LABEL_ZOOM = 0.6;

interface SuggestionLabelProps {
  marker: SuggestionMarker;
  viewport: Viewport;
  frame: FrameValue;
}

/** Touches reach it through the canvas's hit test; screen readers activate it. */
export const SuggestionLabel = memo(function SuggestionLabel({
  marker: { suggestion, boxes, label, labelSize, labelSide },
  viewport: { transform, initialScale },
  frame,
}: SuggestionLabelProps): ReactNode {
  const { setSelection } = useAppModel().editorStore.getState();
  const positionStyle = useAnimatedStyle(() => {
    const current = transform.get();
    const rect = getLabelRect(
      toViewRect(boxes[0], current),
      labelSize,
      labelSide,
    );
    const frameRect = frame.get();
    const coversFrame =
      frameRect && intersectRects(rect, toViewRect(frameRect, current));
    const isZoomedOut = current.scale < initialScale * MIN_LABEL_ZOOM;
    return {
      opacity: coversFrame || isZoomedOut ? 0 : 1,
      transform: [{ translateX: rect.x }, { translateY: rect.y }],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute' }, labelSize, positionStyle]}>
      <View
        accessible
        role="button"
        aria-label={`${label} suggestion${suggestion.text ? `: ${suggestion.text}` : ''}`}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() =>
          setSelection({
            kind: 'suggestion',
            id: suggestion.id,
            shouldReveal: true,
          })
        }
        className="items-center rounded-sm bg-surface-page"
      >
        <AppText
          variant="tag"
          tone="readout"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {label}
        </AppText>
      </View>
    </Animated.View>
  );
});
