import { subtractRects } from '@/lib/geometry/coverage';
import {
  createRectFromEdges,
  getFullRect,
  intersectRects,
  translateRect,
} from '@/lib/geometry/rect';
import type { AreaPart, Rect, Seam, SourceImage } from '@/lib/schemas/draft';
import type { Scene } from './scene';

/** Where the pixels under `rect` in shot `from` appear again in shot `to`. */
function findCopies(
  rect: Rect,
  from: SourceImage,
  to: SourceImage,
  seam: Seam,
): Rect[] {
  const { headerHeight, footerHeight, shift, sidebars = [] } = seam;
  const getRows = (top: number, bottom: number): Rect =>
    createRectFromEdges(0, top, from.width, bottom);
  const footerTop = from.height - footerHeight;

  const repeats = [
    { region: getRows(0, headerHeight), offset: 0, clip: getFullRect(to) },
    ...subtractRects(getRows(headerHeight, footerTop), sidebars).map(
      (region) => ({
        region,
        offset: from.assetId === seam.upperId ? -shift : shift,
        clip: getRows(headerHeight, to.height - footerHeight),
      }),
    ),
    {
      region: getRows(footerTop, from.height),
      offset: to.height - from.height,
      clip: getFullRect(to),
    },
    ...sidebars.map((region) => ({ region, offset: 0, clip: getFullRect(to) })),
  ];
  return repeats.flatMap(({ region, offset, clip }) => {
    const piece = intersectRects(rect, region);
    if (!piece) return [];
    return intersectRects(translateRect(piece, 0, offset), clip) ?? [];
  });
}

export function getSourceRects(parts: AreaPart[], assetId: string): Rect[] {
  return parts
    .filter((part) => part.assetId === assetId)
    .map((part) => part.rect);
}

/** Adds to `parts` each repeat of their pixels across the joined seams. */
export function addSeamCopies(scene: Scene, parts: AreaPart[]): AreaPart[] {
  const result = [...parts];
  const copyAcrossSeam = (seam: Seam, fromId: string, toId: string): void => {
    const rects = getSourceRects(result, fromId);
    if (rects.length === 0) return;
    const from = scene.sources.find(({ assetId }) => assetId === fromId)!;
    const to = scene.sources.find(({ assetId }) => assetId === toId)!;
    const copies = rects.flatMap((rect) => findCopies(rect, from, to, seam));
    for (const rect of copies) {
      if (subtractRects(rect, getSourceRects(result, toId)).length > 0) {
        result.push({ assetId: toId, rect });
      }
    }
  };
  for (const seam of scene.seams) {
    copyAcrossSeam(seam, seam.upperId, seam.lowerId);
  }
  for (const seam of [...scene.seams].reverse()) {
    copyAcrossSeam(seam, seam.lowerId, seam.upperId);
  }
  return result;
}
