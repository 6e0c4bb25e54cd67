import type { Seam } from '@/lib/schemas/draft';
import { findAlignment } from './alignment';
import { chooseCutRow } from './cutRow';
import { isDuplicate } from './duplicate';
import { findOverlapRows } from './overlapRows';
import type { Shot } from './shot';
import { pairShots } from './shotPair';

export type SeamMatch =
  | { kind: 'overlap'; seam: Seam }
  /** The same screen twice. The shift is 0. */
  | { kind: 'duplicate'; seam: Seam }
  /** The heights estimate the fixed bars, as the start of a manual join. */
  | { kind: 'unsure'; headerHeight: number; footerHeight: number };

/** Matches two shots of the same width. */
export function matchShots(
  upper: Shot,
  lower: Shot,
  ids: Pick<Seam, 'upperId' | 'lowerId'>,
): SeamMatch {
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
  if (!alignment) {
    return {
      kind: 'unsure',
      headerHeight: pair.headerHeight,
      footerHeight: upper.rowCount - pair.upperFooterTop,
    };
  }
  const rows = findOverlapRows(pair, alignment);
  return {
    kind: 'overlap',
    seam: {
      ...ids,
      shift: alignment.shift,
      cutRow: chooseCutRow(pair, alignment, rows),
      headerHeight: rows.top - alignment.shift,
      footerHeight: upper.rowCount - rows.bottom,
    },
  };
}
