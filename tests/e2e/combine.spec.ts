import {
  countMagentaPixels,
  decodePng,
  getPixelColor,
  hashBytes,
  listDistinctColors,
} from '../support/pixels';
import { expect, test } from './support/fixtures';
import {
  createFlatFile,
  createImageFile,
  isInsideRect,
} from './support/images';

const BAR_HEIGHT = 100;
const SCROLLED_SECRET = { x: 100, y: 700, w: 200, h: 60 };
const colorFiles = [0xff0000, 0x00ff00, 0x0000ff].map((color) =>
  createFlatFile(color, 200, 300),
);

/** A shot of a page of grey blocks, between a fixed header and footer. */
function createScrolledFile(scrollY, height = 1200) {
  return createImageFile(600, height, (x, y) => {
    if (y < BAR_HEIGHT || y >= height - BAR_HEIGHT)
      return x % 90 < 40 ? 0x203040 : 0x80c0f0;
    if (isInsideRect(SCROLLED_SECRET, x, y + scrollY)) return 0xff00ff;
    const noise =
      Math.sin(
        Math.floor(x / 23) * 12.9898 + Math.floor((y + scrollY) / 17) * 78.233,
      ) * 43758.5453;
    return noise - Math.floor(noise) < 0.3 ? 0x333333 : 0xffffff;
  });
}

async function exportColorOrder(app) {
  await app.pressButton('Continue');
  return listDistinctColors(decodePng((await app.exportFile()).buffer));
}

test.beforeEach(({ app }) =>
  app.launchApp({ scanner: 'fixed', subscription: 'pro' }),
);

test('two images tile as a 2×1 grid with a 16 px black gap', async ({
  app,
  page,
}) => {
  await app.importIntoCombine(colorFiles.slice(0, 2));
  await app.selectOption('Tiled');
  await app.selectOption('2 columns');
  for (let step = 0; step < 16; step++)
    await app.pressButton('Increase spacing');
  await app.selectOption('Black');
  await expect(app.getText('416 × 300 px')).toBeVisible();

  const preview = decodePng(
    await page.getByRole('img', { name: 'Combined preview' }).screenshot(),
  );
  await app.pressButton('Continue');
  const exported = decodePng((await app.exportFile()).buffer);

  const expectedColors = ['#ff0000', '#000000', '#000000', '#00ff00'];
  const getPreviewColor = (x) =>
    getPixelColor(preview, Math.round((x * preview.width) / 416), 100);
  expect([196, 203, 212, 220].map(getPreviewColor)).toEqual(expectedColors);
  expect(
    [199, 200, 215, 216].map((x) => getPixelColor(exported, x, 100)),
  ).toEqual(expectedColors);
});

test.describe('twelve tall screenshots', () => {
  test.beforeEach(async ({ app }) => {
    await app.importIntoCombine(
      Array(12).fill(createFlatFile(0xffffff, 1170, 2532)),
    );
    await app.pressButton('Continue');
    await app.pressButton('Export');
  });

  test('export within 8192 px, with the scaled notice', async ({ app }) => {
    const { width, height } = decodePng((await app.downloadFile()).buffer);
    expect([width, height]).toEqual([315, 8192]);
    await expect(app.getText('scaled to fit')).toBeVisible();
  });

  test('are saved together as the recommended full-width pages', async ({
    app,
    page,
  }) => {
    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    await expect(app.getText('Pages are recommended')).toBeVisible();
    await app.selectOption('Pages');
    await app.pressButton('Save 4 pages');
    await expect(app.getText(/^1170 × \d+ px$/)).toBeVisible();
    await expect.poll(() => downloads.length).toBe(4);
  });
});

test('buttons reorder the images', async ({ app }) => {
  await app.importIntoCombine(colorFiles);
  await app.pressButton('Move Shot 3 up');
  expect(await exportColorOrder(app)).toEqual([
    '#ff0000',
    '#0000ff',
    '#00ff00',
  ]);
});

test('dragging a handle reorders the images', async ({
  app,
  page,
  context,
}) => {
  await app.importIntoCombine(colorFiles);
  await app.selectOption('Tiled');
  const handle = page.getByTestId('Shot 1 handle');
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  const session = await context.newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + 20, y: y + 30 + step * 8 }],
    });
    await page.waitForTimeout(100);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect(app.getButton('Move Shot 2 up')).toBeDisabled();
});

test('an image can be removed', async ({ app }) => {
  await app.importIntoCombine(colorFiles);
  await app.pressButton('Remove Shot 1');
  await app.pressButton('Remove');
  expect(await exportColorOrder(app)).toEqual(['#00ff00', '#0000ff']);
});

test('shots picked as 3, 1, 2 join into the exact page in one tap', async ({
  app,
}) => {
  await app.importIntoCombine(
    [1240, 0, 611].map((scrollY) => createScrolledFile(scrollY)),
  );
  await app.pressButton('Join shots');
  await app.pressButton('Continue');
  const joined = decodePng((await app.exportFile()).buffer);
  const wholePage = decodePng(createScrolledFile(0, 1200 + 1240).buffer);
  expect(hashBytes(joined.data)).toBe(hashBytes(wholePage.data));
});

test('separating joined shots does not uncover the second copy', async ({
  app,
}) => {
  await app.importIntoCombine([createScrolledFile(0), createScrolledFile(200)]);
  await app.pressButton('Join shots');
  await app.pressButton('Continue');
  await app.drawArea({ x: 0.1, y: 680 / 1400, w: 0.5, h: 100 / 1400 });
  await app.pressButton('Layout');
  await app.pressButton('Separate shots');
  await app.pressButton('Continue');
  const image = decodePng((await app.exportFile()).buffer);
  expect(image.height).toBe(2400);
  expect(countMagentaPixels(image)).toBe(0);
});

test('a doubtful seam is marked, and can be trimmed by hand', async ({
  app,
}) => {
  await app.importIntoCombine([
    createScrolledFile(0),
    createScrolledFile(3000),
  ]);
  await expect(app.getText('No sure overlap; stacked')).toBeVisible();
  await app.pressButton('Adjust seam 1');
  await app.pressButton('Increase upper shot trim');
  await app.pressButton('Increase lower shot trim');
  await expect(app.getText('600 × 2398 px')).toBeVisible();
});

test('a duplicate shot is flagged and stays', async ({ app }) => {
  await app.importIntoCombine([createScrolledFile(0), createScrolledFile(0)]);
  await expect(app.getText('Duplicate: the same shot twice')).toBeVisible();
  await expect(app.getText('600 × 2400 px')).toBeVisible();
});
