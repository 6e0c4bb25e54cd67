import { type Comparison, getPatchOffset } from './comparison';
import { MIN_CONTRAST } from './patches';
import type { ShotPair } from './shotPair';

/** The mismatches of a comparison by cause, as patches of the upper shot. */
export interface MismatchCauses {
  /** Under something that floats over the upper shot, such as a button. */
  upperOverlay: number[];
  /** Under something that floats over the lower shot, such as a date pill. */
  lowerOverlay: number[];
  /** Unexplained: the content itself differs. */
  conflicts: number[];
}

// Mismatches within these distances, in patches, form one cluster.
const CLUSTER_COLUMN_GAP = 2;
const CLUSTER_ROW_GAP = 3;
// An overlay's rim blends with the content, so only a part of it is unchanged.
const MIN_FIXED_SHARE = 0.15;
const MIN_FIXED_COUNT = 4;

function findClusters({ upper }: ShotPair, patches: number[]): number[][] {
  'worklet';
  const neighborOffsets: number[] = [];
  for (let dy = -CLUSTER_ROW_GAP; dy <= CLUSTER_ROW_GAP; dy++) {
    for (let dx = -CLUSTER_COLUMN_GAP; dx <= CLUSTER_COLUMN_GAP; dx++) {
      neighborOffsets.push(dy * upper.columnCount + dx);
    }
  }
  const unvisited = new Uint8Array(upper.contrasts.length);
  for (const patch of patches) unvisited[patch] = 1;
  const clusters: number[][] = [];
  for (const seed of patches) {
    if (!unvisited[seed]) continue;
    unvisited[seed] = 0;
    const cluster = [seed];
    for (let index = 0; index < cluster.length; index++) {
      for (const offset of neighborOffsets) {
        const neighbor = cluster[index] + offset;
        if (!unvisited[neighbor]) continue;
        unvisited[neighbor] = 0;
        cluster.push(neighbor);
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}

/** An overlay is a cluster of mismatches that both shots show at one position. */
export function explainMismatches(
  pair: ShotPair,
  { shift, mismatches }: Comparison,
): MismatchCauses {
  'worklet';
  const { upper, changes } = pair;
  const countFixed = (cluster: number[], offset: number): number =>
    cluster.filter(
      (patch) =>
        !changes[patch - offset] &&
        upper.contrasts[patch - offset] >= MIN_CONTRAST,
    ).length;
  const causes: MismatchCauses = {
    upperOverlay: [],
    lowerOverlay: [],
    conflicts: [],
  };
  for (const cluster of findClusters(pair, mismatches)) {
    const upperCount = countFixed(cluster, 0);
    const lowerCount = countFixed(cluster, getPatchOffset(pair, shift));
    const isOverlay =
      Math.max(upperCount, lowerCount) >=
      Math.max(MIN_FIXED_COUNT, cluster.length * MIN_FIXED_SHARE);
    const overlay = upperCount > lowerCount ? 'upperOverlay' : 'lowerOverlay';
    const cause = isOverlay ? overlay : 'conflicts';
    for (const patch of cluster) causes[cause].push(patch);
  }
  return causes;
}
