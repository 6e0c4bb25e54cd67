import { getCropRect } from '@/lib/geometry/crop';
import type { Size } from '@/lib/geometry/rect';
import type { Draft, Rect } from '@/lib/schemas/draft';

export const MAX_EXPORT_SIDE = 8192;
export const MAX_EXPORT_PIXELS = 40e6;

// Below this scale, the small text of a screenshot becomes hard to read.
const MIN_READABLE_SCALE = 0.7;

/** The factor, at most 1, that brings `region` within the export cap. */
export function getExportScale({ w, h }: Rect): number {
  return Math.min(
    1,
    MAX_EXPORT_SIDE / Math.max(w, h),
    Math.sqrt(MAX_EXPORT_PIXELS / (w * h)),
  );
}

export function getScaledSize(region: Rect, scale: number): Size {
  // The epsilon keeps a side that scales to exactly 8192 from becoming 8191.
  const scaleSide = (side: number): number =>
    Math.max(1, Math.floor(side * scale + 1e-6));
  return { width: scaleSide(region.w), height: scaleSide(region.h) };
}

/** Whether full-width pages are an alternative to the single scaled image. */
export function getPagesAdvice(
  draft: Draft,
): 'unavailable' | 'available' | 'recommended' {
  const region = getCropRect(draft);
  const scale = getExportScale(region);
  const isTall = region.h > region.w && region.w <= MAX_EXPORT_SIDE;
  if (scale === 1 || !isTall) return 'unavailable';
  return scale < MIN_READABLE_SCALE ? 'recommended' : 'available';
}
