import {
  getBounds,
  getElongation,
  inflateRect,
  intersectRects,
} from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import type { Bitmap } from './bitmap';

export interface CodeRegion {
  rect: Rect;
  /** False when only a successful decode would show that it is a code. */
  isCertain: boolean;
}

interface ScanlineProfile {
  darkRatio: number;
  /** The share of pixels that are neither dark nor light. */
  midtoneRatio: number;
  /** Changes between dark and light on each scanline, in ascending order. */
  transitionCounts: number[];
}

const SCANLINE_COUNT = 16;
const MIN_CONTRAST = 80;

function readScanlines(
  { pixels, width }: Bitmap,
  rect: Rect,
  direction: 'rows' | 'columns',
): number[][] {
  'worklet';
  const [length, breadth, step, stride] =
    direction === 'rows'
      ? [rect.w, rect.h, 1, width]
      : [rect.h, rect.w, width, 1];
  const scanlines: number[][] = [];
  for (let lineIndex = 0; lineIndex < SCANLINE_COUNT; lineIndex++) {
    const offset = Math.floor(((lineIndex + 0.5) * breadth) / SCANLINE_COUNT);
    const start = rect.y * width + rect.x + offset * stride;
    const lumas: number[] = [];
    for (let index = 0; index < length; index++) {
      const byte = (start + index * step) * 4;
      lumas.push((pixels[byte] + 2 * pixels[byte + 1] + pixels[byte + 2]) / 4);
    }
    scanlines.push(lumas);
  }
  return scanlines;
}

function profileScanlines(scanlines: number[][]): ScanlineProfile {
  'worklet';
  const min = Math.min(...scanlines.map((lumas) => Math.min(...lumas)));
  const max = Math.max(...scanlines.map((lumas) => Math.max(...lumas)));
  const contrast = Math.max(max - min, MIN_CONTRAST);
  const threshold = min + contrast / 2;
  let darkCount = 0;
  let midtoneCount = 0;
  const transitionCounts = scanlines.map((lumas) => {
    let transitionCount = 0;
    for (let index = 1; index < lumas.length; index++) {
      const isDark = lumas[index] < threshold;
      const wasDark = lumas[index - 1] < threshold;
      if (isDark) darkCount++;
      if (isDark !== wasDark) transitionCount++;
      if (Math.abs(lumas[index] - threshold) < contrast / 6) midtoneCount++;
    }
    return transitionCount;
  });
  const pixelCount = scanlines.length * scanlines[0].length;
  return {
    darkRatio: darkCount / pixelCount,
    midtoneRatio: midtoneCount / pixelCount,
    transitionCounts: transitionCounts.sort((a, b) => a - b),
  };
}

function isBalanced(profile: ScanlineProfile, tolerance: number): boolean {
  'worklet';
  return Math.abs(profile.darkRatio - 0.5) <= tolerance;
}

function classifyRegion(bitmap: Bitmap, rect: Rect): CodeRegion[] {
  'worklet';
  const rows = profileScanlines(readScanlines(bitmap, rect, 'rows'));
  const median = SCANLINE_COUNT / 2;
  if (rows.transitionCounts[median] < 8 || rows.midtoneRatio > 0.3) return [];
  const columns = profileScanlines(readScanlines(bitmap, rect, 'columns'));
  // Index 1 skips one stray scanline. Text has blank ones between its lines.
  const isMatrix =
    rows.transitionCounts[1] >= 5 &&
    columns.transitionCounts[median] >= 7 &&
    rows.midtoneRatio <= 0.18;
  // Bars are much closer together, for their height, than the stems of letters.
  const isBarcode =
    rows.transitionCounts[3] >= Math.max(24, (7 * rect.w) / rect.h);
  const isCertain = isBalanced(rows, 0.16) && (isMatrix || isBarcode);
  const mayBeQrCode =
    getElongation(rect) <= 1.4 &&
    isBalanced(rows, 0.3) &&
    columns.transitionCounts[median] >= 8;
  return isCertain || mayBeQrCode ? [{ rect, isCertain }] : [];
}

function doPiecesAdjoin(a: Rect, b: Rect): boolean {
  'worklet';
  const reach = Math.min(a.h, b.h);
  return intersectRects(inflateRect(a, 0.2 * reach, 1), b) !== null;
}

/**
 * Regions that look like a QR code or barcode. Outlines are merged from the
 * smallest up, so that a code is classified before its frame absorbs it.
 */
export function findCodeRegions(
  bitmap: Bitmap,
  outlines: Rect[],
  minHeight: number,
): CodeRegion[] {
  'worklet';
  const pieces = outlines
    .filter(({ h }) => h >= minHeight)
    .sort((a, b) => a.w * a.h - b.w * b.h);
  let clusters: Rect[] = [];
  const candidates: Rect[] = [];
  for (const piece of pieces) {
    const adjoining = clusters.filter((rect) => doPiecesAdjoin(rect, piece));
    const bounds = getBounds([piece, ...adjoining]);
    const isFrame = bounds.w === piece.w && bounds.h === piece.h;
    if (isFrame) candidates.push(...adjoining);
    clusters = [
      ...clusters.filter((rect) => !adjoining.includes(rect)),
      bounds,
    ];
  }
  return [...candidates, ...clusters]
    .filter(({ w }) => w >= 1.5 * minHeight)
    .flatMap((rect) => classifyRegion(bitmap, rect));
}
