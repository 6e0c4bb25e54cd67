import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import { getShift, matchShots } from '@/lib/stitching/overlap/matchShots';
import { orderShots } from '@/lib/stitching/overlap/ordering';
import { rankPairs } from '@/lib/stitching/overlap/pairRanking';
import type { Strip } from '@/lib/stitching/overlap/patches';
import { analyzeStrip } from '@/lib/stitching/overlap/shot';
import { measureMs } from './stopwatch';

export interface MatchingTimes {
  seamTimes: number[];
  orderMs: number;
}

const ORDERED_SHOT_COUNT = 20;
const IDS = { upperId: 'upper', lowerId: 'lower' };

/** Each further seam costs the analysis of one strip, plus the match itself. */
function timeSeams(strips: Strip[]): number[] {
  return strips.slice(1).map((lowerStrip, index) => {
    const upper = analyzeStrip(strips[index]);
    return measureMs(() => matchShots(upper, analyzeStrip(lowerStrip), IDS));
  });
}

async function timeOrdering(strips: Strip[]): Promise<number> {
  const shots = strips.slice(0, ORDERED_SHOT_COUNT).reverse().map(analyzeStrip);
  const startTime = performance.now();
  const pairs = rankPairs(shots.map(({ features }) => features));
  await orderShots(shots.length, pairs, async ({ upperIndex, lowerIndex }) => {
    const [upper, lower] = [shots[upperIndex], shots[lowerIndex]];
    return upper.width === lower.width
      ? getShift(matchShots(upper, lower, IDS))
      : null;
  });
  return performance.now() - startTime;
}

const cases: Strip[][] = deserialize(readFileSync(0));
const seamTimes = cases.flatMap(timeSeams);
void timeOrdering(cases.flat()).then((orderMs) =>
  console.log(JSON.stringify({ seamTimes, orderMs } satisfies MatchingTimes)),
);
