import { getAreaBoxes } from '@/lib/drafts/areaBoxes';
import { getLabelRect } from '@/lib/geometry/labels';
import {
  containsPoint,
  getArea,
  inflateRect,
  type Point,
} from '@/lib/geometry/rect';
import { toViewRect, type ViewTransform } from '@/lib/geometry/viewport';
import type { Rect, Redaction } from '@/lib/schemas/draft';
import type { Scene } from '@/lib/stitching/scene';
import type { Selection } from '@/lib/stores/editorStore';
import type { SuggestionMarker } from './suggestionMarkers';

// Small, so that the word beside an area can still be tapped.
const HIT_SLOP = 3;

interface Target {
  viewRect: Rect;
  selection: Selection;
}

/** The smallest redaction, suggestion or label under `viewPoint`. */
export function findSelectionAt(
  viewPoint: Point,
  transform: ViewTransform,
  scene: Scene,
  redactions: Redaction[],
  markers: SuggestionMarker[],
): Selection | null {
  const redactionTargets = redactions.flatMap(({ id, parts }) =>
    getAreaBoxes(scene, parts).map((box, boxIndex): Target => ({
      viewRect: toViewRect(box, transform),
      selection: { kind: 'redaction', id, boxIndex },
    })),
  );
  const suggestionTargets = markers.flatMap(
    ({ suggestion, boxes, labelSize, labelSide }) => {
      const viewRects = boxes.map((box) => toViewRect(box, transform));
      return [
        ...viewRects,
        getLabelRect(viewRects[0], labelSize, labelSide),
      ].map((viewRect): Target => ({
        viewRect,
        selection: {
          kind: 'suggestion',
          id: suggestion.id,
          shouldReveal: false,
        },
      }));
    },
  );
  const targets = [...redactionTargets, ...suggestionTargets].sort(
    (a, b) => getArea(a.viewRect) - getArea(b.viewRect),
  );
  const findTarget = (slop: number): Target | undefined =>
    targets.find(({ viewRect }) =>
      containsPoint(inflateRect(viewRect, slop, slop), viewPoint),
    );
  return (findTarget(0) ?? findTarget(HIT_SLOP))?.selection ?? null;
}
