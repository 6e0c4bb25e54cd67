import { type Bitmap, computeGradients } from '@/lib/detection/pixels/bitmap';
import { findComponents } from '@/lib/detection/pixels/components';
import { isPhotoLike } from '@/lib/detection/pixels/photoTest';
import {
  getElongation,
  inflateRect,
  intersectRects,
  type Size,
} from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import { getPixelDistance } from '@/lib/skia/pixels';
import { maskForeground } from './background';

const MIN_BOUNDARY_CONTRAST = 28;
const MIN_RULE_CONTRAST = 16;

/** Consecutive pixels of a row or column, `step` apart in the pixel array. */
interface Run {
  start: number;
  step: number;
  length: number;
}

/** Calls `visit` for each horizontal and vertical run of non-zero `mask`. */
function forEachRun(
  mask: Uint8Array,
  { width, height }: Size,
  visit: (run: Run) => void,
): void {
  const scanLine = (first: number, step: number, count: number): void => {
    let length = 0;
    for (let offset = 0; offset <= count; offset++) {
      if (offset < count && mask[first + offset * step]) {
        length++;
      } else if (length > 0) {
        visit({ start: first + (offset - length) * step, step, length });
        length = 0;
      }
    }
  };
  for (let y = 0; y < height; y++) scanLine(y * width, 1, width);
  for (let x = 0; x < width; x++) scanLine(x, width, height);
}

function eraseRun(contrasts: Uint8Array, { start, step, length }: Run): void {
  for (let offset = 0; offset < length; offset++) {
    contrasts[start + offset * step] = 0;
  }
}

/** Erases the anti-aliased edges of bubbles, which Tesseract reads as brackets. */
export function eraseBoundaries(
  contrasts: Uint8Array,
  bitmap: Bitmap,
  seeds: Int32Array,
  maxThickness: number,
): void {
  forEachRun(maskForeground(seeds), bitmap, (run) => {
    const before = seeds[run.start - run.step];
    const after = seeds[run.start + run.length * run.step];
    if (
      run.length <= maxThickness &&
      before >= 0 &&
      after >= 0 &&
      getPixelDistance(bitmap.pixels, before, after) >= MIN_BOUNDARY_CONTRAST
    ) {
      eraseRun(contrasts, run);
    }
  });
}

/** Erases dividers, borders and underlines, which distort the words they touch. */
export function eraseRules(
  contrasts: Uint8Array,
  size: Size,
  minLength: number,
): void {
  const marks = contrasts.map((contrast) =>
    Number(contrast >= MIN_RULE_CONTRAST),
  );
  const maxThickness = Math.ceil(minLength / 16);
  const isThin = (index: number, step: number): boolean => {
    let thickness = 1;
    for (const direction of [step, -step]) {
      let next = index + direction;
      for (; marks[next] && thickness <= maxThickness; next += direction)
        thickness++;
    }
    return thickness <= maxThickness;
  };
  forEachRun(marks, size, ({ start, step, length }) => {
    if (length < minLength) return;
    // Where a descender crosses an underline, the mark is thick and stays.
    const thinIndices = Array.from(
      { length },
      (_, offset) => start + offset * step,
    ).filter((index) => isThin(index, step === 1 ? size.width : 1));
    if (thinIndices.length < 0.6 * length) return;
    for (const index of thinIndices) contrasts[index] = 0;
  });
}

/** Erases avatars, since Tesseract garbles or skips the name beside one. */
export function eraseSmallPhotos(
  contrasts: Uint8Array,
  bitmap: Bitmap,
  seeds: Int32Array,
  blockSize: number,
): void {
  const gradients = computeGradients(bitmap);
  const shapes = findComponents(maskForeground(seeds), bitmap, 1);
  // A blurred bold letter can pass for a photo, but it has another close by.
  const isLetter = (rect: Rect): boolean =>
    shapes.some(
      (other) =>
        other !== rect &&
        other.h > 0.6 * rect.h &&
        other.h < 2 * rect.h &&
        intersectRects(inflateRect(rect, rect.h / 2, 0), other) !== null,
    );
  const photos = shapes.filter(
    (rect) =>
      rect.h >= 1.5 * blockSize &&
      rect.h <= 12 * blockSize &&
      getElongation(rect) <= 1.25 &&
      isPhotoLike(bitmap, gradients, rect) &&
      !isLetter(rect),
  );
  for (const { x, y, w, h } of photos) {
    for (let row = y; row < y + h; row++) {
      eraseRun(contrasts, {
        start: row * bitmap.width + x,
        step: 1,
        length: w,
      });
    }
  }
}
