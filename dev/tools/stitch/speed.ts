import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serialize } from 'node:v8';
import { buildSync } from 'esbuild';
import { getQuantile } from '@/lib/statistics';
import { getInputUrl, runInToolPage } from '../toolPage';
import { listShotPaths } from './cases';
import type { StripTimes } from './speedPage';
import type { MatchingTimes } from './speedProcess';

/** Matches in a new process: `--jitless` has no WebAssembly for Skia or tsx. */
function timeMatching(
  cases: StripTimes[][],
  nodeFlags: string[],
): MatchingTimes {
  const directory = mkdtempSync(path.join(tmpdir(), 'blotshot-'));
  const outfile = path.join(directory, 'match.cjs');
  try {
    buildSync({
      entryPoints: [require.resolve('./speedProcess')],
      bundle: true,
      platform: 'node',
      outfile,
    });
    const input = serialize(
      cases.map((shots) => shots.map(({ strip }) => strip)),
    );
    return JSON.parse(
      execFileSync(process.execPath, [...nodeFlags, outfile], {
        input,
        encoding: 'utf8',
        stdio: 'pipe',
      }),
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function summarizeTimes(times: number[]): { medianMs: number; maxMs: number } {
  return {
    medianMs: Math.round(getQuantile(times, 0.5)),
    maxMs: Math.round(Math.max(...times)),
  };
}

const directories = process.argv.slice(2);
if (directories.length === 0) {
  console.error('Usage: npx tsx dev/tools/stitch/speed.ts DIRECTORY...');
  process.exit(2);
}

void runInToolPage<typeof import('./speedPage')>(
  require.resolve('./speedPage'),
  async ({ timeStrips }) => {
    const cases: StripTimes[][] = [];
    for (const directory of directories) {
      cases.push(await timeStrips(listShotPaths(directory).map(getInputUrl)));
    }
    const decodeTimes = cases.flatMap((shots) =>
      shots.slice(1).map(({ decodeMs }) => decodeMs),
    );
    const summarizeSeams = ({ seamTimes }: MatchingTimes): object => ({
      ...summarizeTimes(seamTimes),
      maxRatioToDecode: Number(
        Math.max(
          ...seamTimes.map((time, index) => time / decodeTimes[index]),
        ).toFixed(1),
      ),
    });
    const compiled = timeMatching(cases, []);
    const interpreted = timeMatching(cases, ['--jitless']);
    console.table({
      'decode a shot': summarizeTimes(decodeTimes),
      'decode and narrow a shot': summarizeTimes(
        cases.flat().map(({ stripMs }) => stripMs),
      ),
      'match a seam': summarizeSeams(compiled),
      'match a seam, --jitless': summarizeSeams(interpreted),
      'order the first 20 shots': summarizeTimes([compiled.orderMs]),
      'order the first 20 shots, --jitless': summarizeTimes([
        interpreted.orderMs,
      ]),
    });
  },
);
