import { getInputUrl, runInToolPage } from '../toolPage';
import type * as ScanPage from './page';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s scan -- IMAGE...');
  process.exit(2);
}

void runInToolPage<typeof ScanPage>(require.resolve('./page'), async (page) => {
  for (const file of files) {
    try {
      const suggestions = await page.scanImage(getInputUrl(file));
      console.log(JSON.stringify({ file, suggestions }));
    } catch (error) {
      const [message] = (error as Error).message.split('\n');
      console.error(`${file}: ${message.replace('jsHandle.evaluate: ', '')}`);
      process.exitCode = 1;
    }
  }
});
