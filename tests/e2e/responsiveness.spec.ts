import { expect, test } from './support/fixtures';
import { createFlatFile, SECRET_AREA, secretFile } from './support/images';

/** Runs in the page, before the app. */
function installCounters() {
  window.counts = { renders: 0, writes: 0, imageLoads: 0 };
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => window.counts.renders++,
  };
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (...args) {
    window.counts.writes++;
    setItem.apply(this, args);
  };
  document.addEventListener('load', () => window.counts.imageLoads++, true);
}

async function countDuring(page, action) {
  await page.waitForTimeout(1500);
  await page.evaluate(
    () => (window.counts = { renders: 0, writes: 0, imageLoads: 0 }),
  );
  await action();
  await page.waitForTimeout(500);
  return page.evaluate(() => window.counts);
}

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(installCounters);
  await app.launchApp({ scanner: 'fixed', subscription: 'pro' });
});

test.describe('among 100 areas', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.importIntoEditor(secretFile);
    await app.drawArea(SECRET_AREA);
    const [draft] = await app.readStoredDrafts();
    const [first] = draft.redactions;
    for (let index = 1; index < 100; index++) {
      const rect = {
        x: (index % 10) * 60,
        y: 600 + Math.floor(index / 10) * 50,
        w: 50,
        h: 30,
      };
      draft.redactions.push({
        ...first,
        id: `area${index}`,
        parts: [{ ...first.parts[0], rect }],
      });
    }
    await page.evaluate(
      (data) =>
        localStorage.setItem(
          `draft:${data.id}`,
          JSON.stringify({ formatVersion: 1, data }),
        ),
      draft,
    );
    await app.launchApp();
    await app.pressButton(/100 redactions/);
    await app.tapImage({ x: 0.45, y: 0.29 });
    await app.getButton('Delete').waitFor();
  });

  test('dragging renders and stores nothing until release', async ({
    app,
    page,
  }) => {
    const { x, y } = await app.toPagePoint({ x: 0.5, y: 0.4 });
    const duringDrag = await countDuring(page, async () => {
      await page.mouse.down();
      await page.mouse.move(x, y, { steps: 20 });
    });
    expect(duringDrag).toMatchObject({ renders: 0, writes: 0 });

    const onRelease = await countDuring(page, () => page.mouse.up());
    expect(onRelease.writes).toBe(1);
    expect(onRelease.renders).toBeGreaterThan(0);
  });

  test('zooming renders and stores nothing', async ({ page }) => {
    expect(
      await countDuring(page, () => page.mouse.wheel(0, -600)),
    ).toMatchObject({ renders: 0, writes: 0 });
  });
});

test('moving the spacing slider updates the preview without loading an image', async ({
  app,
  page,
}) => {
  await app.importIntoCombine([
    createFlatFile(0xff0000),
    createFlatFile(0x0000ff),
  ]);
  await app.selectOption('Tiled');
  const slider = page.getByRole('slider', { name: 'Spacing' });
  await slider.hover();
  const { x, y, width } = await slider.boundingBox();
  const counts = await countDuring(page, async () => {
    await page.mouse.down();
    await page.mouse.move(x + width, y + 20, { steps: 10 });
  });
  await expect(app.getText('1264 × 1200 px')).toBeVisible();
  expect(counts).toMatchObject({ imageLoads: 0, writes: 0 });
});
