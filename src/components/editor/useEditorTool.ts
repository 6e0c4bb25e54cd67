import { useLayoutEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { getAreaBoxes } from '@/lib/drafts/areaBoxes';
import { cropDraft } from '@/lib/drafts/imageEdits';
import { moveRedactionBox } from '@/lib/drafts/redactionEdits';
import { getCropRect } from '@/lib/geometry/crop';
import { getCoveredRatio, intersectRects } from '@/lib/geometry/rect';
import type { Draft, Rect } from '@/lib/schemas/draft';
import { anchorRect } from '@/lib/stitching/placement';
import { buildScene } from '@/lib/stitching/scene';
import { useAppModel } from '@/lib/stores/context';
import type { Selection } from '@/lib/stores/editorStore';
import type { EditorTool, FrameValue, SelectedBox } from './canvas/types';
import type { DragKind } from './canvas/useDragGesture';
import type { EditorActions } from './editorActions';

export const SELECT_TOOL: EditorTool = { name: 'select' };

/** The active tool, and the frame that it or the selection puts on the canvas. */
export interface ToolController {
  tool: EditorTool;
  frame: FrameValue;
  selectedBox: SelectedBox | null;
  /** Clears the selection. Leaving Crop this way discards its frame. */
  setTool(tool: EditorTool): void;
  /** Applies a crop in progress, and returns to the select tool. */
  finishTool(): void;
  commitDrag(kind: DragKind, rect: Rect): void;
}

function findSelectedBox(
  draft: Draft,
  selection: Selection | null,
): SelectedBox | null {
  if (selection?.kind !== 'redaction') return null;
  const redaction = draft.redactions.find(({ id }) => id === selection.id);
  const box =
    redaction &&
    getAreaBoxes(buildScene(draft), redaction.parts).at(selection.boxIndex);
  return box ? { redaction, box } : null;
}

export function useEditorTool(
  draft: Draft,
  actions: EditorActions,
): ToolController {
  const { selection, setSelection } = useStore(useAppModel().editorStore);
  const [tool, setToolState] = useState(SELECT_TOOL);
  const frame = useSharedValue<Rect | null>(null);
  const isCropping = tool.name === 'crop';
  const selectedBox = useMemo(
    () => (isCropping ? null : findSelectedBox(draft, selection)),
    [draft, isCropping, selection],
  );
  const { crop, width, height } = draft;

  useLayoutEffect(() => {
    frame.set(
      isCropping
        ? getCropRect({ crop, width, height })
        : (selectedBox?.box ?? null),
    );
  }, [frame, isCropping, selectedBox, crop, width, height]);

  function setTool(nextTool: EditorTool): void {
    setSelection(null);
    setToolState(nextTool);
  }

  function finishTool(): void {
    const cropRect = frame.get();
    if (isCropping && cropRect)
      actions.applyEdit((current) => cropDraft(current, cropRect));
    setTool(SELECT_TOOL);
  }

  function commitDrag(kind: DragKind, rect: Rect): void {
    if (kind === 'words') {
      void actions.hideWordsIn(rect);
    } else if (kind === 'area') {
      const area = intersectRects(rect, getCropRect(draft));
      if (!area) return;
      setTool(SELECT_TOOL);
      actions.hideAreas([anchorRect(buildScene(draft), area)]);
    } else if (selectedBox) {
      const { redaction, box } = selectedBox;
      const edited = actions.applyEdit((current) =>
        moveRedactionBox(current, redaction, box, rect),
      )!;
      const { id, parts } = edited.redactions.find(
        (item) => item.id === redaction.id,
      )!;
      const overlaps = getAreaBoxes(buildScene(edited), parts).map(
        (editedBox) => getCoveredRatio(rect, editedBox),
      );
      setSelection({
        kind: 'redaction',
        id,
        boxIndex: overlaps.indexOf(Math.max(...overlaps)),
      });
    }
  }

  return { tool, frame, selectedBox, setTool, finishTool, commitDrag };
}
