/** A shot in greyscale, narrowed to a few columns at its full height. */
export interface Strip {
  columnCount: number;
  rowCount: number;
  /** The shot's width in pixels. */
  width: number;
  /** The shot's shorter side in pixels. Lengths on screen are ratios of it. */
  shortSide: number;
  luma: Uint8Array;
  /** The RGBA bytes of the first row of each patch. */
  colors: Uint8Array;
}

/**
 * A patch is one column of a strip, `PATCH_HEIGHT` rows tall. It also reads the
 * first row of the next patch, so that no edge falls between two patches.
 */
export const PATCH_HEIGHT = 8;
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
 * `lower`, in luma levels. `shift` may be fractional.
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
  const wholeShift = Math.floor(shift);
  const fraction = shift - wholeShift;
  const offset = wholeShift * columnCount;
  let min = 0;
  let max = 0;
  // The strip is blurred vertically, so every second row is enough.
  for (let index = start; index <= end; index += 2 * columnCount) {
    let lowerValue = lowerLuma[index - offset];
    if (fraction > 0) {
      lowerValue +=
        fraction * (lowerLuma[index - offset - columnCount] - lowerValue);
    }
    const difference = upperLuma[index] - lowerValue;
    if (difference < min) min = difference;
    else if (difference > max) max = difference;
  }
  return max - min;
}

/** The index of the first of the ascending `patches` that is at least `patch`. */
export function findLowerBound(patches: number[], patch: number): number {
  'worklet';
  let low = 0;
  let high = patches.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (patches[middle] < patch) low = middle + 1;
    else high = middle;
  }
  return low;
}
