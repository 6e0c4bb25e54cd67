import { getCenter } from '@/lib/geometry/rect';
import { type Cluster, findClusters } from './clusters';
import { type Comparison, getPatchOffset, getTolerance } from './comparison';
import { MIN_CONTRAST, PATCH_HEIGHT } from './patches';
import type { ShotPair } from './shotPair';

/** The mismatches of a comparison by cause, as patches of the upper shot. */
interface MismatchCauses {
  /** Under something that floats over the upper shot, such as a button. */
  upperOverlay: number[];
  /** Under something that floats over the lower shot, such as a date pill. */
  lowerOverlay: number[];
  /** Unexplained: the content itself differs. */
  conflicts: number[];
}

/** A comparison whose mismatches are sorted by cause. */
export type Alignment = Comparison & MismatchCauses;

// An overlay's rim blends with the content, so only a part of it is unchanged.
const MIN_FIXED_SHARE = 0.15;
const MIN_FIXED_COUNT = 6;
const MAX_NEGLIGIBLE_COUNT = 8;
const FAINT_ERROR_FACTOR = 1.5;
// Lengths are ratios of the short side.
const MAX_OVERLAY_HEIGHT = 0.4;
const PILL = {
  minAspectRatio: 1.5,
  minFlatShare: 0.1,
  minHeight: 0.03,
  maxHeight: 0.12,
  maxWidth: 0.5,
  maxOffCenter: 0.025,
  maxDistance: 0.16,
};
const BUTTON = {
  minWidth: 0.07,
  maxSide: 0.24,
  maxDistance: 0.42,
  minCenterShare: 0.8,
};

/** A date pill is centred just under the lower shot's header. */
function isDatePill(
  { upper, columns, headerHeight }: ShotPair,
  { bounds }: Cluster,
  shift: number,
): boolean {
  'worklet';
  const { shortSide, width } = upper;
  const sidebarWidth =
    width > shortSide ? (columns[0] * width) / upper.columnCount : 0;
  return (
    bounds.h >= PILL.minHeight * shortSide &&
    bounds.h <= PILL.maxHeight * shortSide &&
    bounds.w >= PILL.minAspectRatio * bounds.h &&
    bounds.w <= PILL.maxWidth * shortSide &&
    Math.abs(getCenter(bounds).x - (sidebarWidth + width) / 2) <=
      PILL.maxOffCenter * shortSide &&
    bounds.y - shift - headerHeight <= PILL.maxDistance * shortSide
  );
}

/** A floating button is at the right, just above the upper shot's footer. */
function isButton(
  { upper, headerHeight, upperFooterTop }: ShotPair,
  { bounds }: Cluster,
  shift: number,
): boolean {
  'worklet';
  const isClipped = bounds.y - shift - headerHeight <= 2 * PATCH_HEIGHT;
  const { shortSide, width } = upper;
  return (
    bounds.w >= BUTTON.minWidth * shortSide &&
    (isClipped || bounds.h >= BUTTON.minWidth * shortSide) &&
    Math.max(bounds.w, bounds.h) <= BUTTON.maxSide * shortSide &&
    getCenter(bounds).x >= BUTTON.minCenterShare * width &&
    upperFooterTop - bounds.y <= BUTTON.maxDistance * shortSide
  );
}

/** Whether both shots have texture all over `cluster`. A pill has flat padding. */
function isChangedText(
  { upper, lower }: ShotPair,
  { patches }: Cluster,
  shift: number,
): boolean {
  'worklet';
  const { columnCount } = upper;
  const offset = Math.floor(shift / PATCH_HEIGHT) * columnCount;
  const flatPatches = patches.filter(
    (patch) =>
      upper.contrasts[patch] < MIN_CONTRAST ||
      Math.max(
        lower.contrasts[patch - offset],
        lower.contrasts[patch - offset - columnCount],
      ) < MIN_CONTRAST,
  );
  return flatPatches.length < patches.length * PILL.minFlatShare;
}

function findCause(
  pair: ShotPair,
  cluster: Cluster,
  shift: number,
): keyof MismatchCauses {
  'worklet';
  const { upper, fixedMask } = pair;
  const { patches, bounds } = cluster;
  if (
    isDatePill(pair, cluster, shift) &&
    !isChangedText(pair, cluster, shift)
  ) {
    return 'lowerOverlay';
  }
  if (isButton(pair, cluster, shift)) return 'upperOverlay';
  if (bounds.h > MAX_OVERLAY_HEIGHT * upper.shortSide) return 'conflicts';
  // Any other overlay must show in both shots at the same position.
  const countFixed = (offset: number): number =>
    patches.filter(
      (patch) =>
        fixedMask[patch - offset] &&
        upper.contrasts[patch - offset] >= MIN_CONTRAST,
    ).length;
  const minCount = Math.max(MIN_FIXED_COUNT, patches.length * MIN_FIXED_SHARE);
  if (countFixed(0) >= minCount) return 'upperOverlay';
  if (countFixed(getPatchOffset(pair, shift)) >= minCount) {
    return 'lowerOverlay';
  }
  return 'conflicts';
}

/** A few faint mismatches outside text: a shadow's fringe or an outlier of noise. */
function isNegligible(
  { upper }: ShotPair,
  { patches }: Cluster,
  comparison: Comparison,
): boolean {
  'worklet';
  const limit = FAINT_ERROR_FACTOR * getTolerance(comparison, 0);
  const isFaint = (patch: number): boolean =>
    comparison.errors[patch] <= limit && upper.contrasts[patch] <= limit;
  return patches.length <= MAX_NEGLIGIBLE_COUNT && patches.every(isFaint);
}

export function explainMismatches(
  pair: ShotPair,
  comparison: Comparison,
): MismatchCauses {
  'worklet';
  const causes: MismatchCauses = {
    upperOverlay: [],
    lowerOverlay: [],
    conflicts: [],
  };
  for (const cluster of findClusters(pair.upper, comparison.mismatches)) {
    if (isNegligible(pair, cluster, comparison)) continue;
    const cause = findCause(pair, cluster, comparison.shift);
    causes[cause] = causes[cause].concat(cluster.patches);
  }
  return causes;
}
