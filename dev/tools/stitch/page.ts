import { importSource } from '@/lib/drafts/importSource';
import type { SourceImage } from '@/lib/schemas/draft';
import { createOverlapFinder } from '@/lib/stitching/overlap/finder';
import { getShift } from '@/lib/stitching/overlap/matchShots';
import { createBlobFileStore } from '../../browser/blobFileStore';
import { createBrowserImageDecoder } from '../../browser/imageDecoder';
import { inlineRunner } from '../../stand-ins/inlineRunner';

/** Imports the shots, and returns each seam's shift or null if it is unsure. */
export async function findShifts(urls: string[]): Promise<(number | null)[]> {
  const draftFiles = createBlobFileStore();
  const decoder = createBrowserImageDecoder(draftFiles);
  const sources: SourceImage[] = [];
  for (const url of urls)
    sources.push(await importSource(decoder, url, 'case'));
  const finder = createOverlapFinder({
    draftFiles,
    backgroundRunner: inlineRunner,
  });
  return (await finder.matchSeams(sources)).map(getShift);
}
