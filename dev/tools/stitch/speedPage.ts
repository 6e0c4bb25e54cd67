import { decodeImage, readPixels, runAndDispose } from '@/lib/skia/images';
import { decodeStrip } from '@/lib/stitching/overlap/decoding';
import type { Strip } from '@/lib/stitching/overlap/patches';
import { fetchBlob } from '../../browser/imageDecoder';
import { measureMs } from './stopwatch';

export interface StripTimes {
  strip: Strip;
  decodeMs: number;
  stripMs: number;
}

export async function timeStrips(urls: string[]): Promise<StripTimes[]> {
  const results: StripTimes[] = [];
  for (const url of urls) {
    const bytes = await (await fetchBlob(url)).bytes();
    results.push({
      strip: decodeStrip(bytes),
      decodeMs: measureMs(() => runAndDispose(decodeImage(bytes), readPixels)),
      stripMs: measureMs(() => decodeStrip(bytes)),
    });
  }
  return results;
}
