import { intersectRects, mapRect, roundRectOutward } from '@/lib/geometry/rect';
import { rotateRect, unrotateRect } from '@/lib/geometry/rotation';
import type { AreaPart, Rect } from '@/lib/schemas/draft';
import type { Scene } from './scene';
import { addSeamCopies } from './seamCopies';

/** Where `part` shows on the working image, or null if a seam trims it away. */
export function projectPart(scene: Scene, part: AreaPart): Rect | null {
  const slice = scene.slices.find(
    ({ source }) => source.assetId === part.assetId,
  );
  const visibleRect = slice && intersectRects(part.rect, slice.sourceRect);
  if (!slice || !visibleRect) return null;
  const layoutRect = roundRectOutward(
    mapRect(visibleRect, slice.sourceRect, slice.layoutRect),
  );
  return rotateRect(layoutRect, scene.layoutSize, scene.rotation);
}

/** Every rectangle of the working image that shows the pixels of `parts`. */
export function projectParts(scene: Scene, parts: AreaPart[]): Rect[] {
  return addSeamCopies(scene, parts).flatMap(
    (part) => projectPart(scene, part) ?? [],
  );
}

/** The source pixels under `rect`, given in pixels of the working image. */
export function anchorRect(scene: Scene, rect: Rect): AreaPart[] {
  const unrotated = unrotateRect(rect, scene.layoutSize, scene.rotation);
  return scene.slices.flatMap(({ source, sourceRect, layoutRect }) => {
    const overlap = intersectRects(unrotated, layoutRect);
    if (!overlap) return [];
    return {
      assetId: source.assetId,
      rect: roundRectOutward(mapRect(overlap, layoutRect, sourceRect)),
    };
  });
}
