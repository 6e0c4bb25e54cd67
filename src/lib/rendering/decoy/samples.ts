import {
  FilterMode,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';
import { getFullRect, type Size } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import {
  drawToImage,
  readPixels,
  runAndDispose,
  toSkRect,
} from '@/lib/skia/images';
import { getMedian } from '@/lib/statistics';

export type Rgb = [red: number, green: number, blue: number];

/** RGBA point samples. Alpha 0 marks a sample that must not be read. */
export interface Samples extends Size {
  pixels: Uint8Array;
}

export function sampleRegion(image: SkImage, rect: Rect, size: Size): Samples {
  'worklet';
  const sampled = drawToImage(size, (canvas) =>
    canvas.drawImageRectOptions(
      image,
      toSkRect(rect),
      toSkRect(getFullRect(size)),
      FilterMode.Nearest,
      MipmapMode.None,
    ),
  );
  const pixels = runAndDispose(sampled, readPixels);
  return { width: size.width, height: size.height, pixels };
}

export function getPixelColor(pixels: Uint8Array, index: number): Rgb {
  'worklet';
  return [pixels[index * 4], pixels[index * 4 + 1], pixels[index * 4 + 2]];
}

/** The readable colours inside `rect`, which has whole coordinates. */
export function listColors({ pixels, width }: Samples, rect: Rect): Rgb[] {
  'worklet';
  const colors: Rgb[] = [];
  for (let y = rect.y; y < rect.y + rect.h; y++) {
    for (let x = rect.x; x < rect.x + rect.w; x++) {
      const index = y * width + x;
      if (pixels[index * 4 + 3] === 0) continue;
      colors.push(getPixelColor(pixels, index));
    }
  }
  return colors;
}

export function getColorDistance(a: Rgb, b: Rgb): number {
  'worklet';
  return Math.max(
    Math.abs(a[0] - b[0]),
    Math.abs(a[1] - b[1]),
    Math.abs(a[2] - b[2]),
  );
}

export function getLuma(color: Rgb): number {
  'worklet';
  return 0.299 * color[0] + 0.587 * color[1] + 0.114 * color[2];
}

/** The per-channel median, or null for an empty list. */
export function getMedianColor(colors: Rgb[]): Rgb | null {
  'worklet';
  if (colors.length === 0) return null;
  const getChannel = (channel: number): number =>
    getMedian(colors.map((color) => color[channel]));
  return [getChannel(0), getChannel(1), getChannel(2)];
}

/** Rounds luma to `lumaStep` and each channel's offset from luma to half that. */
export function quantizeColor(color: Rgb, lumaStep: number): Rgb {
  'worklet';
  const luma = getLuma(color);
  const roundedLuma = Math.round(luma / lumaStep) * lumaStep;
  const offsetStep = lumaStep >> 1;
  const quantize = (value: number): number =>
    Math.max(
      0,
      Math.min(
        255,
        roundedLuma + Math.round((value - luma) / offsetStep) * offsetStep,
      ),
    );
  return [quantize(color[0]), quantize(color[1]), quantize(color[2])];
}
