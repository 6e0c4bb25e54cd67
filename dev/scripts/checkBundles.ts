import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpoOffline } from './expoCli';
import { ROOT_DIRECTORY } from './paths';

const MAX_BUNDLE_BYTES = 7.5e6;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/native');
const FORBIDDEN_SOURCE =
  /^\/(dev|tests)\/|canvaskit-wasm|tesseract|@tensorflow/;
// Its presence also proves that paths have the form FORBIDDEN_SOURCE expects.
const REQUIRED_SOURCE = '/src/lib/services/native/index.ts';

const COMPILED_CLASS = '"bg-surface-page":';

function listBundleFaults(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) =>
    name.endsWith('.hbc'),
  )!;
  const bundlePath = path.join(directory, bundleName);
  const { size } = statSync(bundlePath);
  const { sources, sourcesContent }: Record<string, string[]> = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`,
  );

  const faults = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes(REQUIRED_SOURCE))
    faults.push(`lacks ${REQUIRED_SOURCE}`);
  if (!sourcesContent.some((code) => code?.includes(COMPILED_CLASS))) {
    faults.push('lacks the compiled NativeWind styles');
  }
  if (size > MAX_BUNDLE_BYTES) faults.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return faults.map((fault) => `The ${platform} bundle ${fault}`);
}

runExpoOffline([
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--output-dir',
  OUTPUT_DIRECTORY,
  '--source-maps',
]);
for (const fault of ['ios', 'android'].flatMap(listBundleFaults)) {
  console.error(fault);
  process.exitCode = 1;
}
