import jsQR from 'jsqr';
import { getBounds, getFullRect, mapRect } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import type { CodeCandidate } from '../pixels/analyzeImage';

/** The source box of the QR code in a candidate, or null if none decodes. */
export function locateQrCode({ rect, bitmap }: CodeCandidate): Rect | null {
  const { pixels, width, height } = bitmap;
  const location = jsQR(new Uint8ClampedArray(pixels), width, height)?.location;
  if (!location) return null;
  const corners = [
    location.topLeftCorner,
    location.topRightCorner,
    location.bottomLeftCorner,
    location.bottomRightCorner,
  ].map((corner) => ({ ...corner, w: 0, h: 0 }));
  return mapRect(getBounds(corners), getFullRect(bitmap), rect);
}
