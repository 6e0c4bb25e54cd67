import { reportJobError } from '../jobErrors';
import { getInputUrl, runInToolPage } from '../toolPage';
import { listShotPaths } from './cases';

const directories = process.argv.slice(2);
if (directories.length === 0) {
  console.error('Usage: npm run -s stitch -- DIRECTORY...');
  process.exit(2);
}

void runInToolPage<typeof import('./page')>(
  require.resolve('./page'),
  async ({ findShifts }) => {
    for (const directory of directories) {
      await reportJobError(directory, async () => {
        const shifts = await findShifts(
          listShotPaths(directory).map(getInputUrl),
        );
        console.log(JSON.stringify({ folder: directory, shifts }));
      });
    }
  },
);
