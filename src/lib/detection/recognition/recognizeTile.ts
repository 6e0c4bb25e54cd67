import { randomUUID } from 'expo-crypto';
import { applyTimeout } from '@/lib/async/task';
import type { Rect, Tile } from '@/lib/schemas/draft';
import type { BackgroundRunner } from '@/lib/services/device';
import type { Recognition, RecognitionEngine } from '@/lib/services/scanner';
import type { FileStore } from '@/lib/services/storage';
import { analyzeImage } from '../pixels/analyzeImage';
import { isAvatarShaped, locateFace } from '../pixels/faceSheets';
import { isMostlyInside } from '../regions';
import { locateQrCode } from './qrDecoder';

export interface ScannerDependencies {
  engine: RecognitionEngine;
  draftFiles: FileStore;
  cacheFiles: FileStore;
  backgroundRunner: BackgroundRunner;
}

export const ENGINE_TIMEOUT_MS = 60_000;
const MIN_WORD_LENGTH_ON_PICTURE = 4;

async function detectFacesInPng(
  { engine, cacheFiles }: ScannerDependencies,
  png: Uint8Array,
): Promise<Rect[]> {
  const path = `scan/${randomUUID()}.png`;
  try {
    await cacheFiles.writeFile(path, png);
    const faces = engine.detectFaces(cacheFiles.getUri(path));
    return await applyTimeout(faces, ENGINE_TIMEOUT_MS);
  } finally {
    await cacheFiles.removePath(path);
  }
}

async function recognizeRegions(
  dependencies: ScannerDependencies,
  tile: Tile,
): Promise<Pick<Recognition, 'pictures' | 'faces' | 'codes'>> {
  const { pictures, codes, codeCandidates, faceSheets } =
    await dependencies.backgroundRunner.runWorklet(
      analyzeImage,
      await dependencies.draftFiles.readFile(tile.path),
    );
  const faces: Rect[] = [];
  for (const { sheet, png } of faceSheets) {
    const sheetFaces = await detectFacesInPng(dependencies, png);
    faces.push(...sheetFaces.flatMap((face) => locateFace(sheet, face) ?? []));
  }
  const decodedCodes = codeCandidates.flatMap(
    (candidate) => locateQrCode(candidate) ?? [],
  );
  return { pictures, faces, codes: [...codes, ...decodedCodes] };
}

/** Engines read scraps of text into photos and codes, which would intercept taps. */
function removeNoiseLines(recognition: Recognition): Recognition {
  const { pictures, faces, codes } = recognition;
  const regions = [...pictures.filter(isAvatarShaped), ...faces, ...codes];
  const lines = recognition.lines.filter(({ words }) =>
    words.some(
      ({ text, rect }) =>
        text.length >= MIN_WORD_LENGTH_ON_PICTURE ||
        !isMostlyInside(rect, regions),
    ),
  );
  return { ...recognition, lines };
}

/** Recognises text and regions side by side, in the pixels of `tile`. */
export async function recognizeTile(
  dependencies: ScannerDependencies,
  tile: Tile,
): Promise<Recognition> {
  const { engine, draftFiles } = dependencies;
  const lines = applyTimeout(
    engine.recognizeText(draftFiles.getUri(tile.path)),
    ENGINE_TIMEOUT_MS,
  );
  const regions = recognizeRegions(dependencies, tile);
  // Waits for both even if one fails, so that no temporary file outlives a scan.
  await Promise.allSettled([lines, regions]);
  const { w: width, h: height } = tile.rect;
  return removeNoiseLines({
    width,
    height,
    lines: await lines,
    ...(await regions),
  });
}
