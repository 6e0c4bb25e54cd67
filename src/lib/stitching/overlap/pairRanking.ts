import { findKeyEnd, ROW_RANGE } from './features';
import { voteForShifts } from './voting';

/** Two indexes into a list of shots. */
export interface IndexPair {
  upperIndex: number;
  lowerIndex: number;
}

// A key that occurs more often belongs to a bar or to look-alike rows.
const MAX_KEY_OCCURRENCES = 5;

function keepRareFeatures(featureLists: Float64Array[]): Float64Array[] {
  'worklet';
  const all = new Float64Array(
    featureLists.flatMap((list) => Array.from(list)),
  ).sort();
  const rareKeys = new Set<number>();
  for (let start = 0; start < all.length;) {
    const end = findKeyEnd(all, start);
    if (end - start > 1 && end - start <= MAX_KEY_OCCURRENCES) {
      rareKeys.add(Math.floor(all[start] / ROW_RANGE));
    }
    start = end;
  }
  return featureLists.map((list) =>
    list.filter((feature) => rareKeys.has(Math.floor(feature / ROW_RANGE))),
  );
}

/** The pairs of shots that may overlap, likeliest first. Reads no pixels. */
export function rankPairs(
  featureLists: Float64Array[],
  maxShift: number,
): IndexPair[] {
  'worklet';
  const lists = keepRareFeatures(featureLists);
  const pairs: (IndexPair & { votes: number })[] = [];
  for (let first = 0; first < lists.length; first++) {
    for (let second = first + 1; second < lists.length; second++) {
      const candidates = voteForShifts(lists[first], lists[second], maxShift);
      const forward = candidates.find(({ shift }) => shift >= 0);
      const backward = candidates.find(({ shift }) => shift < 0);
      if (forward)
        pairs.push({
          upperIndex: first,
          lowerIndex: second,
          votes: forward.votes,
        });
      if (backward)
        pairs.push({
          upperIndex: second,
          lowerIndex: first,
          votes: backward.votes,
        });
    }
  }
  return pairs.sort((a, b) => b.votes - a.votes);
}
