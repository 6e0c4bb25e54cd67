import { randomUUID } from 'expo-crypto';
import type { SourceImage, Tile } from '@/lib/schemas/draft';
import type { DecodedImage, ImageDecoder } from '@/lib/services/images';
import { type ImageHeader, isTruncated, readImageHeader } from './imageHeader';
import { getTileRects } from './tileGrid';

export const MAX_IMPORT_MEGAPIXELS = 70;
export const MAX_IMPORT_SIDE = 32_000;

export type ImportFailure =
  | { cause: 'unreadable' | 'empty' | 'notImage' | 'truncated' | 'storage' }
  | { cause: 'tooLarge' | 'undecodable'; header: ImageHeader };

export class ImportError extends Error {
  constructor(readonly failure: ImportFailure) {
    const header = 'header' in failure ? failure.header : {};
    const fields = Object.entries({ cause: failure.cause, ...header });
    super(`Import failed: ${fields.map((field) => field.join('=')).join(' ')}`);
  }
}

function throwImportError(failure: ImportFailure): never {
  throw new ImportError(failure);
}

function validateImageFile(bytes: Uint8Array): ImageHeader {
  if (bytes.length === 0) throwImportError({ cause: 'empty' });
  const header = readImageHeader(bytes);
  if (!header) throwImportError({ cause: 'notImage' });
  const { width, height } = header;
  if (
    width * height > MAX_IMPORT_MEGAPIXELS * 1e6 ||
    Math.max(width, height) > MAX_IMPORT_SIDE
  ) {
    throwImportError({ cause: 'tooLarge', header });
  }
  if (isTruncated(bytes, header)) throwImportError({ cause: 'truncated' });
  return header;
}

async function saveSource(
  image: DecodedImage,
  draftId: string,
): Promise<SourceImage> {
  const assetId = randomUUID();
  const copiedPath = `${draftId}/${assetId}.png`;
  await image.savePng(copiedPath);
  const rects = getTileRects(image);
  const tiles: Tile[] = [];
  if (rects.length === 1) {
    tiles.push({ path: copiedPath, rect: rects[0] });
  } else {
    for (const [index, rect] of rects.entries()) {
      const path = `${draftId}/${assetId}-${index}.png`;
      await image.savePng(path, rect);
      tiles.push({ path, rect });
    }
  }
  const { width, height } = image;
  return { assetId, copiedPath, width, height, tiles };
}

/**
 * Makes the private, upright copy of the image at `uri` in the directory of
 * `draftId`. Rejects with an `ImportError`.
 */
export async function importSource(
  decoder: ImageDecoder,
  uri: string,
  draftId: string,
): Promise<SourceImage> {
  const header = validateImageFile(
    await decoder
      .readBytes(uri)
      .catch(() => throwImportError({ cause: 'unreadable' })),
  );
  const image = await decoder
    .decodeImage(uri)
    .catch(() => throwImportError({ cause: 'undecodable', header }));
  try {
    return await saveSource(image, draftId);
  } catch {
    return throwImportError({ cause: 'storage' });
  } finally {
    image.release();
  }
}
