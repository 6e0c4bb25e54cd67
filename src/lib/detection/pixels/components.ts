import { createRectFromEdges, type Size } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';

/** The bounds of each 8-connected group of `values` of at least `threshold`. */
export function findComponents(
  values: Uint8Array,
  { width, height }: Size,
  threshold: number,
): Rect[] {
  'worklet';
  const unvisited = values.slice();
  const components: Rect[] = [];
  for (let seed = 0; seed < unvisited.length; seed++) {
    if (unvisited[seed] < threshold) continue;
    let left = width;
    let right = 0;
    let bottom = 0;
    const stack = [seed];
    unvisited[seed] = 0;
    while (stack.length > 0) {
      const index = stack.pop()!;
      const x = index % width;
      const y = (index - x) / width;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y > bottom) bottom = y;
      const lastRow = y + 1 < height ? y + 1 : y;
      const lastColumn = x + 1 < width ? x + 1 : x;
      for (let row = y > 0 ? y - 1 : y; row <= lastRow; row++) {
        for (let column = x > 0 ? x - 1 : x; column <= lastColumn; column++) {
          const neighbour = row * width + column;
          if (unvisited[neighbour] < threshold) continue;
          unvisited[neighbour] = 0;
          stack.push(neighbour);
        }
      }
    }
    const top = Math.floor(seed / width);
    components.push(createRectFromEdges(left, top, right + 1, bottom + 1));
  }
  return components;
}
