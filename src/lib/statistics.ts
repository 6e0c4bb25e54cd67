/** The value that `share` of `values` lie below; 0 for an empty list. */
export function getQuantile(values: number[], share: number): number {
  'worklet';
  return (
    new Float64Array(values).sort()[Math.floor(values.length * share)] ?? 0
  );
}

export function getMedian(values: number[]): number {
  'worklet';
  return getQuantile(values, 0.5);
}
