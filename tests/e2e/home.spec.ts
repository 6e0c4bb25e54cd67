import { countMagentaPixels, decodePng } from '../support/pixels';
import { expect, expectRedactionCount, test } from './support/fixtures';
import { SECRET_AREA, secretFile } from './support/images';

test('a fresh install shows "No drafts yet" and the Import button', async ({
  app,
}) => {
  await app.launchApp();
  await expect(app.getText('No drafts yet')).toBeVisible();
  await expect(app.getButton('Import')).toBeVisible();
});

test('in a wide window, the dev panel loads a sample', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.launchApp({ scanner: 'fixed' });
  await app.pressButton('Bank');
  await expectRedactionCount(app, 0);
});

test.describe('with a redacted draft', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({ scanner: 'fixed' });
    await app.importIntoEditor(secretFile);
    await app.drawArea(SECRET_AREA);
  });

  test('the latest redactions survive a kill', async ({ app }) => {
    await app.launchApp();
    await app.pressButton(/^Single draft, 1 redaction/);
    expect(countMagentaPixels(decodePng((await app.exportFile()).buffer))).toBe(
      0,
    );
  });

  test('the thumbnail is redacted', async ({ app, page }) => {
    await app.pressButton('Back');
    const bytes = await page
      .getByAltText('Redacted thumbnail')
      .evaluate(async (image) => [...(await (await fetch(image.src)).bytes())]);
    expect(countMagentaPixels(decodePng(bytes))).toBe(0);
  });

  test('a long press offers Duplicate, which spends no import', async ({
    app,
  }) => {
    await app.pressButton('Back');
    await app.getButton(/^Single draft/).click({ delay: 900 });
    await app.pressButton('Duplicate');
    await expect(app.getButton(/^Single draft, 1 redaction/)).toHaveCount(2);
    await expect(app.getText('Imports today: 1/5')).toBeVisible();
  });

  test('Delete removes the draft after confirmation', async ({ app }) => {
    await app.pressButton('Back');
    await app.pressButton('Draft options');
    await app.pressButton('Delete');
    await expect(app.getHeading('Delete this draft?')).toBeVisible();
    expect(await app.readStoredDrafts()).toHaveLength(1);
    await app.pressButton('Delete');
    await expect(app.getText('No drafts yet')).toBeVisible();
  });

  test('a failed autosave stays on screen until a retry works', async ({
    app,
  }) => {
    await app.setSwitches({ storage: 'full' });
    await app.pressButton('Rotate 90°');
    await expect(
      app.getText("Couldn't save your latest changes"),
    ).toBeVisible();
    await app.setSwitches({ storage: 'available' });
    await app.pressButton('Try again');
    await expect(app.getText("Couldn't save your latest changes")).toBeHidden();
  });
});
