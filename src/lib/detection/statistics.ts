/** The lower median of `values`, which must not be empty. */
export function getMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[(values.length - 1) >> 1];
}
