import {
  countMagentaPixels,
  decodePng,
  listDistinctColors,
} from '../support/pixels';
import { expect, test } from './support/fixtures';
import { SECRET, SECRET_AREA, secretFile } from './support/images';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ scanner: 'fixed' });
  await app.importIntoEditor(secretFile);
});

test('a Solid area exports as one colour, with no original content', async ({
  app,
}) => {
  await app.drawArea(SECRET_AREA);
  await app.selectOption('Green');
  const image = decodePng((await app.exportFile()).buffer);
  expect(listDistinctColors(image, SECRET)).toEqual(['#1fa85b']);
  expect(countMagentaPixels(image)).toBe(0);
});

test('the file name says nothing about the source', async ({ app }) => {
  expect((await app.exportFile()).name).toMatch(/^image-[0-9a-f]{6}\.png$/);
});

test('the preview is the file that is saved', async ({ app, page }) => {
  const { buffer } = await app.exportFile();
  const previewBytes = await page
    .getByAltText('Export preview')
    .evaluate(async (image) => [...(await (await fetch(image.src)).bytes())]);
  expect(buffer.equals(Buffer.from(previewBytes))).toBe(true);
  await expect(app.getText('600 × 1200 px')).toBeVisible();
});

test('Export scans first, and lists the details that are still visible', async ({
  app,
}) => {
  await app.drawArea({ x: 0.05, y: 0.5, w: 0.9, h: 0.3 });
  await app.pressButton('Export');
  await expect(
    app.getText('2 names and 1 email are still visible'),
  ).toBeVisible();
});

test('tapping a visible detail selects it in the Editor', async ({ app }) => {
  await app.pressButton('Export');
  await app.pressButton('Email: ilsa@example.com');
  await expect(app.getButton('Hide')).toBeVisible();
  await expect(app.getText('Email: ilsa@example.com')).toBeVisible();
});

test('a failed check says "Not checked" and does not block saving', async ({
  app,
}) => {
  await app.setSwitches({ scanner: 'fail' });
  expect(decodePng((await app.exportFile()).buffer).width).toBe(600);
  await expect(app.getText('Not checked')).toBeVisible();
});

test('an edit clears "I reviewed this image"', async ({ app, page }) => {
  const checkbox = page.getByRole('checkbox', {
    name: 'I reviewed this image',
  });
  await app.pressButton('Export');
  await checkbox.check();
  await app.pressButton('Back');
  await app.pressButton('Rotate 90°');
  await app.pressButton('Export');
  await expect(checkbox).not.toBeChecked();
});

test('a refused save is explained, and Share is offered', async ({ app }) => {
  await app.setSwitches({ photoLibrary: 'deny' });
  await app.pressButton('Export');
  await app.pressButton('Save as new image');
  await expect(app.getText('Saving needs permission')).toBeVisible();
  expect(decodePng((await app.downloadFile('Share')).buffer).width).toBe(600);
});

test('a failed export shows an error and offers nothing to share', async ({
  app,
}) => {
  await app.setSwitches({ storage: 'full' });
  await app.pressButton('Export');
  await expect(app.getText("Couldn't export this image")).toBeVisible();
  await expect(app.getButton('Share')).toBeDisabled();
  await expect(app.getButton('Save as new image')).toBeDisabled();
});
