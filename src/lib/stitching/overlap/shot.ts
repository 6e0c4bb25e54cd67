import { extractFeatures } from './features';
import { buildPatchGrid, type PatchGrid } from './patches';
import { decodeStrip, type Strip } from './strip';

/** All that matching keeps of one source image. */
export interface Shot extends PatchGrid {
  features: Float64Array;
}

export function analyzeStrip(strip: Strip): Shot {
  'worklet';
  const grid = buildPatchGrid(strip);
  return { ...grid, features: extractFeatures(grid) };
}

export function decodeShot(bytes: Uint8Array): Shot {
  'worklet';
  return analyzeStrip(decodeStrip(bytes));
}
