import { reportJobError } from '../jobErrors';
import { getInputUrl, runInToolPage } from '../toolPage';
import type * as ScanPage from './page';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s scan -- IMAGE...');
  process.exit(2);
}

void runInToolPage<typeof ScanPage>(require.resolve('./page'), async (page) => {
  for (const file of files) {
    await reportJobError(file, async () => {
      const suggestions = await page.scanImage(getInputUrl(file));
      console.log(JSON.stringify({ file, suggestions }));
    });
  }
});
