import { expect, test } from './support/fixtures';
import { secretFile } from './support/images';

const getAd = (page) => page.getByRole('link', { name: /^Ad: / });

test('the banner shows on Home and Export, and not in the Editor', async ({
  app,
  page,
}) => {
  await app.launchApp({ scanner: 'fixed' });
  await expect(getAd(page)).toBeVisible();
  await app.importIntoEditor(secretFile);
  await expect(getAd(page)).toBeHidden();
  await app.pressButton('Export');
  await expect(getAd(page)).toBeVisible();
});

test('the banner leads to the Paywall, and goes when Pro starts', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await getAd(page).click();
  await app.pressButton('Subscribe');
  await expect(app.getButton('Import')).toBeVisible();
  await expect(getAd(page)).toBeHidden();
});

for (const ads of ['fail', 'stall']) {
  test(`when ads ${ads}, the slot collapses and no button moves`, async ({
    app,
    page,
  }) => {
    await app.launchApp({ ads: 'fixed' });
    await expect(getAd(page)).toBeVisible();
    const boxWithAd = await app.getButton('Import').boundingBox();
    await app.launchApp({ ads });
    expect(await app.getButton('Import').boundingBox()).toEqual(boxWithAd);
    await expect(getAd(page)).toBeHidden();
  });
}

test('no banner flashes at the first launch of a Pro user', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.hasShownAd = false;
    new MutationObserver(() => {
      window.hasShownAd ||=
        document.querySelector('[aria-label^="Ad: "]') !== null;
    }).observe(document, { childList: true, subtree: true });
  });
  await app.launchApp({ subscription: 'pro' });
  await expect(app.getText('Up to 20 images each')).toBeVisible();
  expect(await page.evaluate(() => window.hasShownAd)).toBe(false);
});
