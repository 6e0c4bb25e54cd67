import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { getMedian } from '@/lib/statistics';
import type { Recognition } from '@/lib/services/scanner';
import { ROOT_DIRECTORY } from '../../scripts/paths';
import type { Timing } from '../bench/timing';
import { getInputUrl, runInToolPage } from '../toolPage';

/** Bundles first, because tsx needs the WebAssembly that `--jitless` removes. */
function timeClassification(recognitions: Recognition[]): number[] {
  const outfile = path.join(ROOT_DIRECTORY, 'build/classify.cjs');
  const entryPoints = [require.resolve('./speedProcess')];
  buildSync({ entryPoints, outfile, bundle: true, platform: 'node' });
  const output = execFileSync(process.execPath, ['--jitless', outfile], {
    input: JSON.stringify(recognitions),
    stdio: 'pipe',
  });
  return JSON.parse(output.toString());
}

function summarizeValues(values: number[]): { median: number; max: number } {
  return {
    median: Number(getMedian(values).toPrecision(3)),
    max: Number(Math.max(...values).toPrecision(3)),
  };
}

const urls = process.argv.slice(2).map(getInputUrl);
if (urls.length === 0) {
  console.error('Usage: npx tsx dev/tools/scan/speed.ts IMAGE...');
  process.exit(2);
}

void runInToolPage<typeof import('./page')>(
  require.resolve('./page'),
  async (page) => {
    const recognitions: Recognition[] = [];
    const timings: Timing[] = [];
    for (const url of urls) {
      recognitions.push(await page.recognizeImage(url));
      timings.push(await page.measureScan(url));
    }
    const [firstMs, ...classifyTimes] = timeClassification([
      recognitions[0],
      ...recognitions,
    ]);
    console.table({
      'text recognition, ms': summarizeValues(
        timings.map(({ floorMs }) => floorMs),
      ),
      'whole scan, ms': summarizeValues(timings.map(({ ms }) => ms)),
      'whole scan / text recognition': summarizeValues(
        timings.map(({ ms, floorMs }) => ms / floorMs),
      ),
      'classify --jitless, ms': summarizeValues(classifyTimes),
      'classify --jitless / text recognition': summarizeValues(
        classifyTimes.map((ms, index) => ms / timings[index].floorMs),
      ),
      'first classify, which loads the lists, ms': summarizeValues([firstMs]),
    });
  },
);
