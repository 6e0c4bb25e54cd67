import { subtractRects } from '@/lib/geometry/coverage';
import { getBounds, inflateRect } from '@/lib/geometry/rect';
import type { AreaPart, Rect } from '@/lib/schemas/draft';
import { anchorRect, projectParts } from '@/lib/stitching/placement';
import type { Scene } from '@/lib/stitching/scene';

// Rounding outward on a scaled slice moves an edge by a few pixels.
const EDGE_TOLERANCE = 4;

function isWithinRects(rect: Rect, covers: Rect[]): boolean {
  const inflatedCovers = covers.map((cover) =>
    inflateRect(cover, EDGE_TOLERANCE, EDGE_TOLERANCE),
  );
  return subtractRects(rect, inflatedCovers).length === 0;
}

/** True when the bounds of both rectangles add no source pixel to them. */
function canMergeBoxes(scene: Scene, a: Rect, b: Rect): boolean {
  return projectParts(scene, anchorRect(scene, getBounds([a, b]))).every(
    (rect) => isWithinRects(rect, [a, b]),
  );
}

/** A merged box is added again, since it may now continue another one. */
function addBox(scene: Scene, boxes: Rect[], added: Rect): Rect[] {
  const match = boxes.find((box) => canMergeBoxes(scene, box, added));
  if (!match) return [...boxes, added];
  return addBox(
    scene,
    boxes.filter((box) => box !== match),
    getBounds([match, added]),
  );
}

/**
 * The boxes that the user sees for `parts`, in pixels of the working image.
 * Parts that continue across a seam form one box.
 */
export function getAreaBoxes(scene: Scene, parts: AreaPart[]): Rect[] {
  return projectParts(scene, parts).reduce<Rect[]>(
    (boxes, rect) => addBox(scene, boxes, rect),
    [],
  );
}

/** Replaces the parts shown as `oldBox`.  */
export function replaceAreaBox(
  scene: Scene,
  parts: AreaPart[],
  oldBox: Rect,
  newBox: Rect,
): AreaPart[] {
  const newParts = anchorRect(scene, newBox);
  if (newParts.length === 0) return parts;
  const otherParts = parts.filter(
    (part) =>
      !projectParts(scene, [part]).some((rect) =>
        isWithinRects(rect, [oldBox]),
      ),
  );
  return [...newParts, ...otherParts];
}
