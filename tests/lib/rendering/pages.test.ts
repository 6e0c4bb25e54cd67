import { Skia } from '@shopify/react-native-skia';
import { decodePng, hashBytes, listDistinctColors } from '../../support/pixels';
import { createRenderFixture } from '../../support/rendering';
import { createPng, drawText } from '../../support/skiaImages';

describe('pages', () => {
  const png = createPng(200, 20_000, (canvas) => {
    canvas.clear(Skia.Color('white'));
    for (let y = 40; y < 20_000; y += 53)
      drawText(canvas, `Typing ${y}`, { x: 4, y, size: 36, color: 'black' });
  });
  let pages;

  beforeAll(async () => {
    const { renderer, draft } = createRenderFixture([png]);
    const images = await renderer.renderExport(draft, {
      format: 'pages',
      hasWatermark: false,
    });
    pages = images.map((image) => decodePng(image.png));
  });

  test('hold every row once, at full width', () => {
    expect(hashBytes(Buffer.concat(pages.map((page) => page.data)))).toBe(
      hashBytes(decodePng(png).data),
    );
  });

  test('are each within the cap', () => {
    expect(pages.map((page) => page.height <= 8192)).toEqual([
      true,
      true,
      true,
    ]);
  });

  test('break between lines of text', () => {
    const firstRowColors = pages
      .slice(1)
      .map((page) => listDistinctColors(page, { x: 0, y: 0, w: 200, h: 2 }));
    expect(firstRowColors).toEqual([['#ffffff'], ['#ffffff']]);
  });
});
