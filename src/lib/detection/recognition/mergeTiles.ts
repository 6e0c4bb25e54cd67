import {
  getBounds,
  getCenter,
  intersectRects,
  type Size,
  translateRect,
} from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import type {
  Recognition,
  RecognizedLine,
  RecognizedWord,
} from '@/lib/services/scanner';
import { isMostlyInside, removeFragments } from '../regions';

/** `recognition` is in the pixels of the tile at `rect` of the source. */
export interface TileRecognition {
  rect: Rect;
  recognition: Recognition;
}

function translateLines({
  rect,
  recognition,
}: TileRecognition): RecognizedLine[] {
  return recognition.lines.map(({ words }) => ({
    words: words.map((word) => ({
      text: word.text,
      rect: translateRect(word.rect, rect.x, rect.y),
    })),
  }));
}

/** Whether `rect` is nearer to the centre of `tile` than of `otherTile`. */
function isNearerTo(rect: Rect, tile: Rect, otherTile: Rect): boolean {
  const { x, y } = getCenter(rect);
  const [distance, otherDistance] = [tile, otherTile]
    .map(getCenter)
    .map((center) => Math.hypot(center.x - x, center.y - y));
  return distance < otherDistance;
}

/** Of two readings of one word, keeps the one further from its tile's edge. */
function mergeLines(tiles: TileRecognition[]): RecognizedLine[] {
  const linesByTile = tiles.map(translateLines);
  const listWordsIn = (tileIndex: number, region: Rect) =>
    linesByTile[tileIndex]
      .flatMap(({ words }) => words)
      .filter(({ rect }) => intersectRects(rect, region));
  const duplicates = new Set<RecognizedWord>();
  tiles.forEach(({ rect: tile }, index) => {
    tiles.slice(0, index).forEach(({ rect: otherTile }, otherIndex) => {
      const otherWords = listWordsIn(otherIndex, tile);
      for (const word of listWordsIn(index, otherTile)) {
        for (const other of otherWords) {
          if (
            isMostlyInside(word.rect, [other.rect]) ||
            isMostlyInside(other.rect, [word.rect])
          ) {
            const bounds = getBounds([word.rect, other.rect]);
            duplicates.add(isNearerTo(bounds, tile, otherTile) ? other : word);
          }
        }
      }
    });
  });
  return linesByTile
    .flat()
    .map(({ words }) => ({
      words: words.filter((word) => !duplicates.has(word)),
    }))
    .filter(({ words }) => words.length > 0);
}

/** Combines the tiles of a source of `size`, with each detail once. */
export function mergeTiles(size: Size, tiles: TileRecognition[]): Recognition {
  const collectRegions = (kind: 'pictures' | 'faces' | 'codes'): Rect[] =>
    removeFragments(
      tiles.flatMap(({ rect, recognition }) =>
        recognition[kind].map((region) =>
          translateRect(region, rect.x, rect.y),
        ),
      ),
    );
  return {
    width: size.width,
    height: size.height,
    lines: mergeLines(tiles),
    pictures: collectRegions('pictures'),
    faces: collectRegions('faces'),
    codes: collectRegions('codes'),
  };
}
