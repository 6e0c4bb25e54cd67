import type { Seam } from '@/lib/schemas/draft';
import { findAlignment } from './alignment';
import type { Alignment } from './overlays';
import { chooseCutRow } from './cutRow';
import { isDuplicate } from './duplicate';
import { findOverlapRows } from './overlapRows';
import type { Shot } from './shot';
import { pairShots, type ShotPair } from './shotPair';
import { findSidebars } from './sidebars';

export type SeamMatch =
  | { kind: 'overlap'; seam: Seam }
  /** The same screen twice. The shift is 0. */
  | { kind: 'duplicate'; seam: Seam }
  /** The heights estimate the fixed bars, as the start of a manual join. */
  | { kind: 'unsure'; headerHeight: number; footerHeight: number };

type SeamIds = Pick<Seam, 'upperId' | 'lowerId'>;

/** Null if no cut would keep all the content of the upper shot. */
function findSeamRows(
  pair: ShotPair,
  alignment: Alignment,
): Omit<Seam, keyof SeamIds> | null {
  'worklet';
  const { upper, lower, upperFooterTop, lowerFooterTop, maxInputBarHeight } =
    pair;
  const { shift } = alignment;
  const rows = findOverlapRows(pair, alignment);
  const headerHeight = rows.top - shift;
  const lowerEnd = Math.max(
    rows.bottom,
    lowerFooterTop - maxInputBarHeight + shift,
  );
  if (lowerEnd >= upperFooterTop) {
    const cutRow = chooseCutRow(pair, alignment, rows);
    return {
      shift,
      cutRow,
      headerHeight,
      footerHeight: upper.rowCount - rows.bottom,
    };
  }
  // A keyboard or a crop ends the lower shot's content first. The upper shot is
  // then kept down to its footer, if that is known and the lower reaches it.
  if (upperFooterTop >= Math.min(upper.rowCount, lower.rowCount + shift))
    return null;
  return {
    shift,
    cutRow: upperFooterTop,
    headerHeight,
    footerHeight: upper.rowCount - upperFooterTop,
  };
}

/** Matches two shots of the same width. */
export function matchShots(upper: Shot, lower: Shot, ids: SeamIds): SeamMatch {
  'worklet';
  const pair = pairShots(upper, lower);
  if (isDuplicate(pair)) {
    return {
      kind: 'duplicate',
      seam: {
        ...ids,
        shift: 0,
        cutRow: Math.floor(upper.rowCount / 2),
        headerHeight: 0,
        footerHeight: 0,
      },
    };
  }
  const alignment = findAlignment(pair);
  const seamRows = alignment && findSeamRows(pair, alignment);
  if (seamRows) {
    const sidebars = findSidebars(pair);
    return { kind: 'overlap', seam: { ...ids, ...seamRows, sidebars } };
  }
  // Blank shots look fixed from top to bottom, yet have no bars.
  const hasViewport = pair.headerHeight < pair.upperFooterTop;
  return {
    kind: 'unsure',
    headerHeight: hasViewport ? pair.headerHeight : 0,
    footerHeight: hasViewport ? upper.rowCount - pair.upperFooterTop : 0,
  };
}

/** The shift of a sure seam, or null. */
export function getShift(match: SeamMatch): number | null {
  return match.kind === 'unsure' ? null : match.seam.shift;
}
