/** The largest channel difference between the RGBA pixels at two pixel indices. */
export function getPixelDistance(
  pixels: Uint8Array | Uint8ClampedArray,
  indexA: number,
  indexB: number,
): number {
  'worklet';
  const a = indexA * 4;
  const b = indexB * 4;
  return Math.max(
    Math.abs(pixels[a] - pixels[b]),
    Math.abs(pixels[a + 1] - pixels[b + 1]),
    Math.abs(pixels[a + 2] - pixels[b + 2]),
  );
}
