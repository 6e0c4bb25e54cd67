import { getFullRect, type Size } from '@/lib/geometry/rect';
import { rotateSize } from '@/lib/geometry/rotation';
import type {
  CombineLayout,
  Draft,
  Rect,
  Rotation,
  Seam,
  SourceImage,
} from '@/lib/schemas/draft';
import { WHITE } from '@/theme/swatches';

/** Which part of a source goes where. Each source has at most one slice. */
export interface Slice {
  source: SourceImage;
  sourceRect: Rect;
  /** Whole pixels of the laid-out image, before rotation. */
  layoutRect: Rect;
}

/** The one description of a draft's picture, for display and for export. */
export interface Scene {
  slices: Slice[];
  /** The sources in layout order. */
  sources: SourceImage[];
  /** The seams that are joined in this layout, from top to bottom. */
  seams: Seam[];
  background: string;
  rotation: Rotation;
  /** Size before rotation. */
  layoutSize: Size;
  /** Size of the working image: after rotation, before the crop. */
  size: Size;
}

export type SceneInput = Pick<Draft, 'sourceRefs' | 'layout' | 'rotation'>;

export function orderSources(
  sources: SourceImage[],
  order: string[],
): SourceImage[] {
  return order.flatMap((assetId) =>
    sources.filter((source) => source.assetId === assetId),
  );
}

export function findSeam(
  seams: Seam[],
  upperId: string,
  lowerId: string,
): Seam | undefined {
  return seams.find(
    (seam) => seam.upperId === upperId && seam.lowerId === lowerId,
  );
}

function getActiveSeams({ mode, order, seams }: CombineLayout): Seam[] {
  if (mode !== 'vertical') return [];
  return order.flatMap(
    (assetId, index) => findSeam(seams, assetId, order[index + 1]) ?? [],
  );
}

function getMaxWidth(sources: SourceImage[]): number {
  return Math.max(...sources.map((source) => source.width));
}

function scaleRows(rowCount: number, source: Size, width: number): number {
  return Math.max(1, Math.round((rowCount * width) / source.width));
}

function stackSources(
  sources: SourceImage[],
  seams: Seam[],
  spacing: number,
): Slice[] {
  const width = getMaxWidth(sources);
  const slices: Slice[] = [];
  let y = 0;
  let startRow = 0;
  for (const source of sources) {
    const seam = seams.find(({ upperId }) => upperId === source.assetId);
    // After a short scroll, the previous cut can lie below this shot's own.
    const endRow = seam ? Math.max(seam.cutRow, startRow) : source.height;
    const rowCount = endRow - startRow;
    if (rowCount > 0) {
      const height = scaleRows(rowCount, source, width);
      slices.push({
        source,
        sourceRect: { x: 0, y: startRow, w: source.width, h: rowCount },
        layoutRect: { x: 0, y, w: width, h: height },
      });
      y += height;
    }
    if (!seam) y += spacing;
    startRow = seam ? endRow - seam.shift : 0;
  }
  return slices;
}

function tileSources(
  sources: SourceImage[],
  { columns, spacing }: CombineLayout,
): Slice[] {
  const cellWidth = getMaxWidth(sources);
  const slices: Slice[] = [];
  let y = 0;
  for (let start = 0; start < sources.length; start += columns) {
    const row = sources.slice(start, start + columns).map((source, column) => ({
      source,
      sourceRect: getFullRect(source),
      layoutRect: {
        x: column * (cellWidth + spacing),
        y,
        w: cellWidth,
        h: scaleRows(source.height, source, cellWidth),
      },
    }));
    slices.push(...row);
    y += Math.max(...row.map((slice) => slice.layoutRect.h)) + spacing;
  }
  return slices;
}

export function buildScene({
  sourceRefs,
  layout,
  rotation,
}: SceneInput): Scene {
  const sources = layout ? orderSources(sourceRefs, layout.order) : sourceRefs;
  const seams = layout ? getActiveSeams(layout) : [];
  const slices =
    layout?.mode === 'tiled'
      ? tileSources(sources, layout)
      : stackSources(sources, seams, layout?.spacing ?? 0);
  const rects = slices.map((slice) => slice.layoutRect);
  const layoutSize = {
    width: Math.max(...rects.map(({ x, w }) => x + w)),
    height: Math.max(...rects.map(({ y, h }) => y + h)),
  };
  return {
    slices,
    sources,
    seams,
    background: layout?.background ?? WHITE,
    rotation,
    layoutSize,
    size: rotateSize(layoutSize, rotation),
  };
}
