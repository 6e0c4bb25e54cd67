import { getCoveredRatio, getElongation } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import { isFragmentOf, removeFragments } from '../regions';
import type { Bitmap } from './bitmap';
import { findComponents } from './components';
import { isPhotoLike, isShaded } from './photoTest';

const CELL_SIZE = 4;
const MIN_FAINT_GRADIENT = 4;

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

function isSquare(rect: Rect): boolean {
  'worklet';
  return getElongation(rect) <= 1.08;
}

/** Grows a head on a pale backdrop to the faint outline of its avatar. */
function completeAvatars(
  pictures: Rect[],
  bitmap: Bitmap,
  gradients: Uint8Array,
): Rect[] {
  'worklet';
  if (pictures.every(isSquare)) return pictures;
  const frames = findComponents(gradients, bitmap, MIN_FAINT_GRADIENT).filter(
    isSquare,
  );
  const findFrame = (picture: Rect): Rect | undefined =>
    frames.find(
      (frame) =>
        frame.h <= 2.5 * picture.h && getCoveredRatio(picture, frame) === 1,
    );
  return removeFragments(
    pictures.map((picture) =>
      isSquare(picture) ? picture : (findFrame(picture) ?? picture),
    ),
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
    removeFragments(
      rects.filter(
        (rect) =>
          Math.min(rect.w, rect.h) >= minSide &&
          getElongation(rect) <= maxElongation &&
          isPhotoLike(bitmap, gradients, rect),
      ),
    );
  const outlined = completeAvatars(
    selectPictures(outlines, 2),
    bitmap,
    gradients,
  );
  const shaded = selectPictures(findShadedRegions(bitmap, gradients), 6).filter(
    (rect) => !outlined.some((outline) => isFragmentOf(rect, outline)),
  );
  return [...outlined, ...shaded];
}
