import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Viewport } from '@/components/canvas/useViewport';
import { AppText } from '@/components/ui';
import { getLabelRect } from '@/lib/geometry/labels';
import { toViewRect } from '@/lib/geometry/viewport';
import { useAppModel } from '@/lib/stores/context';
import type { SuggestionMarker } from './suggestionMarkers';

// Further out than this share of the initial zoom, labels would cover the image.
const MIN_LABEL_ZOOM = 0.6;

interface SuggestionLabelProps {
  marker: SuggestionMarker;
  viewport: Viewport;
}

/** Touches reach it through the canvas's hit test; screen readers activate it. */
export const SuggestionLabel = memo(function SuggestionLabel({
  marker: { suggestion, boxes, label, labelSize, labelSide },
  viewport: { transform, initialScale },
}: SuggestionLabelProps): ReactNode {
  const { setSelection } = useAppModel().editorStore.getState();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getLabelRect(
      toViewRect(boxes[0], transform.get()),
      labelSize,
      labelSide,
    );
    return {
      opacity: transform.get().scale < initialScale * MIN_LABEL_ZOOM ? 0 : 1,
      transform: [{ translateX: x }, { translateY: y }],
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
