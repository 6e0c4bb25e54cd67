import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import { findComponents } from '@/lib/detection/pixels/components';
import { getMedian } from '@/lib/statistics';
import {
  clampValue,
  createRectFromEdges,
  getFullRect,
  mapRect,
  type Size,
} from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import type { RecognizedLine } from '@/lib/services/scanner';
import { resampleRegion } from './canvas';
import { extractInk } from './ink';
import { fitWordsToGlyphs, restoreUnderscores } from './wordBoxes';
import { serveRequests } from './workerChannel';

const TARGET_GLYPH_HEIGHT = 20;
const MAX_SCALE = 3;
const MAX_PAGE_PIXELS = 16e6;

async function startTesseract(): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/recognition/tesseract-worker.js',
    corePath: '/recognition/tesseract-core.js',
    langPath: '/recognition',
    workerBlobURL: false,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    user_defined_dpi: '300',
  });
  return worker;
}

/** The image's size, enlarged until its typical glyph is legible to Tesseract. */
function getPageSize({ width, height }: Size, glyphs: Rect[]): Size {
  const heights = glyphs.map(({ h }) => h).filter((h) => h >= 5);
  const legibleScale = TARGET_GLYPH_HEIGHT / getMedian([...heights, Infinity]);
  const affordableScale = Math.sqrt(MAX_PAGE_PIXELS / (width * height));
  const scale = clampValue(
    Math.min(legibleScale, affordableScale),
    1,
    MAX_SCALE,
  );
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

/** Encodes `ink` as a black-on-white PGM file of `pageSize`. */
async function encodePage(
  ink: Uint8Array,
  size: Size,
  pageSize: Size,
): Promise<Blob> {
  const inkImage = new ImageData(size.width, size.height);
  for (let index = 0; index < ink.length; index++) {
    inkImage.data[index * 4 + 3] = ink[index];
  }
  const inkBitmap = await createImageBitmap(inkImage);
  const pixels = resampleRegion(inkBitmap, getFullRect(size), pageSize);
  inkBitmap.close();
  const greys = new Uint8Array(pageSize.width * pageSize.height);
  for (let index = 0; index < greys.length; index++) {
    greys[index] = pixels[index * 4];
  }
  return new Blob([`P5\n${pageSize.width} ${pageSize.height}\n255\n`, greys]);
}

const tesseract = startTesseract();

serveRequests(async (image): Promise<RecognizedLine[]> => {
  const size = { width: image.width, height: image.height };
  const bounds = getFullRect(size);
  const ink = extractInk({
    ...size,
    pixels: resampleRegion(image, bounds, size),
  });
  const glyphs = findComponents(ink, size, 128);
  const pageSize = getPageSize(size, glyphs);
  const page = await encodePage(ink, size, pageSize);
  const worker = await tesseract;
  const { data } = await worker.recognize(
    page,
    {},
    { text: false, blocks: true },
  );
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .map(({ words }) => ({
      words: words.map(({ text, bbox }) => ({
        text,
        rect: mapRect(
          createRectFromEdges(bbox.x0, bbox.y0, bbox.x1, bbox.y1),
          getFullRect(pageSize),
          bounds,
        ),
      })),
    }))
    .map((line) => fitWordsToGlyphs(line, glyphs))
    .map((line) => restoreUnderscores(line, glyphs));
});
