import { decodePng, getPixelColor } from '../support/pixels';
import { expect, expectRedactionCount, test } from './support/fixtures';
import { captureHtml, createImageFile, secretFile } from './support/images';

const BLACK_CORNER_HTML =
  '<div style="width:100px;height:50px;background:#000"></div>';

function captureJpeg(context) {
  return captureHtml(
    context,
    BLACK_CORNER_HTML,
    { width: 200, height: 100 },
    'jpeg',
  );
}

/** Inserts an EXIF segment with an orientation tag, followed by `comment`. */
function addExif({ name, buffer }, orientation, comment = '') {
  const tiff = `4d4d002a0000000800010112000300000001000${orientation}000000000000`;
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff, 'hex'),
    Buffer.from(comment),
  ]);
  const marker = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return {
    name,
    buffer: Buffer.concat([
      buffer.subarray(0, 2),
      marker,
      payload,
      buffer.subarray(2),
    ]),
  };
}

function describeOrientation({ width, height, data }) {
  const corners = {
    'top left': 0,
    'top right': width - 1,
    'bottom left': width * (height - 1),
    'bottom right': width * height - 1,
  };
  const blackCorner = Object.keys(corners).find(
    (name) => data[corners[name] * 4] < 50,
  );
  return `${width}x${height} ${blackCorner}`;
}

test.beforeEach(({ app }) =>
  app.launchApp({ scanner: 'fixed', subscription: 'pro' }),
);

test('all eight EXIF orientations export upright', async ({ app, context }) => {
  const jpeg = await captureJpeg(context);
  const results = [];
  for (let orientation = 1; orientation <= 8; orientation++) {
    await app.importIntoEditor(addExif(jpeg, orientation));
    results.push(
      describeOrientation(decodePng((await app.exportFile()).buffer)),
    );
    await app.pressButton('Keep as draft');
  }
  expect(results).toEqual([
    '200x100 top left',
    '200x100 top right',
    '200x100 bottom right',
    '200x100 bottom left',
    '100x200 top left',
    '100x200 top right',
    '100x200 bottom right',
    '100x200 bottom left',
  ]);
});

test('the metadata of an unedited JPEG does not reach the export', async ({
  app,
  context,
}) => {
  await app.importIntoEditor(
    addExif(await captureJpeg(context), 1, 'GPS 51.5N'),
  );
  const { buffer } = await app.exportFile();
  expect(buffer.toString('latin1')).not.toMatch(/GPS 51|exif/i);
});

test('WebP and GIF open under a wrong extension', async ({ app, page }) => {
  const webpUrl = await page.evaluate(() =>
    document.createElement('canvas').toDataURL('image/webp'),
  );
  const gif =
    '47494638396101000100800000ff00000000002c00000000010001000002024401003b';
  await app.pickFiles([
    { name: 'a.png', buffer: Buffer.from(webpUrl.split(',')[1], 'base64') },
    { name: 'b.jpg', buffer: Buffer.from(gif, 'hex') },
  ]);
  await app.pressButton('Edit each');
  await expect(page.getByAltText('Redacted thumbnail')).toHaveCount(2);
});

test('bad files are named, and the good one imports', async ({
  app,
  context,
}) => {
  const jpeg = await captureJpeg(context);
  await app.pickFiles([
    { name: 'empty.png', buffer: Buffer.alloc(0) },
    secretFile,
    { name: 'notes.png', buffer: Buffer.from('Plain text') },
    { name: 'half.jpg', buffer: jpeg.buffer.subarray(0, -60) },
  ]);
  await app.pressButton('Edit each');
  await expect(app.getText('empty.png is an empty file.')).toBeVisible();
  await expect(app.getText('notes.png is not an image.')).toBeVisible();
  await expect(app.getText('half.jpg is cut off.')).toBeVisible();
  await app.pressButton('Continue with the rest');
  await expectRedactionCount(app, 0);
});

test('a 1080x20000 image exports its top, middle and bottom', async ({
  app,
}) => {
  const bands = [0xff0000, 0x00ff00, 0x0000ff];
  await app.importIntoEditor(
    createImageFile(1080, 20_000, (_, y) => bands[Math.floor(y / 6667)]),
  );
  const image = decodePng((await app.exportFile()).buffer);
  expect([0, 4096, 8191].map((y) => getPixelColor(image, 100, y))).toEqual([
    '#ff0000',
    '#00ff00',
    '#0000ff',
  ]);
});

test('refused photo access is explained, with a way to Settings', async ({
  app,
}) => {
  await app.setSwitches({ picker: 'deny' });
  await app.pressButton('Import');
  await expect(app.getHeading('Photo access is off')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
});

test('full storage is explained, and adds no draft', async ({ app }) => {
  await app.setSwitches({ storage: 'full' });
  await app.pickFiles([secretFile]);
  await expect(app.getText('Free up some storage')).toBeVisible();
  expect(await app.readStoredDrafts()).toEqual([]);
});

test('an image shared in from any screen opens in the Editor', async ({
  app,
}) => {
  await app.pressButton('Settings');
  await app.shareIntoApp([secretFile]);
  await expectRedactionCount(app, 0);
});

test('a copied export can be pasted as a new draft', async ({
  app,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.importIntoEditor(secretFile);
  await app.pressButton('Export');
  await app.pressButton('Copy');
  await expect(app.getText('Copied to the clipboard.')).toBeVisible();
  await app.pressButton('Keep as draft');
  await app.pressButton('Paste');
  await expect.poll(() => app.readStoredDrafts()).toHaveLength(2);
});
