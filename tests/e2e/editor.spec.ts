import { decodePng, getPixelColor } from '../support/pixels';
import {
  expect,
  expectRedactionCount,
  readFirstRedaction,
  test,
} from './support/fixtures';
import { SECRET_AREA, secretFile } from './support/images';

const AREA = { x: 0.4, y: 0.4, w: 0.2, h: 0.1 };
const AREA_PIXELS = { x: 240, y: 480, w: 120, h: 120 };

/** Allows for the mouse landing on whole screen pixels. */
function expectAreaPixels(app, expected) {
  const getMaxError = async () => {
    const { rect } = (await readFirstRedaction(app)).parts[0];
    return Math.max(
      ...Object.keys(expected).map((key) =>
        Math.abs(rect[key] - expected[key]),
      ),
    );
  };
  return expect.poll(getMaxError).toBeLessThanOrEqual(3);
}

const getImageWidth = async (app) =>
  (await app.getCanvasImage().boundingBox()).width;

/** The share of the canvas's pixels that clearly differ from `exported`. */
async function getCanvasMismatch(app, exported) {
  const shown = decodePng(await app.getCanvasImage().screenshot());
  const scale = exported.width / shown.width;
  let mismatchCount = 0;
  for (let y = 2; y < shown.height - 2; y++) {
    for (let x = 2; x < shown.width - 2; x++) {
      const exportedIndex =
        Math.floor((y + 0.5) * scale) * exported.width +
        Math.floor((x + 0.5) * scale);
      const difference =
        shown.data[(y * shown.width + x) * 4 + 1] -
        exported.data[exportedIndex * 4 + 1];
      if (Math.abs(difference) > 40) mismatchCount++;
    }
  }
  return mismatchCount / (shown.width * shown.height);
}

test.beforeEach(async ({ app }) => {
  await app.launchApp({ scanner: 'fixed', subscription: 'pro' });
  await app.importIntoEditor(secretFile);
});

for (const deviceScaleFactor of [2, 2.625, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });
    test('a drag covers the pixels under it', async ({ app }) => {
      await app.drawArea(AREA);
      await expectAreaPixels(app, AREA_PIXELS);
    });
  });
}

test('a drag covers the same pixels when zoomed by the wheel', async ({
  app,
  page,
}) => {
  const initialWidth = await getImageWidth(app);
  await app.getCanvasImage().hover();
  await page.mouse.wheel(0, -500);
  await expect.poll(() => getImageWidth(app)).toBeGreaterThan(initialWidth * 2);
  await app.drawArea(AREA);
  await expectAreaPixels(app, AREA_PIXELS);
});

test('a double tap zooms in', async ({ app }) => {
  const initialWidth = await getImageWidth(app);
  await app.getCanvasImage().dblclick();
  await expect.poll(() => getImageWidth(app)).toBeGreaterThan(initialWidth * 2);
});

test('a pinch zooms in', async ({ app, page, context }) => {
  const initialWidth = await getImageWidth(app);
  const session = await context.newCDPSession(page);
  const touch = (type, spreads) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spreads.map((spread, id) => ({
        id,
        x: 206,
        y: 400 + spread,
      })),
    });
  await touch('touchStart', [-40, 40]);
  for (let spread = 50; spread <= 200; spread += 10)
    await touch('touchMove', [-spread, spread]);
  await touch('touchEnd', []);
  await expect.poll(() => getImageWidth(app)).toBeGreaterThan(initialWidth * 2);
});

test('dragging an area moves it', async ({ app }) => {
  await app.drawArea(AREA);
  await app.dragOnImage({ x: 0.5, y: 0.45 }, { x: 0.3, y: 0.65 });
  await expectAreaPixels(app, { ...AREA_PIXELS, x: 120, y: 720 });
});

test('dragging a corner resizes an area', async ({ app }) => {
  await app.drawArea(AREA);
  await app.dragOnImage({ x: 0.6, y: 0.5 }, { x: 0.9, y: 0.6 });
  await expectAreaPixels(app, { ...AREA_PIXELS, w: 300, h: 240 });
});

test('one gesture is one step of Undo and Redo', async ({ app }) => {
  await app.drawArea(AREA);
  await app.dragOnImage({ x: 0.5, y: 0.45 }, { x: 0.5, y: 0.65 });
  await app.pressButton('Undo');
  await expectAreaPixels(app, AREA_PIXELS);
  await app.pressButton('Redo');
  await expectAreaPixels(app, { y: 720 });
});

test('an area can be added, moved and resized without dragging', async ({
  app,
}) => {
  await app.pressButton('+ Area');
  await app.pressButton('Add in the middle');
  await app.pressButton('Move or resize');
  const { x, h } = (await readFirstRedaction(app)).parts[0].rect;
  await app.pressButton('Move right');
  await app.selectOption('Size');
  await app.pressButton('Taller');
  await expectAreaPixels(app, { x: x + 6, h: h + 6 });
});

test('tapping an area selects it for deletion', async ({ app }) => {
  await app.drawArea(AREA);
  await app.pressButton('Done');
  await app.tapImage({ x: 0.5, y: 0.45 });
  await app.pressButton('Delete');
  await expectRedactionCount(app, 0);
});

test('"For all" gives every area the chosen style and strength', async ({
  app,
}) => {
  await app.drawArea(AREA);
  await app.drawArea(SECRET_AREA);
  await app.selectOption('Pixelate');
  await app.pressButton('Increase strength');
  await app.pressButton(/^For all/);
  expect(await readFirstRedaction(app)).toMatchObject({
    style: 'pixelate',
    strength: 6,
  });
});

for (const style of ['Solid', 'Blur', 'Pixelate']) {
  test(`the rotated canvas and the export agree on ${style}`, async ({
    app,
  }) => {
    // Suggestions from the check on Export would be drawn on the canvas.
    await app.setSwitches({ scanner: 'fail' });
    await app.drawArea(SECRET_AREA);
    await app.selectOption(style);
    await app.pressButton('Rotate 90°');
    const exported = decodePng((await app.exportFile()).buffer);
    await app.pressButton('Back');
    await expect
      .poll(() => getCanvasMismatch(app, exported))
      .toBeLessThan(0.012);
  });
}

test('a crop preset and a rotation reach the export', async ({ app }) => {
  await app.pressButton('Crop');
  await app.selectOption('1:1');
  await app.pressButton('Apply');
  await app.pressButton('Rotate 90°');
  const image = decodePng((await app.exportFile()).buffer);
  expect([image.width, image.height]).toEqual([600, 600]);
  expect(getPixelColor(image, 599, 120)).toBe('#ff00ff');
});

test('a free crop follows its dragged corner', async ({ app }) => {
  await app.pressButton('Crop');
  await app.getButton('Apply').hover();
  await app.dragOnImage({ x: 1, y: 1 }, { x: 0.5, y: 0.25 });
  await app.pressButton('Apply');
  const [{ crop }] = await app.readStoredDrafts();
  expect(crop).toEqual({
    x: 0,
    y: 0,
    w: expect.closeTo(0.5),
    h: expect.closeTo(0.25),
  });
});
