import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import {
  clampValue,
  getFullRect,
  inflateRect,
  mapRect,
  roundRectOutward,
  type Size,
} from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import {
  decodeImage,
  drawToImage,
  encodePng,
  readPixels,
  runAndDispose,
  toSkRect,
} from '@/lib/skia/images';
import { isMostlyInside, removeFragments } from '../regions';
import { type Bitmap, computeGradients } from './bitmap';
import { findCodeRegions } from './codeRegions';
import { findComponents } from './components';
import { type FaceSheet, planFaceSheets } from './faceSheets';
import { findPictureRegions } from './pictureRegions';

/** The pixels of `rect`, which is a QR code only if they decode. */
export interface CodeCandidate {
  rect: Rect;
  bitmap: Bitmap;
}

/** Rectangles are in the pixels of the analysed image. */
export interface ImageAnalysis {
  pictures: Rect[];
  codes: Rect[];
  codeCandidates: CodeCandidate[];
  faceSheets: { sheet: FaceSheet; png: Uint8Array }[];
}

// Bounds on the work of the pixel loops, which a phone interprets.
const MAX_ANALYSIS_PIXELS = 520_000;
const MAX_CANDIDATE_PIXELS = 130_000;
const MAX_CANDIDATE_COUNT = 3;

const MIN_OUTLINE_GRADIENT = 14;
const MIN_REDUCED_PICTURE_SIDE = 11;
// In source pixels.
const MIN_CODE_HEIGHT = 36;

/** Draws each `picture` of `image` at its `target`, on white. */
function drawRegions(
  image: SkImage,
  size: Size,
  cells: FaceSheet['cells'],
  filter: FilterMode,
): SkImage {
  'worklet';
  return drawToImage(size, (canvas) => {
    canvas.drawColor(Skia.Color('white'));
    for (const { picture, target } of cells) {
      canvas.drawImageRectOptions(
        image,
        toSkRect(picture),
        toSkRect(target),
        filter,
        MipmapMode.None,
      );
    }
  });
}

function readRegion(
  image: SkImage,
  region: Rect,
  maxPixelCount: number,
  filter: FilterMode,
): Bitmap {
  'worklet';
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (region.w * region.h)));
  const size = {
    width: Math.ceil(region.w * scale),
    height: Math.ceil(region.h * scale),
  };
  const cells = [{ picture: region, target: getFullRect(size) }];
  const reduced = drawRegions(image, size, cells, filter);
  return { ...size, pixels: runAndDispose(reduced, readPixels) };
}

/** Phone screens are dense, so their smallest avatars are larger than a desktop's. */
function getMinPictureSide({ w, h }: Rect): number {
  'worklet';
  return h > w ? clampValue(w / 25, 20, 42) : 20;
}

function analyzeDecodedImage(image: SkImage): ImageAnalysis {
  'worklet';
  const bounds = getFullRect({ width: image.width(), height: image.height() });
  // Point sampling keeps text two-toned; averaging would shade it like a photo.
  const bitmap = readRegion(
    image,
    bounds,
    MAX_ANALYSIS_PIXELS,
    FilterMode.Nearest,
  );
  const scale = bitmap.width / bounds.w;
  // An edge lies anywhere between the sample that shows it and the one before.
  const mapToSource = ({ x, y, w, h }: Rect): Rect =>
    roundRectOutward(
      mapRect({ x: x - 0.5, y: y - 0.5, w, h }, getFullRect(bitmap), bounds),
    );
  const gradients = computeGradients(bitmap);
  const outlines = findComponents(gradients, bitmap, MIN_OUTLINE_GRADIENT);

  const codeRegions = findCodeRegions(
    bitmap,
    outlines,
    MIN_CODE_HEIGHT * scale,
  );
  const selectCodes = (isCertain: boolean): Rect[] =>
    removeFragments(
      codeRegions
        .filter((region) => region.isCertain === isCertain)
        .map(({ rect }) => mapToSource(rect)),
    );
  const codes = selectCodes(true);
  const codeCandidates = selectCodes(false)
    .filter((rect) => !codes.some((code) => isMostlyInside(code, [rect])))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((candidate) =>
      inflateRect(candidate, candidate.w / 8, candidate.h / 8),
    )
    .map((rect) => ({
      rect,
      bitmap: readRegion(image, rect, MAX_CANDIDATE_PIXELS, FilterMode.Linear),
    }));

  const minSide = Math.max(
    getMinPictureSide(bounds) * scale,
    MIN_REDUCED_PICTURE_SIDE,
  );
  const pictures = findPictureRegions(bitmap, gradients, outlines, minSide)
    .map(mapToSource)
    .filter((picture) => !isMostlyInside(picture, codes));
  const faceSheets = planFaceSheets(pictures).map((sheet) => {
    const drawing = drawRegions(image, sheet, sheet.cells, FilterMode.Linear);
    return { sheet, png: runAndDispose(drawing, encodePng) };
  });
  return { pictures, codes, codeCandidates, faceSheets };
}

/** Does all of a scan's pixel work on one decoding of the image in `bytes`. */
export function analyzeImage(bytes: Uint8Array): ImageAnalysis {
  'worklet';
  return runAndDispose(decodeImage(bytes), analyzeDecodedImage);
}
