import { readFileSync, writeFileSync } from 'node:fs';
import { reportJobError } from '../jobErrors';
import { getInputUrl, runInToolPage } from '../toolPage';

interface Job {
  input: string;
  output: string;
  redactions: unknown;
}

const [jobsPath] = process.argv.slice(2);
if (!jobsPath) {
  console.error('Usage: npm run -s render -- JOBS.json');
  process.exit(2);
}
const jobs: Job[] = JSON.parse(readFileSync(jobsPath, 'utf8'));

void runInToolPage<typeof import('./page')>(
  require.resolve('./page'),
  async ({ renderJob }) => {
    for (const { input, output, redactions } of jobs) {
      await reportJobError(input, async () => {
        const png = await renderJob(getInputUrl(input), redactions);
        writeFileSync(output, png, 'base64');
      });
    }
  },
);
