import { Skia } from '@shopify/react-native-skia';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { create as createQrCode } from 'qrcode';
import { fillRect } from '@/lib/rendering/canvas';
import { getExportScale, getScaledSize } from '@/lib/rendering/exportSize';
import { createRedaction } from '../../support/drafts';
import {
  countMagentaPixels,
  decodePng,
  getPixelColor,
  hashBytes,
  listDistinctColors,
  listPngChunkTypes,
} from '../../support/pixels';
import { createRenderFixture, exportPngs } from '../../support/rendering';
import { createFlatPng, createPng, drawPhoto } from '../../support/skiaImages';

const AREA = { x: 40, y: 60, w: 200, h: 160 };
const photoPng = createPng(300, 300, drawPhoto);

async function exportPhoto(appearance) {
  return decodePng(
    await exportPngs([photoPng], {
      redactions: [createRedaction(AREA, appearance)],
    }),
  );
}

/** The mean green-channel difference between two images inside AREA. */
function getMeanDifference(a, b, shiftX = 0) {
  let sum = 0;
  for (let y = AREA.y; y < AREA.y + AREA.h; y++) {
    for (let x = AREA.x; x < AREA.x + AREA.w - shiftX; x++) {
      const offset = (y * a.width + x) * 4 + 1;
      sum += Math.abs(a.data[offset] - b.data[offset + shiftX * 4]);
    }
  }
  return sum / (AREA.w * AREA.h);
}

test.each(['solid', 'blur', 'pixelate'])(
  '%s changes no pixel outside its area',
  async (style) => {
    const source = decodePng(photoPng);
    const exported = await exportPhoto({ style, strength: 7 });
    expect(hashBytes(exported.data)).not.toBe(hashBytes(source.data));
    PNG.bitblt(
      source,
      exported,
      AREA.x,
      AREA.y,
      AREA.w,
      AREA.h,
      AREA.x,
      AREA.y,
    );
    expect(hashBytes(exported.data)).toBe(hashBytes(source.data));
  },
);

test.each([
  [1, 4],
  [5, 20],
  [10, 40],
])('pixelate at strength %i has %i px blocks', async (strength, size) => {
  const image = await exportPhoto({ style: 'pixelate', strength });
  const block = { x: AREA.x + 80, y: AREA.y + 80, w: size, h: size };
  expect(listDistinctColors(image, block)).toHaveLength(1);
  expect(
    listDistinctColors(image, { ...block, w: size + 1, h: size + 1 }).length,
  ).toBeGreaterThan(1);
});

test('a blurred photo follows the colours of the photo', async () => {
  const source = decodePng(photoPng);
  const blurred = await exportPhoto({ style: 'blur', strength: 3 });
  const flat = await exportPhoto({ color: getPixelColor(blurred, 140, 140) });
  expect(getMeanDifference(blurred, source)).toBeLessThan(
    getMeanDifference(flat, source) / 2,
  );
});

test('a stronger blur leaves less detail', async () => {
  const weak = await exportPhoto({ style: 'blur', strength: 1 });
  const strong = await exportPhoto({ style: 'blur', strength: 10 });
  expect(getMeanDifference(strong, strong, 4)).toBeLessThan(
    getMeanDifference(weak, weak, 4) / 2,
  );
});

describe('a scaled export', () => {
  const area = { x: 11, y: 4001, w: 37, h: 41 };
  const png = createPng(60, 11_111, (canvas) =>
    fillRect(canvas, area, '#ff00ff'),
  );
  const exportScaled = async (color) =>
    decodePng(
      await exportPngs([png], {
        redactions: [createRedaction(area, { color })],
      }),
    );

  test('blends no hidden pixel into the edge of an area', async () => {
    expect(countMagentaPixels(await exportScaled('#000000'))).toBe(0);
  });

  test('paints a translucent colour opaque, to the last pixel', async () => {
    const scaledArea = { x: 8, y: 2949, w: 28, h: 32 };
    expect(
      listDistinctColors(await exportScaled('#00800040'), scaledArea),
    ).toEqual(['#008000']);
  });
});

