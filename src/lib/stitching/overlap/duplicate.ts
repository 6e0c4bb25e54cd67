import { measurePatchError, MIN_CONTRAST } from './patches';
import {
  countStatusBarRows,
  SCROLLBAR_COLUMN_COUNT,
  type ShotPair,
} from './shotPair';

// Covers saving one of the two shots as a JPEG.
const NOISE_TOLERANCE = 14;

/** Whether the shots differ in nothing but the status bar and the scrollbar. */
export function isDuplicate({ upper, lower, changes }: ShotPair): boolean {
  'worklet';
  if (upper.rowCount !== lower.rowCount) return false;
  const { columnCount } = upper;
  const start = countStatusBarRows(upper) * columnCount;
  let hasTexture = false;
  for (let patch = start; patch < changes.length; patch++) {
    if (patch % columnCount >= columnCount - SCROLLBAR_COLUMN_COUNT) continue;
    const error = changes[patch]
      ? measurePatchError(upper, lower, patch, 0)
      : Math.abs(upper.minima[patch] - lower.minima[patch]);
    if (error > NOISE_TOLERANCE) return false;
    if (upper.contrasts[patch] >= MIN_CONTRAST) hasTexture = true;
  }
  return hasTexture;
}
