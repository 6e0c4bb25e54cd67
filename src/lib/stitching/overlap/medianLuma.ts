import { getMedian } from '@/lib/statistics';
import { PATCH_HEIGHT, type Strip } from './patches';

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
  return getMedian(values);
}
