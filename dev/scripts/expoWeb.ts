import { writeBrowserAssets } from './browserAssets';
import { runExpoOffline } from './expoCli';
import { PUBLIC_DIRECTORY, WEB_BUILD_DIRECTORY } from './paths';

const port = process.env.PORT ?? '8081';
const ARGS_BY_COMMAND: Record<string, string[]> = {
  start: ['start', 'dev/web', '--web', '--localhost', '--port', port],
  export: [
    'export',
    '-p',
    'web',
    '--output-dir',
    WEB_BUILD_DIRECTORY,
    'dev/web',
  ],
};

void writeBrowserAssets(PUBLIC_DIRECTORY).then(() =>
  runExpoOffline(ARGS_BY_COMMAND[process.argv[2]]),
);
