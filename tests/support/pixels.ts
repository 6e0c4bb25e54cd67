import { createHash } from 'node:crypto';
import { PNG } from 'pngjs';

export function decodePng(bytes) {
  return PNG.sync.read(Buffer.from(bytes));
}

export function getPixelColor({ data, width }, x, y) {
  const offset = (y * width + x) * 4;
  return `#${data.toString('hex', offset, offset + 3)}`;
}

/** The distinct colours in `rect`, or in the whole image, as #rrggbb. */
export function listDistinctColors(
  image,
  rect = { x: 0, y: 0, w: image.width, h: image.height },
) {
  const values = new Set<number>();
  for (let y = rect.y; y < rect.y + rect.h; y++) {
    for (let x = rect.x; x < rect.x + rect.w; x++) {
      values.add(image.data.readUIntBE((y * image.width + x) * 4, 3));
    }
  }
  return [...values].map((value) => `#${value.toString(16).padStart(6, '0')}`);
}

/** Counts pixels with any magenta cast, so that a blended edge counts too. */
export function countMagentaPixels({ data }, minCast = 1) {
  let count = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const limit = data[offset + 1] + minCast;
    if (data[offset] >= limit && data[offset + 2] >= limit) count++;
  }
  return count;
}

export function hashBytes(bytes) {
  return createHash('sha1').update(bytes).digest('hex');
}

export function listPngChunkTypes(bytes) {
  const buffer = Buffer.from(bytes);
  const types = new Set();
  for (let offset = 8; offset < buffer.length;) {
    types.add(buffer.toString('latin1', offset + 4, offset + 8));
    offset += 12 + buffer.readUInt32BE(offset);
  }
  return [...types];
}
