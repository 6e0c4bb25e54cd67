import sharp from 'sharp';
import { decodePng, getPixelColor } from '../support/pixels';
import { expect, expectRedactionCount, test } from './support/fixtures';
import { createFlatFile, createImageFile, secretFile } from './support/images';

const FORMAT_COLOR = [200, 90, 60];

const FORMAT_ENCODERS = {
  'palette PNG': (image) => image.png({ palette: true }),
  '16-bit PNG': (image) => image.toColourspace('rgb16').png(),
  'interlaced PNG': (image) => image.png({ progressive: true }),
  'Display P3 PNG': (image) => image.withIccProfile('p3').png(),
  'progressive JPEG': (image) => image.jpeg({ progressive: true }),
  'CMYK JPEG': (image) => image.toColourspace('cmyk').jpeg(),
  WebP: (image) => image.webp(),
  GIF: (image) => image.gif(),
  AVIF: (image) => image.avif(),
};

// White, and black in its top left quarter.
const cornerPng = createImageFile(200, 100, (x, y) =>
  x < 100 && y < 50 ? 0 : 0xffffff,
).buffer;

/** Always named .png, so that most formats also have a wrong extension. */
async function encodeFile(image) {
  return { name: 'image.png', buffer: await image.toBuffer() };
}

async function exportFirstPixel(app, image) {
  await app.importIntoEditor(await encodeFile(image));
  return [...decodePng((await app.exportFile()).buffer).data.subarray(0, 3)];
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

test('all eight EXIF orientations export upright', async ({ app }) => {
  const results = [];
  for (let orientation = 1; orientation <= 8; orientation++) {
    await app.importIntoEditor(
      await encodeFile(sharp(cornerPng).withMetadata({ orientation }).jpeg()),
    );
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
}) => {
  const exif = {
    IFD0: { Artist: 'Ilsa Prewitt' },
    IFD3: { GPSLatitude: '51/1 30/1 0/1' },
  };
  await app.importIntoEditor(
    await encodeFile(sharp(cornerPng).withExif(exif).jpeg()),
  );
  const { buffer } = await app.exportFile();
  expect(buffer.toString('latin1')).not.toMatch(/Prewitt|exif/i);
});

for (const [format, encodeImage] of Object.entries(FORMAT_ENCODERS)) {
  test(`${format} opens with its colours`, async ({ app }) => {
    const { buffer } = createFlatFile(
      Buffer.from(FORMAT_COLOR).readUIntBE(0, 3),
      64,
      64,
    );
    const pixel = await exportFirstPixel(app, encodeImage(sharp(buffer)));
    const errors = pixel.map((value, channel) =>
      Math.abs(value - FORMAT_COLOR[channel]),
    );
    // CMYK without a profile has no exact conversion.
    expect(Math.max(...errors)).toBeLessThan(format === 'CMYK JPEG' ? 40 : 5);
  });
}

test('greyscale PNG opens with its tones', async ({ app }) => {
  const image = sharp(createFlatFile(0x646464, 64, 64).buffer)
    .toColourspace('b-w')
    .png();
  expect(await exportFirstPixel(app, image)).toEqual([100, 100, 100]);
});

test('bad files are named, and the good one imports', async ({ app }) => {
  const jpeg = await encodeFile(sharp(cornerPng).jpeg());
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
