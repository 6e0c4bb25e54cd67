import type { SkImage } from '@shopify/react-native-skia';
import {
  getCoveredRatio,
  getFullRect,
  inflateRect,
  intersectRects,
} from '@/lib/geometry/rect';
import type { Rect, SourceImage, Tile } from '@/lib/schemas/draft';
import type { Services } from '@/lib/services';
import { decodeImage } from '@/lib/skia/images';
import { type AreaSummary, summarizeArea } from './decoy/summary';
import { listAdjacentRects, type Patch } from './patches';

/** Holds one decoded image at a time, so its calls must not interleave. */
export interface SourceReader {
  /** The image is valid until the next call. */
  loadImage(path: string): Promise<SkImage>;
  /** Null for Solid. */
  loadSummary(patch: Patch, patches: Patch[]): Promise<AreaSummary | null>;
  getCachedSummary(patch: Patch, patches: Patch[]): AreaSummary | null;
  clearCache(): void;
}

/** The smallest stored file that holds `rect` and the pixels around it. */
function findEnclosingTile(source: SourceImage, rect: Rect): Tile {
  const fullRect = getFullRect(source);
  const bounds = intersectRects(inflateRect(rect, 1, 1), fullRect) ?? fullRect;
  return (
    source.tiles.find((tile) => getCoveredRatio(bounds, tile.rect) === 1) ?? {
      path: source.copiedPath,
      rect: fullRect,
    }
  );
}

function getSummaryKey(patch: Patch, patches: Patch[]): string {
  return JSON.stringify([
    patch.source.copiedPath,
    patch.sourceRect,
    patch.isPortrait,
    listAdjacentRects(patch, patches),
  ]);
}

export function createSourceReader({
  draftFiles,
  backgroundRunner,
}: Pick<Services, 'draftFiles' | 'backgroundRunner'>): SourceReader {
  const summaries = new Map<string, AreaSummary>();
  let decoded: { path: string; image: SkImage } | null = null;

  function releaseImage(): void {
    decoded?.image.dispose();
    decoded = null;
  }

  async function loadImage(path: string): Promise<SkImage> {
    if (decoded?.path === path) return decoded.image;
    releaseImage();
    const bytes = await draftFiles.readFile(path);
    const image = await backgroundRunner.runWorklet(decodeImage, bytes);
    decoded = { path, image };
    return image;
  }

  function getCachedSummary(
    patch: Patch,
    patches: Patch[],
  ): AreaSummary | null {
    if (patch.style === 'solid') return null;
    return summaries.get(getSummaryKey(patch, patches)) ?? null;
  }

  return {
    loadImage,
    getCachedSummary,
    async loadSummary(patch, patches) {
      const cachedSummary = getCachedSummary(patch, patches);
      if (cachedSummary || patch.style === 'solid') return cachedSummary;
      const tile = findEnclosingTile(patch.source, patch.sourceRect);
      const summary = await backgroundRunner.runWorklet(
        summarizeArea,
        await loadImage(tile.path),
        tile.rect,
        patch.sourceRect,
        listAdjacentRects(patch, patches),
        patch.isPortrait,
      );
      summaries.set(getSummaryKey(patch, patches), summary);
      return summary;
    },
    clearCache() {
      releaseImage();
      summaries.clear();
    },
  };
}
