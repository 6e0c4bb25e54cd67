import { extractFeatures } from './features';
import { buildPatchGrid, type PatchGrid, type Strip } from './patches';

/** All that matching keeps of one source image. */
export interface Shot extends PatchGrid {
  features: Float64Array;
}

export function analyzeStrip(strip: Strip): Shot {
  'worklet';
  const grid = buildPatchGrid(strip);
  return { ...grid, features: extractFeatures(grid) };
}
