import type { Viewport } from '@/components/canvas/useViewport';
import { getTypeLabel } from '@/lib/copy/details';
import { getAreaBoxes } from '@/lib/drafts/areaBoxes';
import { chooseLabelSides, type LabelSide } from '@/lib/geometry/labels';
import { inflateRect, intersectRects, type Size } from '@/lib/geometry/rect';
import { toViewRect } from '@/lib/geometry/viewport';
import type { Rect, Suggestion } from '@/lib/schemas/draft';
import type { Scene } from '@/lib/stitching/scene';
import { GLYPH_ADVANCE, typeScale } from '@/theme/tokens';

const LABEL_PADDING = 3;

export interface SuggestionMarker {
  suggestion: Suggestion;
  /** On the working image. The label belongs to the first. */
  boxes: Rect[];
  label: string;
  labelSize: Size;
  labelSide: LabelSide;
}

export function buildSuggestionMarkers(
  scene: Scene,
  suggestions: Suggestion[],
  { bounds, initialScale }: Viewport,
): SuggestionMarker[] {
  const [fontSize, height] = typeScale.tag;
  const markers = suggestions.map((suggestion) => {
    const label = getTypeLabel(suggestion.type);
    const width =
      Math.ceil(label.length * fontSize * GLYPH_ADVANCE) + 2 * LABEL_PADDING;
    const boxes = getAreaBoxes(scene, suggestion.parts).flatMap(
      (box) => intersectRects(box, bounds.content) ?? [],
    );
    return { suggestion, boxes, label, labelSize: { width, height } };
  });

  // Sides chosen at the initial zoom stay clear as the user zooms in.
  const transform = { x: 0, y: 0, scale: initialScale };
  const content = toViewRect(bounds.content, transform);
  const sides = chooseLabelSides(
    markers.map(({ boxes, labelSize }) => ({
      box: toViewRect(boxes[0], transform),
      labelSize,
    })),
    inflateRect(content, (bounds.view.width - content.w) / 2, height / 2),
  );
  return markers.map((marker, index) => ({
    ...marker,
    labelSide: sides[index],
  }));
}
