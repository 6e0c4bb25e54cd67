import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
} from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { SceneImages } from '@/components/canvas/SceneImages';
import { useViewport } from '@/components/canvas/useViewport';
import { useVisibleTiles } from '@/components/canvas/useVisibleTiles';
import { ZoomableView } from '@/components/canvas/ZoomableView';
import { formatCount } from '@/lib/copy/counts';
import { getCropRect } from '@/lib/geometry/crop';
import {
  getCenter,
  getFullRect,
  inflateRect,
  intersectRects,
  type Point,
  type Size,
} from '@/lib/geometry/rect';
import { toImagePoint } from '@/lib/geometry/viewport';
import type { Draft, Rect, Suggestion } from '@/lib/schemas/draft';
import { buildScene } from '@/lib/stitching/scene';
import { useAppModel } from '@/lib/stores/context';
import { CanvasOverlay } from './CanvasOverlay';
import { findSelectionAt } from './hitTest';
import { SuggestionLabel } from './SuggestionLabel';
import { buildSuggestionMarkers } from './suggestionMarkers';
import type { EditorTool, FrameValue, SelectedBox } from './types';
import { type DragKind, useDragGesture } from './useDragGesture';
import { useRedactionPictures } from './useRedactionPictures';

// A little taller than any phone screenshot, which therefore shows whole.
const MAX_INITIAL_ASPECT_RATIO = 2.4;
const REVEAL_ZOOM = 2;
// In dp.
const WORD_TAP_TOLERANCE = 6;
const CENTERED_AREA_SIZE = { width: 140, height: 48 };

export interface EditorCanvasHandle {
  /** A default area in the middle of the view, on the working image. */
  getCenteredArea(): Rect;
}

interface EditorCanvasProps {
  ref: Ref<EditorCanvasHandle>;
  size: Size;
  draft: Draft;
  visibleDetails: Suggestion[];
  selectedBox: SelectedBox | null;
  tool: EditorTool;
  frame: FrameValue;
  /** A tap on no area. Both arguments are in pixels of the working image. */
  onTapImage: (point: Point, tolerance: number) => void;
  onDragEnd: (kind: DragKind, rect: Rect) => void;
}

export function EditorCanvas({
  ref,
  size,
  draft,
  visibleDetails,
  selectedBox,
  tool,
  frame,
  onTapImage,
  onDragEnd,
}: EditorCanvasProps): ReactNode {
  const { editorStore } = useAppModel();
  const selection = useStore(editorStore, (state) => state.selection);
  const { sourceRefs, layout, rotation } = draft;
  const scene = useMemo(
    () => buildScene({ sourceRefs, layout, rotation }),
    [sourceRefs, layout, rotation],
  );
  const isCropping = tool.name === 'crop';
  const frameLimits = getFullRect(draft);
  const viewport = useViewport(
    isCropping ? frameLimits : getCropRect(draft),
    size,
    isCropping ? Infinity : MAX_INITIAL_ASPECT_RATIO,
  );
  const visibleTiles = useVisibleTiles(scene, viewport);
  const pictures = useRedactionPictures(draft, selectedBox);
  const marquee = useSharedValue<Rect | null>(null);
  const dragGesture = useDragGesture({
    viewport,
    tool,
    frame,
    marquee,
    frameLimits,
    onDragEnd,
  });

  const allMarkers = useMemo(
    () =>
      isCropping ? [] : buildSuggestionMarkers(scene, visibleDetails, viewport),
    [isCropping, scene, visibleDetails, viewport],
  );
  const markers = allMarkers.filter(({ boxes }) =>
    boxes.some((box) =>
      visibleTiles.some(({ rect }) => intersectRects(box, rect)),
    ),
  );

  const revealSuggestion = useEffectEvent((suggestionId: string) => {
    const marker = allMarkers.find(
      ({ suggestion }) => suggestion.id === suggestionId,
    );
    if (marker)
      viewport.revealRect(marker.boxes[0], viewport.initialScale * REVEAL_ZOOM);
  });
  useEffect(() => {
    if (selection?.kind === 'suggestion' && selection.shouldReveal)
      revealSuggestion(selection.id);
  }, [selection]);

  useImperativeHandle(ref, () => ({
    getCenteredArea() {
      const transform = viewport.transform.get();
      const center = toImagePoint(getCenter(getFullRect(size)), transform);
      const { width, height } = CENTERED_AREA_SIZE;
      return inflateRect(
        { ...center, w: 0, h: 0 },
        width / 2 / transform.scale,
        height / 2 / transform.scale,
      );
    },
  }));

  function handleTap(viewPoint: Point): void {
    if (tool.name !== 'select') return;
    const transform = viewport.transform.get();
    const tapped = findSelectionAt(
      viewPoint,
      transform,
      scene,
      draft.redactions,
      markers,
    );
    editorStore.getState().setSelection(tapped);
    if (!tapped)
      onTapImage(
        toImagePoint(viewPoint, transform),
        WORD_TAP_TOLERANCE / transform.scale,
      );
  }

  return (
    <ZoomableView
      viewport={viewport}
      dragGesture={dragGesture}
      onTap={handleTap}
    >
      <SceneImages
        label={`Screenshot with ${formatCount(draft.redactions.length, 'redaction')}`}
        scene={scene}
        viewport={viewport}
        visibleTiles={visibleTiles}
      />
      <CanvasOverlay
        viewport={viewport}
        pictures={pictures}
        markers={markers}
        selectedSuggestionId={selection?.id}
        frame={frame}
        marquee={marquee}
        isCropping={isCropping}
      />
      {markers.map((marker) => (
        <SuggestionLabel
          key={marker.suggestion.id}
          marker={marker}
          frame={frame}
          viewport={viewport}
        />
      ))}
    </ZoomableView>
  );
}
