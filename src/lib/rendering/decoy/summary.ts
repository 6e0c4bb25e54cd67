import { BlendMode, Skia, type SkImage } from '@shopify/react-native-skia';
import { getElongation, getFullRect, inflateRect } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import { drawToImage, runAndDispose, toSkRect } from '@/lib/skia/images';
import { drawOpaqueImage } from '../canvas';
import {
  buildPhotoGrid,
  buildSurroundGrid,
  type ColorGrid,
  samplePhoto,
} from './colorGrid';
import { findPanelColor, hasPhotoColors } from './content';
import { listColors, type Rgb, sampleRegion } from './samples';
import { detectText } from './strokes';

/** All that a Blur or Pixelate area keeps of the image. */
export type AreaSummary =
  | { kind: 'photo'; grid: ColorGrid }
  | { kind: 'text'; grid: ColorGrid; panelColor: Rgb | null };

const MAX_SCANLINE_COUNT = 96;
const MAX_SCANLINE_LENGTH = 2048;
const MAX_LINE_HEIGHT = 200;
const MIN_LINE_ASPECT_RATIO = 2.5;

function isLineShaped(rect: Rect): boolean {
  'worklet';
  return (
    Math.min(rect.w, rect.h) <= MAX_LINE_HEIGHT &&
    getElongation(rect) >= MIN_LINE_ASPECT_RATIO
  );
}

/** `region` is the area with one more pixel on each side. */
function summarizeRegion(region: SkImage, isPortrait: boolean): AreaSummary {
  'worklet';
  const size = { width: region.width() - 2, height: region.height() - 2 };
  const interior = { x: 1, y: 1, w: size.width, h: size.height };
  if (isPortrait) {
    return {
      kind: 'photo',
      grid: buildPhotoGrid(samplePhoto(region, interior), 'absent'),
    };
  }
  const scanlines = sampleRegion(region, interior, {
    width: Math.min(size.width, MAX_SCANLINE_LENGTH),
    height: Math.min(Math.ceil(size.height / 3), MAX_SCANLINE_COUNT),
  });
  // Characters shift any average that includes them, so wherever there may be
  // text, the colours come from the pixels around the area.
  const grid = buildSurroundGrid(region);
  const isSurroundFlat = grid.colors.length === 1;
  const photo = isLineShaped(interior) ? null : samplePhoto(region, interior);
  if (photo && hasPhotoColors(listColors(photo, getFullRect(photo)))) {
    const text = detectText(scanlines);
    if (text !== 'absent' && !isSurroundFlat) return { kind: 'photo', grid };
    if (text !== 'present') {
      return { kind: 'photo', grid: buildPhotoGrid(photo, text) };
    }
  }
  const panelColor = isSurroundFlat
    ? findPanelColor(scanlines, grid.colors[0])
    : null;
  return { kind: 'text', grid, panelColor };
}

/**
 * Reduces `area` to a few colours, without reading any pixel under
 * `otherAreas`. `image` shows `imageRect`; all rectangles are source pixels.
 */
export function summarizeArea(
  image: SkImage,
  imageRect: Rect,
  area: Rect,
  otherAreas: Rect[],
  isPortrait: boolean,
): AreaSummary {
  'worklet';
  const { x, y, w, h } = inflateRect(area, 1, 1);
  const region = drawToImage({ width: w, height: h }, (canvas) => {
    canvas.translate(-x, -y);
    drawOpaqueImage(canvas, image, imageRect);
    runAndDispose(Skia.Paint(), (paint) => {
      paint.setBlendMode(BlendMode.Clear);
      for (const rect of otherAreas) canvas.drawRect(toSkRect(rect), paint);
    });
  });
  return runAndDispose(region, () => summarizeRegion(region, isPortrait));
}
