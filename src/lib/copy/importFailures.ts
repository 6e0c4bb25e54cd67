import type { FailedImport } from '@/lib/drafts/importBatch';
import {
  type ImportFailure,
  MAX_IMPORT_MEGAPIXELS,
  MAX_IMPORT_SIDE,
} from '@/lib/drafts/importSource';
import { formatPixelSize } from './counts';

function describeFailure(failure: ImportFailure): string {
  switch (failure.cause) {
    case 'unreadable':
      return "couldn't be read. Choose it again.";
    case 'empty':
      return 'is an empty file.';
    case 'notImage':
      return 'is not an image.';
    case 'truncated':
      return 'is cut off. Save or download it again.';
    case 'storage':
      return "couldn't be copied. Free up some storage and try again.";
    case 'undecodable':
      return `is damaged, or this device can't open ${failure.header.format} images. Save it as PNG or JPEG and try again.`;
    case 'tooLarge':
      return `is too large at ${formatPixelSize(failure.header)}. The limit is ${MAX_IMPORT_MEGAPIXELS} megapixels and ${MAX_IMPORT_SIDE} px a side.`;
  }
}

export function describeFailedImport({
  image,
  index,
  failure,
}: FailedImport): string {
  return `${image.name ?? `Image ${index + 1}`} ${describeFailure(failure)}`;
}
