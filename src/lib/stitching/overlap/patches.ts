import { PATCH_HEIGHT, type Strip } from './strip';

export { PATCH_HEIGHT };
/** The luma range from which a patch counts as textured. */
export const MIN_CONTRAST = 12;
/** The luma range, or patch error, that rounding alone can cause. */
export const ROUNDING_TOLERANCE = 4;

/** A strip with the luma range of each patch, in row-major order. */
export interface PatchGrid extends Strip {
  patchRowCount: number;
  minima: Uint8Array;
  contrasts: Uint8Array;
}

export function buildPatchGrid(strip: Strip): PatchGrid {
  'worklet';
  const { columnCount, luma } = strip;
  const patchRowCount = Math.floor((strip.rowCount - 1) / PATCH_HEIGHT);
  const minima = new Uint8Array(patchRowCount * columnCount);
  const contrasts = new Uint8Array(minima.length);
  const patchStride = PATCH_HEIGHT * columnCount;
  for (let patchRow = 0, patch = 0; patchRow < patchRowCount; patchRow++) {
    for (let column = 0; column < columnCount; column++, patch++) {
      const start = patchRow * patchStride + column;
      const end = start + patchStride;
      let min = luma[end];
      let max = min;
      for (let index = start; index < end; index += columnCount) {
        const value = luma[index];
        if (value < min) min = value;
        else if (value > max) max = value;
      }
      minima[patch] = min;
      contrasts[patch] = max - min;
    }
  }
  return { ...strip, patchRowCount, minima, contrasts };
}

/** The first strip row of `patch`. */
export function getPatchTop(grid: PatchGrid, patch: number): number {
  'worklet';
  return Math.floor(patch / grid.columnCount) * PATCH_HEIGHT;
}

/** Whether `patch` is in a run of three textured patches. An edge fills two. */
export function isTextLike(
  { contrasts, columnCount }: PatchGrid,
  patch: number,
): boolean {
  'worklet';
  const hasAbove = contrasts[patch - columnCount] >= MIN_CONTRAST;
  const hasBelow = contrasts[patch + columnCount] >= MIN_CONTRAST;
  return (
    (hasAbove && hasBelow) ||
    (hasAbove && contrasts[patch - 2 * columnCount] >= MIN_CONTRAST) ||
    (hasBelow && contrasts[patch + 2 * columnCount] >= MIN_CONTRAST)
  );
}

/**
 * How much `patch` of `upper` differs from the pixels `shift` rows higher in
 * `lower`, in luma levels. A uniform tint does not count.
 */
export function measurePatchError(
  upper: Strip,
  lower: Strip,
  patch: number,
  shift: number,
): number {
  'worklet';
  const { columnCount, luma: upperLuma } = upper;
  const lowerLuma = lower.luma;
  const column = patch % columnCount;
  const start = (patch - column) * PATCH_HEIGHT + column;
  const end = start + PATCH_HEIGHT * columnCount;
  const offset = shift * columnCount;
  let min = upperLuma[end] - lowerLuma[end - offset];
  let max = min;
  // The strip is blurred vertically, so every second row is enough.
  for (let index = start; index < end; index += 2 * columnCount) {
    const difference = upperLuma[index] - lowerLuma[index - offset];
    if (difference < min) min = difference;
    else if (difference > max) max = difference;
  }
  return max - min;
}
