import { randomUUID } from 'expo-crypto';
import type { TaskOptions } from '@/lib/async/task';
import type { Draft, SourceImage } from '@/lib/schemas/draft';
import type { Services } from '@/lib/services';
import type { IncomingImage } from '@/lib/services/images';
import { createDraft } from './draft';
import {
  type ImportError,
  type ImportFailure,
  importSource,
} from './importSource';

export type ImportMode = 'each' | 'combine';

export interface FailedImport {
  image: IncomingImage;
  /** The image's index in the selection. */
  index: number;
  failure: ImportFailure;
}

export interface CopiedBatch {
  /** Their files exist; their records are not written yet. */
  drafts: Draft[];
  failedImports: FailedImport[];
}

/**
 * Copies `images` one at a time, and goes on after a bad one. A cancelled batch
 * leaves no files and has no drafts.
 */
export async function copyBatch(
  { imageDecoder, draftFiles }: Pick<Services, 'imageDecoder' | 'draftFiles'>,
  images: IncomingImage[],
  mode: ImportMode,
  { signal, onProgress }: TaskOptions,
): Promise<CopiedBatch> {
  const combinedDraftId = randomUUID();
  const sourcesByDraftId = new Map<string, SourceImage[]>();
  const failedImports: FailedImport[] = [];
  for (const [index, image] of images.entries()) {
    if (signal?.aborted) break;
    const draftId = mode === 'combine' ? combinedDraftId : randomUUID();
    const sources = sourcesByDraftId.get(draftId) ?? [];
    sourcesByDraftId.set(draftId, sources);
    try {
      sources.push(await importSource(imageDecoder, image.uri, draftId));
    } catch (error) {
      const { failure } = error as ImportError;
      failedImports.push({ image, index, failure });
    }
    onProgress?.((index + 1) / images.length);
  }

  const isCancelled = signal?.aborted;
  const drafts: Draft[] = [];
  for (const [draftId, sources] of sourcesByDraftId) {
    if (isCancelled || sources.length === 0) {
      await draftFiles.removePath(draftId);
    } else {
      drafts.push(createDraft(draftId, sources));
    }
  }
  return { drafts, failedImports: isCancelled ? [] : failedImports };
}
