import { createScanner } from '@/lib/detection/scanner';
import { importSource } from '@/lib/drafts/importSource';
import type { SourceImage, Suggestion } from '@/lib/schemas/draft';
import type { Recognition } from '@/lib/services/scanner';
import { createBlobFileStore } from '../../browser/blobFileStore';
import { createBrowserImageDecoder } from '../../browser/imageDecoder';
import { createBrowserEngine } from '../../browser/recognition/engine';
import { inlineRunner } from '../../stand-ins/inlineRunner';
import { compareWithFloor, type Timing } from '../bench/timing';

const DRAFT_ID = 'scanned';

const draftFiles = createBlobFileStore();
const decoder = createBrowserImageDecoder(draftFiles);
const engine = createBrowserEngine();
const scanner = createScanner({
  engine,
  draftFiles,
  cacheFiles: createBlobFileStore(),
  backgroundRunner: inlineRunner,
});

async function runOnImport<Result>(
  url: string,
  action: (source: SourceImage) => Promise<Result>,
): Promise<Result> {
  try {
    return await action(await importSource(decoder, url, DRAFT_ID));
  } finally {
    await draftFiles.removePath(DRAFT_ID);
  }
}

function scanSource(image: SourceImage): Promise<Suggestion[]> {
  return scanner.scan(image.copiedPath, {
    image,
    knownNames: [],
    alwaysHide: [],
  });
}

export function scanImage(url: string): Promise<Suggestion[]> {
  return runOnImport(url, scanSource);
}

/** Times a whole scan against bare text recognition of the same tiles. */
export function measureScan(url: string): Promise<Timing> {
  return runOnImport(url, (source) =>
    compareWithFloor(
      1,
      () => scanSource(source),
      async () => {
        for (const { path } of source.tiles)
          await engine.recognizeText(draftFiles.getUri(path));
      },
    ),
  );
}

export function recognizeImage(url: string): Promise<Recognition> {
  return runOnImport(url, scanner.recognizeSource);
}
