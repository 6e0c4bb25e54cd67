import { findKeyEnd, ROW_RANGE } from './features';

interface ShiftCandidate {
  /** Negative if the content moved down. */
  shift: number;
  votes: number;
}

// Bounds the quadratic cost of a key that repeats all over both shots.
const MAX_PAIRS_PER_KEY = 1024;
const MIN_VOTES = 0.5;
const PEAK_RADIUS = 2;

function findPeaks(votesByShift: Map<number, number>): ShiftCandidate[] {
  'worklet';
  const peaks: ShiftCandidate[] = [];
  votesByShift.forEach((votes, shift) => {
    if (votes < MIN_VOTES) return;
    for (let distance = 1; distance <= PEAK_RADIUS; distance++) {
      if ((votesByShift.get(shift - distance) ?? 0) >= votes) return;
      if ((votesByShift.get(shift + distance) ?? 0) > votes) return;
    }
    peaks.push({ shift, votes });
  });
  return peaks.sort((a, b) => b.votes - a.votes);
}

/**
 * Each pair of equal features votes for the distance between its rows, and a
 * repeated feature splits its vote. Returns the peaks, strongest first.
 */
export function voteForShifts(
  upper: Float64Array,
  lower: Float64Array,
): ShiftCandidate[] {
  'worklet';
  const votes = new Map<number, number>();
  let upperStart = 0;
  let lowerStart = 0;
  while (upperStart < upper.length && lowerStart < lower.length) {
    // Rows stay below half of ROW_RANGE, so a larger distance is another key.
    const distance = upper[upperStart] - lower[lowerStart];
    if (distance < -ROW_RANGE / 2) upperStart++;
    else if (distance > ROW_RANGE / 2) lowerStart++;
    else {
      const upperEnd = findKeyEnd(upper, upperStart);
      const lowerEnd = findKeyEnd(lower, lowerStart);
      const pairCount = (upperEnd - upperStart) * (lowerEnd - lowerStart);
      if (pairCount <= MAX_PAIRS_PER_KEY) {
        for (let i = upperStart; i < upperEnd; i++) {
          for (let j = lowerStart; j < lowerEnd; j++) {
            const shift = upper[i] - lower[j];
            votes.set(shift, (votes.get(shift) ?? 0) + 1 / pairCount);
          }
        }
      }
      upperStart = upperEnd;
      lowerStart = lowerEnd;
    }
  }
  return findPeaks(votes);
}
