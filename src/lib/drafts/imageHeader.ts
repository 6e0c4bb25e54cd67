import { imageSize } from 'image-size';
import type { Size } from '@/lib/geometry/rect';

export interface ImageHeader extends Size {
  /** Upper-case format name, such as PNG or HEIC. */
  format: string;
}

const FORMAT_NAMES: Record<string, string> = {
  jpg: 'JPEG',
  heix: 'HEIC',
  mif1: 'HEIC',
  msf1: 'HEIC',
};
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** Reads format and size without decoding. Null if `bytes` is no image. */
export function readImageHeader(bytes: Uint8Array): ImageHeader | null {
  try {
    const { width, height, type = '' } = imageSize(bytes);
    return { width, height, format: FORMAT_NAMES[type] ?? type.toUpperCase() };
  } catch {
    return null;
  }
}

function findLastSequence(bytes: Uint8Array, sequence: number[]): number {
  let index = bytes.lastIndexOf(sequence[0]);
  while (index > 0) {
    const start = index;
    if (sequence.every((byte, offset) => bytes[start + offset] === byte)) break;
    index = bytes.lastIndexOf(sequence[0], index - 1);
  }
  return index;
}

/** Skips the metadata segments, whose thumbnail has end markers of its own. */
function findJpegScanOffset(bytes: Uint8Array): number {
  let offset = 2;
  while (bytes[offset] === 0xff && bytes[offset + 1] !== 0xda) {
    const isFillByte = bytes[offset + 1] === 0xff;
    offset += isFillByte ? 1 : 2 + bytes[offset + 2] * 256 + bytes[offset + 3];
  }
  return offset;
}

/** Platform decoders accept a truncated file and leave its missing rows blank. */
export function isTruncated(bytes: Uint8Array, header: ImageHeader): boolean {
  switch (header.format) {
    case 'PNG':
      return findLastSequence(bytes, PNG_END_CHUNK) <= 0;
    case 'JPEG':
      return findLastSequence(bytes, [0xff, 0xd9]) < findJpegScanOffset(bytes);
    default:
      return false;
  }
}
