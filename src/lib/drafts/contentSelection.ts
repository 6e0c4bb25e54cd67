import {
  findBoxAtPoint,
  findTextMatches,
  findWordBoxes,
} from '@/lib/detection/textSelection';
import { getCenter, inflateRect, type Point } from '@/lib/geometry/rect';
import type { AreaPart, Draft, Rect } from '@/lib/schemas/draft';
import type { Recognition, Scanner } from '@/lib/services/scanner';
import { anchorRect } from '@/lib/stitching/placement';
import { buildScene } from '@/lib/stitching/scene';
import { addRedactions } from './redactionEdits';
import { filterVisibleAreas } from './visibleDetails';

/** Applies `findBoxes` to each source under `rect`, on the working image. */
async function findPartsUnderRect(
  scanner: Scanner,
  draft: Draft,
  rect: Rect,
  findBoxes: (recognition: Recognition, sourceRect: Rect) => Rect[],
): Promise<AreaPart[]> {
  const parts: AreaPart[] = [];
  // A point or a level drag has no area, and would anchor to nothing.
  for (const part of anchorRect(buildScene(draft), inflateRect(rect, 1, 1))) {
    const { assetId } = part;
    const source = draft.sourceRefs.find((item) => item.assetId === assetId)!;
    const boxes = findBoxes(await scanner.recognizeSource(source), part.rect);
    parts.push(...boxes.map((box) => ({ assetId, rect: box })));
  }
  return parts;
}

/** The word or picture within `tolerance` pixels of `point`; empty if none. */
export function findPartsAtPoint(
  scanner: Scanner,
  draft: Draft,
  point: Point,
  tolerance: number,
): Promise<AreaPart[]> {
  const rect = { ...point, w: 0, h: 0 };
  return findPartsUnderRect(scanner, draft, rect, (recognition, sourceRect) => {
    const box = findBoxAtPoint(recognition, getCenter(sourceRect), tolerance);
    return box ? [box] : [];
  });
}

/** The words that a drag across `dragRect` crosses, one part for each line. */
export function findWordParts(
  scanner: Scanner,
  draft: Draft,
  dragRect: Rect,
): Promise<AreaPart[]> {
  return findPartsUnderRect(scanner, draft, dragRect, findWordBoxes);
}

/**
 * Each occurrence of `query` that is not hidden yet. `recognitions` parallels
 * `draft.sourceRefs`.
 */
export function findVisibleMatches(
  draft: Draft,
  recognitions: Recognition[],
  query: string,
): AreaPart[][] {
  const matches: AreaPart[][] = [];
  // Hiding the matches of each source in turn drops their repeats in an overlap.
  let covered = draft;
  for (const [index, { assetId }] of draft.sourceRefs.entries()) {
    const areas = findTextMatches(recognitions[index], query).map((boxes) => ({
      parts: boxes.map((rect) => ({ assetId, rect })),
    }));
    const visible = filterVisibleAreas(covered, areas).map(
      ({ parts }) => parts,
    );
    matches.push(...visible);
    covered = addRedactions(covered, visible, 'solid');
  }
  return matches;
}
