import { test as base, expect } from '@playwright/test';
import { AppDriver } from '../../../dev/driver/appDriver';
import { WEB_BUILD_DIRECTORY } from '../../../dev/scripts/paths';
import { serveDirectory } from '../../../dev/scripts/staticServer';

export { expect };

/** Every test fails on a crash, an uncaught error or a request to another origin. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, context }, provide) => {
    const server = await serveDirectory(WEB_BUILD_DIRECTORY);
    const violations = [];
    page.on('pageerror', (error) => violations.push(error.stack));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== server.url && protocol !== 'data:')
        violations.push(request.url());
    });
    await provide(new AppDriver(page, server.url));
    server.close();
    expect(violations).toEqual([]);
    expect(await page.getByText('Something went wrong').count()).toBe(0);
  },
});

export function expectRedactionCount(app, count) {
  return expect(app.getCanvasImage()).toHaveAccessibleName(
    new RegExp(`with ${count} redactions?$`),
  );
}

export async function readFirstRedaction(app) {
  const [draft] = await app.readStoredDrafts();
  return draft.redactions[0];
}
