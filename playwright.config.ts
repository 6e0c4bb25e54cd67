import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/scripts/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 60_000 },
  use: {
    actionTimeout: 60_000,
    viewport: { width: 412, height: 892 },
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
});
