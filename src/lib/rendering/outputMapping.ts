import {
  createRectFromEdges,
  getFullRect,
  mapRect,
  roundRectOutward,
  type Size,
} from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import type { AreaSummary } from './decoy/summary';
import type { OutputPatch } from './paintPatch';
import type { Patch } from './patches';

/** Takes `layoutRegion` onto a surface of `outputSize`, before rotation. */
export interface OutputMapping {
  layoutRegion: Rect;
  outputSize: Size;
}

export function mapToOutput(rect: Rect, mapping: OutputMapping): Rect {
  return mapRect(rect, mapping.layoutRegion, getFullRect(mapping.outputSize));
}

/** Rounds to the nearest pixel, so that adjacent slices share one edge. */
export function mapSliceToOutput(rect: Rect, mapping: OutputMapping): Rect {
  const { x, y, w, h } = mapToOutput(rect, mapping);
  const [left, top, right, bottom] = [x, y, x + w, y + h].map(Math.round);
  return createRectFromEdges(left, top, right, bottom);
}

export function mapPatchToOutput(
  patch: Patch,
  summary: AreaSummary | null,
  mapping: OutputMapping,
): OutputPatch {
  const { style, color, strength, sourceRect } = patch;
  return {
    style,
    color,
    strength,
    sourceRect,
    summary,
    outputRect: roundRectOutward(mapToOutput(patch.layoutRect, mapping)),
    outputClip: mapSliceToOutput(patch.layoutClip, mapping),
  };
}
