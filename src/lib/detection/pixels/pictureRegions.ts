import { getArea, getCoveredRatio } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import { getElongation, removeNestedRects } from '../regions';
import type { Bitmap } from './bitmap';
import { findComponents } from './components';
import { isPhotoLike, isShaded } from './photoTest';

const CELL_SIZE = 4;

function findShadedRegions(bitmap: Bitmap, gradients: Uint8Array): Rect[] {
  'worklet';
  const width = Math.floor(bitmap.width / CELL_SIZE);
  const height = Math.floor(bitmap.height / CELL_SIZE);
  const shadedCounts = new Uint8Array(width * height);
  for (let y = 0; y < height * CELL_SIZE; y++) {
    const rowStart = Math.floor(y / CELL_SIZE) * width;
    for (let x = 0; x < width * CELL_SIZE; x++) {
      const gradient = gradients[y * bitmap.width + x];
      if (gradient > 0 && isShaded(gradient)) {
        shadedCounts[rowStart + Math.floor(x / CELL_SIZE)]++;
      }
    }
  }
  const threshold = 0.6 * CELL_SIZE * CELL_SIZE;
  return findComponents(shadedCounts, { width, height }, threshold).map(
    ({ x, y, w, h }) => ({
      x: x * CELL_SIZE,
      y: y * CELL_SIZE,
      w: w * CELL_SIZE,
      h: h * CELL_SIZE,
    }),
  );
}

/**
 * Photo-like regions with sides of at least `minSide`. An outline gives an
 * avatar's exact bounds; shading finds photos whose outline is broken.
 */
export function findPictureRegions(
  bitmap: Bitmap,
  gradients: Uint8Array,
  outlines: Rect[],
  minSide: number,
): Rect[] {
  'worklet';
  const selectPictures = (rects: Rect[], maxElongation: number): Rect[] =>
    removeNestedRects(
      rects.filter(
        (rect) =>
          Math.min(rect.w, rect.h) >= minSide &&
          getElongation(rect) <= maxElongation &&
          isPhotoLike(bitmap, gradients, rect),
      ),
    );
  const outlined = selectPictures(outlines, 2);
  const shaded = selectPictures(findShadedRegions(bitmap, gradients), 6);
  const isOutlined = (rect: Rect): boolean =>
    outlined.some(
      (outline) =>
        getCoveredRatio(rect, outline) > 0.5 &&
        getArea(outline) < 25 * getArea(rect),
    );
  return [...outlined, ...shaded.filter((rect) => !isOutlined(rect))];
}
