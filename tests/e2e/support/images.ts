import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';

export const SECRET = { x: 120, y: 300, w: 300, h: 90 };
/** Normalised, and a little larger than SECRET. */
export const SECRET_AREA = { x: 0.15, y: 0.22, w: 0.6, h: 0.14 };

export function readSample(name) {
  return { name, buffer: readFileSync(`dev/samples/${name}`) };
}

/** `getColor` maps x and y to 0xRRGGBB. */
export function createImageFile(width, height, getColor, name = 'image.png') {
  const png = new PNG({ width, height });
  for (let index = 0; index < width * height; index++) {
    const color = getColor(index % width, Math.floor(index / width));
    png.data.writeUInt32BE(color * 256 + 255, index * 4);
  }
  return { name, buffer: PNG.sync.write(png, { filterType: 2 }) };
}

export function createFlatFile(color = 0xffffff, width = 600, height = 1200) {
  return createImageFile(width, height, () => color);
}

export function isInsideRect({ x, y, w, h }, pointX, pointY) {
  return pointX >= x && pointX < x + w && pointY >= y && pointY < y + h;
}

/** A white 600 x 1200 image, magenta at SECRET. */
export const secretFile = createImageFile(
  600,
  1200,
  (x, y) => (isInsideRect(SECRET, x, y) ? 0xff00ff : 0xffffff),
  'Screenshot_2026-03-14_Chatter.png',
);

/** Renders `html` in a separate page, as a phone would take a screenshot. */
export async function captureHtml(context, html, viewport, type = 'png') {
  const page = await context.newPage();
  await page.setViewportSize(viewport);
  await page.setContent(`<body style="margin:0;font:40px sans-serif">${html}`);
  const buffer = await page.screenshot({ fullPage: true, type });
  await page.close();
  return { name: `capture.${type}`, buffer };
}
