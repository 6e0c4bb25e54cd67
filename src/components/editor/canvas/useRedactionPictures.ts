import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState } from 'react';
import { logFailure } from '@/lib/async/task';
import { getCoveredRatio } from '@/lib/geometry/rect';
import type { Patch } from '@/lib/rendering/patches';
import type { Draft } from '@/lib/schemas/draft';
import { projectPart } from '@/lib/stitching/placement';
import { buildScene } from '@/lib/stitching/scene';
import { useAppModel } from '@/lib/stores/context';
import type { SelectedBox } from './types';

// Skia's own reconciler commits after React's, and draws the old picture until then.
const DISPOSE_DELAY_MS = 1000;

export interface RedactionPictures {
  /** Everything but the selected box, in pixels of the working image. */
  unselected: SkPicture;
  /** The selected box as a unit square, so that it can follow the frame. */
  selected: SkPicture;
}

export function useRedactionPictures(
  draft: Draft,
  selectedBox: SelectedBox | null,
): RedactionPictures {
  const { renderer } = useAppModel();
  const [summaryLoadCount, setSummaryLoadCount] = useState(0);

  useEffect(() => {
    if (renderer.hasAllSummaries(draft)) return;
    renderer
      .loadSummaries(draft)
      .then(() => setSummaryLoadCount((count) => count + 1), logFailure);
  }, [renderer, draft]);

  const pictures = useMemo(() => {
    const scene = buildScene(draft);
    const isSelected = ({
      redactionId,
      source,
      sourceRect,
    }: Patch): boolean => {
      if (redactionId !== selectedBox?.redaction.id) return false;
      const rect = projectPart(scene, {
        assetId: source.assetId,
        rect: sourceRect,
      });
      return rect !== null && getCoveredRatio(rect, selectedBox.box) === 1;
    };
    return {
      summaryLoadCount,
      unselected: renderer.recordPatches(draft, (patch) => !isSelected(patch)),
      selected: renderer.recordPatches(draft, isSelected, selectedBox?.box),
    };
  }, [renderer, draft, selectedBox, summaryLoadCount]);

  useEffect(
    () => () => {
      setTimeout(() => {
        pictures.unselected.dispose();
        pictures.selected.dispose();
      }, DISPOSE_DELAY_MS);
    },
    [pictures],
  );

  return pictures;
}
