import {
  expect,
  expectRedactionCount,
  readFirstRedaction,
  test,
} from './support/fixtures';
import { captureHtml, readSample, secretFile } from './support/images';

const WORDS_HTML = `
  <div style="position:absolute;left:100px;top:200px">walnut harvest begins</div>
  <div style="position:absolute;left:100px;top:600px">another Walnut</div>`;

const captureWords = (context) =>
  captureHtml(context, WORDS_HTML, { width: 800, height: 1000 });

test.describe('with the real engines', () => {
  test.beforeEach(({ app }) => app.launchApp({ subscription: 'pro' }));

  test('Scan suggests an email and a face as pending', async ({ app }) => {
    await app.importIntoEditor(readSample('chat.png'));
    await app.pressButton('Scan');
    await expect(
      app.getButton('Email suggestion: priya.nair@example.com'),
    ).toBeVisible();
    await expect(app.getButton('Face suggestion')).toBeVisible();
    await expectRedactionCount(app, 0);
  });

  test('four taps give a shared image in which a new scan finds nothing', async ({
    app,
  }) => {
    await app.importIntoEditor(readSample('chat.png'));
    await app.pressButton('Scan');
    await app.pressButton('Hide all');
    await app.pressButton('Export');
    const shared = await app.downloadFile('Share');

    await app.pressButton('Keep as draft');
    await app.importIntoEditor(shared);
    await app.pressButton('Scan');
    await expect(app.getText('The scan found no details.')).toBeVisible();
  });

  test('tapping a word hides that word', async ({ app, context }) => {
    await app.importIntoEditor(await captureWords(context));
    await app.tapImage({ x: 0.2, y: 0.225 });
    await expectRedactionCount(app, 1);
    const { x, w } = (await readFirstRedaction(app)).parts[0].rect;
    expect(x).toBeLessThanOrEqual(101);
    expect(x + w).toBeGreaterThan(210);
    expect(x + w).toBeLessThan(280);
  });

  test('dragging across words hides them as one area', async ({
    app,
    context,
  }) => {
    await app.importIntoEditor(await captureWords(context));
    await app.dragOnImage({ x: 0.2, y: 0.225 }, { x: 0.55, y: 0.225 });
    await expectRedactionCount(app, 1);
    expect((await readFirstRedaction(app)).parts[0].rect.w).toBeGreaterThan(
      380,
    );
  });

  test('Find hides every match', async ({ app, page, context }) => {
    await app.importIntoEditor(await captureWords(context));
    await app.pressButton('Find');
    await page.getByRole('textbox').fill('walnut');
    await app.pressButton('Hide matches');
    await expectRedactionCount(app, 2);
  });

  test('Find treats its query as text', async ({ app, page, context }) => {
    await app.importIntoEditor(await captureWords(context));
    await app.pressButton('Find');
    await page.getByRole('textbox').fill('w.*t');
    await expect(app.getText('0 visible matches')).toBeVisible();
  });

  test('an "Always hide" word is suggested by a scan', async ({
    app,
    page,
    context,
  }) => {
    await app.pressButton('Settings');
    await app.pressButton('Always hide');
    await page.getByRole('textbox').fill('harvest');
    await app.pressButton('Add');
    await app.launchApp();
    await app.importIntoEditor(await captureWords(context));
    await app.pressButton('Scan');
    await expect(
      app.getButton('Always hide suggestion: harvest'),
    ).toBeVisible();
  });
});

test.describe('with five fixed suggestions', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({ scanner: 'fixed', subscription: 'pro' });
    await app.importIntoEditor(secretFile);
    await app.pressButton('Scan');
  });

  test('Hide turns a tapped suggestion into a redaction', async ({ app }) => {
    await app.pressButton(/^Email suggestion/);
    await app.pressButton('Hide');
    await expectRedactionCount(app, 1);
  });

  test('Dismiss removes a tapped suggestion', async ({ app }) => {
    await app.pressButton(/^Email suggestion/);
    await app.pressButton('Dismiss');
    await expect(app.getText('0 redactions, 4 suggestions left')).toBeVisible();
  });

  test('"Hide all" is one undo step', async ({ app }) => {
    await app.pressButton('Hide all');
    await expectRedactionCount(app, 5);
    await app.pressButton('Undo');
    await expectRedactionCount(app, 0);
  });

  for (const button of ['Hide 2 occurrences of Ilsa Prewitt', 'Hide 2 names']) {
    test(`the review sheet offers "${button}"`, async ({ app }) => {
      await app.pressButton('Review');
      await app.pressButton(button);
      await app.pressButton('Close');
      await expectRedactionCount(app, 2);
    });
  }

  test('the review sheet jumps to one occurrence', async ({ app }) => {
    await app.pressButton('Review');
    await app.pressButton('Show 2 occurrences of Ilsa Prewitt');
    await app.pressButton('Show 2 of 2: Ilsa Prewitt');
    await app.pressButton('Hide');
    expect((await readFirstRedaction(app)).rect.y).toBeCloseTo(0.4);
  });

  test('"Colour by person" gives two people two colours', async ({ app }) => {
    await app.pressButton('Review');
    await app.pressButton('Hide all');
    await app.toggleSwitch('Colour by person');
    const [{ redactions }] = await app.readStoredDrafts();
    expect(redactions.map(({ color }) => color)).toEqual([
      '#8e5cf0',
      '#000000',
      '#8e5cf0',
      '#000000',
      '#f08a24',
    ]);
  });

  test('a failed scan says so', async ({ app }) => {
    await app.setSwitches({ scanner: 'fail' });
    await app.pressButton('Scan');
    await expect(
      app.getText("Couldn't scan this image; add areas manually."),
    ).toBeVisible();
  });
});
