import { MIN_CONTRAST, PATCH_HEIGHT, type PatchGrid } from './patches';

/** A feature is `key * ROW_RANGE + row`, so that sorting groups equal keys. */
export const ROW_RANGE = 2 ** 16;

const SAMPLE_STEP = 3;
const SAMPLE_RADIUS = 3 * SAMPLE_STEP;
const FLAT_TOLERANCE = 6;

/** Encodes the column, and whether luma rises, falls or stays around `row`. */
function computeFeatureKey(
  { luma, columnCount }: PatchGrid,
  column: number,
  row: number,
): number {
  'worklet';
  const step = SAMPLE_STEP * columnCount;
  let key = column;
  for (let x = column; x <= column + 1; x++) {
    const start = (row - SAMPLE_RADIUS) * columnCount + x;
    const end = (row + SAMPLE_RADIUS) * columnCount + x;
    for (let index = start; index < end; index += step) {
      const slope = luma[index + step] - luma[index];
      key *= 3;
      if (slope > FLAT_TOLERANCE) key += 1;
      else if (slope < -FLAT_TOLERANCE) key += 2;
    }
  }
  return key;
}

/** The locally steepest luma rises of each column, sorted by key and row. */
export function extractFeatures(grid: PatchGrid): Float64Array {
  'worklet';
  const { columnCount, rowCount, luma, contrasts } = grid;
  const rises = new Uint8Array(contrasts.length);
  const riseRows = new Uint16Array(contrasts.length);
  const texturedPatches: number[] = [];
  for (let patch = 0; patch < contrasts.length; patch++) {
    if (contrasts[patch] < MIN_CONTRAST) continue;
    const column = patch % columnCount;
    const start = (patch - column) * PATCH_HEIGHT + column;
    const end = start + PATCH_HEIGHT * columnCount;
    let maxRise = 0;
    let maxIndex = start;
    for (let index = start; index < end; index += columnCount) {
      const rise = luma[index + columnCount] - luma[index];
      if (rise > maxRise) {
        maxRise = rise;
        maxIndex = index;
      }
    }
    rises[patch] = maxRise;
    riseRows[patch] = (maxIndex - column) / columnCount;
    if (column < columnCount - 1) texturedPatches.push(patch);
  }

  const features: number[] = [];
  for (const patch of texturedPatches) {
    const row = riseRows[patch];
    if (
      rises[patch] > rises[patch - columnCount] &&
      rises[patch] >= rises[patch + columnCount] &&
      row >= SAMPLE_RADIUS &&
      row < rowCount - SAMPLE_RADIUS
    ) {
      const key = computeFeatureKey(grid, patch % columnCount, row);
      features.push(key * ROW_RANGE + row);
    }
  }
  return new Float64Array(features).sort();
}

/** The index after the run of `features` that share the key at `start`. */
export function findKeyEnd(features: Float64Array, start: number): number {
  'worklet';
  const limit = (Math.floor(features[start] / ROW_RANGE) + 1) * ROW_RANGE;
  let end = start + 1;
  while (end < features.length && features[end] < limit) end++;
  return end;
}
