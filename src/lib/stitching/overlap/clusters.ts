import { createRectFromEdges } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import { getPatchTop, PATCH_HEIGHT, type PatchGrid } from './patches';

export interface Cluster {
  patches: number[];
  /** In pixels of the shot. */
  bounds: Rect;
}

// Patches are binned into cells, and touching cells form one cluster.
const CELL_COLUMN_COUNT = 2;
const CELL_ROW_COUNT = 3;

function measureBounds(grid: PatchGrid, patches: number[]): Rect {
  'worklet';
  const { columnCount } = grid;
  const sorted = new Int32Array(patches).sort();
  const columns = sorted.map((patch) => patch % columnCount).sort();
  const columnWidth = grid.width / columnCount;
  return createRectFromEdges(
    columns[0] * columnWidth,
    getPatchTop(grid, sorted[0]),
    (columns[patches.length - 1] + 1) * columnWidth,
    getPatchTop(grid, sorted[patches.length - 1]) + PATCH_HEIGHT,
  );
}

export function findClusters(grid: PatchGrid, patches: number[]): Cluster[] {
  'worklet';
  const { columnCount } = grid;
  const cells = new Map<number, number[]>();
  for (const patch of patches) {
    const cell =
      Math.floor(patch / columnCount / CELL_ROW_COUNT) * columnCount +
      Math.floor((patch % columnCount) / CELL_COLUMN_COUNT);
    if (!cells.has(cell)) cells.set(cell, []);
    cells.get(cell)!.push(patch);
  }
  const clusters: Cluster[] = [];
  for (const seed of cells.keys()) {
    const members: number[] = [];
    const pendingCells = [seed];
    for (const cell of pendingCells) {
      if (!cells.has(cell)) continue;
      members.push(...cells.get(cell)!);
      cells.delete(cell);
      for (const center of [cell - columnCount, cell, cell + columnCount]) {
        pendingCells.push(center - 1, center, center + 1);
      }
    }
    clusters.push({ patches: members, bounds: measureBounds(grid, members) });
  }
  return clusters;
}