test.each([
  [1170, 30_384, 315, 8192],
  [8000, 8000, 6324, 6324],
  [8192, 4000, 8192, 4000],
])('%ix%i exports at %ix%i', (w, h, width, height) => {
  const region = { x: 0, y: 0, w, h };
  expect(getScaledSize(region, getExportScale(region))).toEqual({
    width,
    height,
  });
});

test('colours stored in transparent pixels leave no trace', async () => {
  const source = new PNG({ width: 20, height: 20 });
  source.data.fill(Buffer.from([12, 34, 56, 0]));
  const { data } = decodePng(
    await exportPngs([new Uint8Array(PNG.sync.write(source))]),
  );
  expect(new Set(data)).toEqual(new Set([255]));
});

test('a cropped export holds the cropped pixels and no other data', async () => {
  const png = await exportPngs([photoPng], {
    crop: { x: 0.5, y: 0.5, w: 0.1, h: 0.1 },
  });
  const image = decodePng(png);
  expect([image.width, image.height]).toEqual([30, 30]);
  expect(getPixelColor(image, 0, 0)).toBe(
    getPixelColor(decodePng(photoPng), 150, 150),
  );
  const colorChunks = ['sBIT', 'sRGB'];
  expect(
    listPngChunkTypes(png).filter((type) => !colorChunks.includes(type)),
  ).toEqual(['IHDR', 'IDAT', 'IEND']);
});

test.each(['solid', 'blur', 'pixelate'])(
  'a QR code under the weakest %s does not decode',
  async (style) => {
    const { size, data } = createQrCode('https://example.com').modules;
    const png = createPng(600, 600, (canvas) =>
      data.forEach((isDark, index) => {
        const cell = {
          x: 50 + (index % size) * 20,
          y: 50 + Math.floor(index / size) * 20,
          w: 20,
          h: 20,
        };
        if (isDark) fillRect(canvas, cell, 'black');
      }),
    );
    const decodeExport = async (redactions) =>
      jsQR(
        new Uint8ClampedArray(
          decodePng(await exportPngs([png], { redactions })).data,
        ),
        600,
        600,
      );
    expect((await decodeExport([])).data).toBe('https://example.com');
    expect(
      await decodeExport([
        createRedaction(
          { x: 50, y: 50, w: 500, h: 500 },
          { style, strength: 1 },
        ),
      ]),
    ).toBeNull();
  },
);

test('the overview agrees with the export', async () => {
  const redactions = [createRedaction(AREA, { style: 'pixelate' })];
  const { renderer, draft } = createRenderFixture([photoPng], {
    redactions,
    rotation: 90,
  });
  const overview = await renderer.renderOverview(draft);
  expect(hashBytes(overview)).toBe(
    hashBytes(await exportPngs([photoPng], { redactions, rotation: 90 })),
  );
});

test('a cancelled export reads no further source', async () => {
  const { renderer, draft, draftFiles } = createRenderFixture(
    Array(5).fill(createFlatPng(20, 20, 'red')),
  );
  const readFile = jest.spyOn(draftFiles, 'readFile');
  const controller = new AbortController();
  const options = {
    format: 'single',
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };
  await expect(renderer.renderExport(draft, options)).rejects.toThrow(
    'cancelled',
  );
  expect(readFile).toHaveBeenCalledTimes(1);
});

test('an export holds one decoded source at a time', async () => {
  const decode = Skia.Image.MakeImageFromEncoded.bind(Skia.Image);
  const liveImages = new Set();
  const liveCounts = [];
  const decoder = jest
    .spyOn(Skia.Image, 'MakeImageFromEncoded')
    .mockImplementation((data) => {
      const image = decode(data);
      liveCounts.push(liveImages.add(image).size);
      image.dispose = () => liveImages.delete(image);
      return image;
    });
  await exportPngs(Array(4).fill(photoPng), {
    redactions: [createRedaction(AREA, { style: 'blur' })],
  });
  decoder.mockRestore();
  expect(liveCounts).toEqual([1, 1, 1, 1]);
});
