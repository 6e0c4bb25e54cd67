import { PATCH_HEIGHT, type Strip } from './patches';

/** The value that `share` of `values` lie below; 0 for an empty list. */
export function getQuantile(values: number[], share: number): number {
  'worklet';
  return (
    new Float32Array(values).sort()[Math.floor(values.length * share)] ?? 0
  );
}

/** The median of `column` from row `top` to row `bottom`, sampled per patch. */
export function getMedianLuma(
  { luma, columnCount }: Strip,
  column: number,
  top: number,
  bottom: number,
): number {
  'worklet';
  const values: number[] = [];
  for (let row = top; row < bottom; row += PATCH_HEIGHT)
    values.push(luma[row * columnCount + column]);
  return getQuantile(values, 0.5);
}
