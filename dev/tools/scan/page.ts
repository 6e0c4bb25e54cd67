import { createScanner } from '@/lib/detection/scanner';
import { importSource } from '@/lib/drafts/importSource';
import type { SourceImage, Suggestion } from '@/lib/schemas/draft';
import type { Recognition } from '@/lib/services/scanner';
import { createBlobFileStore } from '../../browser/blobFileStore';
import { createBrowserImageDecoder } from '../../browser/imageDecoder';
import { createBrowserEngine } from '../../browser/recognition/engine';
import { inlineRunner } from '../../stand-ins/inlineRunner';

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

export function recognizeImage(url: string): Promise<Recognition> {
  return runOnImport(url, scanner.recognizeSource);
}
