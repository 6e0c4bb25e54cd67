import { findKeyEnd, ROW_RANGE } from './features';
import { voteForShifts } from './voting';

/** Two indexes into a list of shots. */
export interface IndexPair {
  upperIndex: number;
  lowerIndex: number;
}

// A key that occurs more often belongs to a bar or to look-alike rows.
const MAX_KEY_OCCURRENCES = 6;

function keepRareFeatures(featureLists: Float64Array[]): Float64Array[] {
  'worklet';
  const allFeatures = new Float64Array(
    featureLists.flatMap((list) => Array.from(list)),
  ).sort();
  const rareKeys = new Set<number>();
  for (let start = 0; start < allFeatures.length;) {
    const end = findKeyEnd(allFeatures, start);
    if (end - start > 1 && end - start <= MAX_KEY_OCCURRENCES) {
      rareKeys.add(Math.floor(allFeatures[start] / ROW_RANGE));
    }
    start = end;
  }
  return featureLists.map((list) =>
    list.filter((feature) => rareKeys.has(Math.floor(feature / ROW_RANGE))),
  );
}

/** Every ordered pair of shots, the likeliest overlap first. Reads no pixels. */
export function rankPairs(featureLists: Float64Array[]): IndexPair[] {
  'worklet';
  const lists = keepRareFeatures(featureLists);
  const pairs: (IndexPair & { votes: number })[] = [];
  for (let first = 0; first < lists.length; first++) {
    for (let second = first + 1; second < lists.length; second++) {
      const candidates = voteForShifts(lists[first], lists[second]);
      const forward = candidates.find(({ shift }) => shift >= 0);
      const backward = candidates.find(({ shift }) => shift < 0);
      pairs.push(
        { upperIndex: first, lowerIndex: second, votes: forward?.votes ?? 0 },
        { upperIndex: second, lowerIndex: first, votes: backward?.votes ?? 0 },
      );
    }
  }
  return pairs.sort((a, b) => b.votes - a.votes);
}
