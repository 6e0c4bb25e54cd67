import { statSync, writeFileSync } from 'node:fs';
import { decodePng, listDistinctColors } from '../support/pixels';
import { expect, expectRedactionCount, test } from './support/fixtures';
import { createFlatFile, secretFile } from './support/images';

const WATERMARK_CORNER = { x: 480, y: 1160, w: 120, h: 40 };

async function drawAreas(app, count) {
  for (let index = 0; index < count; index++) {
    await app.drawArea({ x: 0.7, y: 0.1 + index * 0.2, w: 0.2, h: 0.1 });
  }
}

test('the sixth import opens the Paywall, until local midnight', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: new Date(2027, 0, 8, 23, 0) });
  await app.launchApp({ scanner: 'fixed' });
  for (let batch = 0; batch < 5; batch++) {
    await app.importIntoEditor(secretFile);
    await app.pressButton('Back');
  }
  await app.pressButton('Import');
  await expect(
    app.getText("You have used today's 5 free imports."),
  ).toBeVisible();
  await app.pressButton('Close');

  await page.clock.fastForward('01:00:00');
  await expect(app.getText('Imports today: 0/5')).toBeVisible();
  await app.importIntoEditor(secretFile);
});

test.describe('on the free plan', () => {
  test.beforeEach(({ app }) => app.launchApp({ scanner: 'fixed' }));

  test('picking four images imports three, and says so', async ({ app }) => {
    await app.pickFiles(Array(4).fill(secretFile));
    await expect(
      app.getText('3 images at a time, so 1 was left out'),
    ).toBeVisible();
    await app.pressButton('Edit each');
    await expect(app.getText('3 drafts are ready')).toBeVisible();
    await expect(app.getButton(/^Single draft/)).toHaveCount(3);
  });

  test('a fourth area opens the Paywall, and the draft keeps three', async ({
    app,
  }) => {
    await app.importIntoEditor(secretFile);
    await drawAreas(app, 4);
    await expect(
      app.getText('The free plan allows 3 redactions'),
    ).toBeVisible();
    await app.pressButton('Close');
    await expectRedactionCount(app, 3);
  });

  test('"Hide all" takes the three most confident, and counts the rest', async ({
    app,
  }) => {
    await app.importIntoEditor(secretFile);
    await app.pressButton('Scan');
    await app.pressButton('Hide all');
    await expect(app.getText('2 details stay visible')).toBeVisible();
    await expect(app.getButton(/ suggestion/)).toHaveText(['Name', 'Name']);
  });

  test('subscribing returns to the Editor with the limit lifted', async ({
    app,
  }) => {
    await app.importIntoEditor(secretFile);
    await app.pressButton('Scan');
    await app.pressButton('Hide all');
    await app.pressButton('Hide all');
    await expect(app.getText('$4.99')).toBeVisible();
    await app.pressButton('Subscribe');
    await app.pressButton('Hide all');
    await expectRedactionCount(app, 5);
  });

  for (const [theme, color, watermarkColor] of [
    ['light', 0xffffff, '#666666'],
    ['dark', 0x000000, '#999999'],
  ]) {
    test(`a saved ${theme} image has a 60% watermark in its corner only`, async ({
      app,
    }) => {
      await app.importIntoEditor(createFlatFile(color));
      const image = decodePng((await app.exportFile()).buffer);
      expect(listDistinctColors(image, WATERMARK_CORNER)).toContain(
        watermarkColor,
      );
      expect(
        listDistinctColors(image, { x: 0, y: 0, w: 600, h: 1160 }),
      ).toHaveLength(1);
    });
  }

  test('saving leaves the original file untouched', async ({
    app,
    page,
  }, testInfo) => {
    const path = testInfo.outputPath('original.png');
    writeFileSync(path, secretFile.buffer);
    const { mtimeMs } = statSync(path);
    page.once('filechooser', (chooser) => chooser.setFiles(path));
    await app.pressButton('Import');
    await app.exportFile();
    expect(statSync(path).mtimeMs).toBe(mtimeMs);
  });

  test('each page of a long export has the watermark', async ({ app }) => {
    await app.importIntoEditor(createFlatFile(0xffffff, 600, 13_000));
    await app.pressButton('Export');
    await app.selectOption('Pages');
    const firstPage = await app.downloadFile('Share page 1');
    await app.pressButton('Next page');
    for (const { buffer } of [
      firstPage,
      await app.downloadFile('Share page 2'),
    ]) {
      expect(listDistinctColors(decodePng(buffer))).toContain('#666666');
    }
  });

  for (const [switches, message] of [
    [{ network: 'offline' }, 'No connection — try again'],
    [{ billing: 'fail' }, "The store couldn't finish that."],
    [{ billing: 'pending' }, 'Your purchase is pending.'],
  ]) {
    test(`the Paywall stays open with "${message}"`, async ({ app }) => {
      await app.setSwitches(switches);
      await app.pressButton('Settings');
      await app.pressButton('See Pro');
      await app.pressButton('Subscribe');
      await expect(app.getText(message)).toBeVisible();
    });
  }
});

test.describe('on Pro', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({ scanner: 'fixed', subscription: 'pro' });
    await app.importIntoEditor(createFlatFile());
  });

  test('an export has no watermark, and no screen has an ad', async ({
    app,
    page,
  }) => {
    expect(
      listDistinctColors(decodePng((await app.exportFile()).buffer)),
    ).toEqual(['#ffffff']);
    await expect(page.getByRole('link', { includeHidden: true })).toHaveCount(
      0,
    );
  });

  test('after a lapse, four redactions export only once one is removed', async ({
    app,
  }) => {
    await drawAreas(app, 4);
    await app.setSwitches({ subscription: 'free' });
    await app.pressButton('Export');
    await expect(app.getText('This draft has 4 redactions')).toBeVisible();
    await app.pressButton('Remove some');
    await app.pressButton('Undo');
    expect(decodePng((await app.exportFile()).buffer).width).toBe(600);
  });
});
