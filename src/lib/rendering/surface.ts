import {
  FilterMode,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import { getFullRect, type Size } from '@/lib/geometry/rect';
import type { Rect, Rotation } from '@/lib/schemas/draft';
import { drawToImage, runAndDispose } from '@/lib/skia/images';
import {
  drawClipped,
  drawOpaqueImage,
  drawScaledImage,
  fillRect,
  rotateCanvas,
} from './canvas';
import { getBaseColor, type OutputPatch, paintPatch } from './paintPatch';

export interface TilePlacement {
  sourceRect: Rect;
  outputRect: Rect;
  outputClip: Rect;
}

/** Fills the background, and rotates all drawing until `endPainting`. */
export function beginPainting(
  surface: SkSurface,
  unrotatedSize: Size,
  rotation: Rotation,
  background: string,
): void {
  'worklet';
  const canvas = surface.getCanvas();
  canvas.save();
  rotateCanvas(canvas, unrotatedSize, rotation);
  fillRect(canvas, getFullRect(unrotatedSize), background);
}

export function paintTile(
  surface: SkSurface,
  image: SkImage,
  { sourceRect, outputRect, outputClip }: TilePlacement,
  patches: OutputPatch[],
): void {
  'worklet';
  const canvas = surface.getCanvas();
  drawClipped(canvas, outputClip, () => {
    if (sourceRect.w === outputRect.w && sourceRect.h === outputRect.h) {
      drawOpaqueImage(canvas, image, outputRect);
      return;
    }
    // Scaling mixes adjacent pixels, so hidden ones are replaced beforehand.
    const size = { width: sourceRect.w, height: sourceRect.h };
    const covered = drawToImage(size, (tileCanvas) => {
      tileCanvas.translate(-sourceRect.x, -sourceRect.y);
      drawOpaqueImage(tileCanvas, image, sourceRect);
      for (const patch of patches) {
        fillRect(tileCanvas, patch.sourceRect, getBaseColor(patch));
      }
    });
    runAndDispose(covered, () =>
      drawScaledImage(canvas, covered, outputRect, FilterMode.Linear),
    );
  });
}

export function endPainting(
  surface: SkSurface,
  patches: OutputPatch[],
  filterScale: number,
): void {
  'worklet';
  const canvas = surface.getCanvas();
  for (const patch of patches) paintPatch(canvas, patch, filterScale);
  canvas.restore();
}
