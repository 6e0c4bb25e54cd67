import {
  getArea,
  inflateRect,
  intersectRects,
  mapRect,
} from '@/lib/geometry/rect';
import type { Rect, Redaction, SourceImage } from '@/lib/schemas/draft';
import type { Scene } from '@/lib/stitching/scene';
import { addSeamCopies } from '@/lib/stitching/seamCopies';

/** One rectangle of one redaction, on one slice. */
export interface Patch extends Pick<Redaction, 'style' | 'color' | 'strength'> {
  redactionId: string;
  source: SourceImage;
  sourceRect: Rect;
  /** `sourceRect` on the laid-out image. It can extend past the slice. */
  layoutRect: Rect;
  /** The bounds of the slice on the laid-out image. */
  layoutClip: Rect;
}

/** The patches in painting order: larger over smaller, and Solid over all. */
export function listPatches(scene: Scene, redactions: Redaction[]): Patch[] {
  const patches = redactions.flatMap(({ id, parts, style, color, strength }) =>
    addSeamCopies(scene, parts).flatMap(({ assetId, rect }) =>
      scene.slices
        .filter((slice) => slice.source.assetId === assetId)
        .map((slice) => ({
          redactionId: id,
          style,
          color,
          strength,
          source: slice.source,
          sourceRect: rect,
          layoutRect: mapRect(rect, slice.sourceRect, slice.layoutRect),
          layoutClip: slice.layoutRect,
        })),
    ),
  );
  const filteredPatches = patches
    .filter((patch) => patch.style !== 'solid')
    .sort((a, b) => getArea(a.sourceRect) - getArea(b.sourceRect));
  const solidPatches = patches.filter((patch) => patch.style === 'solid');
  return [...filteredPatches, ...solidPatches];
}

/** The source rectangles of the other patches that overlap or touch `patch`. */
export function listAdjacentRects(patch: Patch, patches: Patch[]): Rect[] {
  const bounds = inflateRect(patch.sourceRect, 1, 1);
  return patches
    .filter((other) => other !== patch && other.source === patch.source)
    .flatMap((other) => intersectRects(other.sourceRect, bounds) ?? []);
}
