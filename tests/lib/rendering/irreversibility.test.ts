import { ImageFormat, Skia } from '@shopify/react-native-skia';
import * as fc from 'fast-check';
import { fillRect } from '@/lib/rendering/canvas';
import { decodeImage, drawToImage } from '@/lib/skia/images';
import { createRedaction } from '../../support/drafts';
import { hashBytes } from '../../support/pixels';
import { exportPngs } from '../../support/rendering';
import {
  createPng,
  drawPhoto,
  drawText,
  typefaces,
} from '../../support/skiaImages';

const CHARACTER_COUNT = 5;
const THEMES = [
  { theme: 'light', background: '#ffffff', color: '#111111' },
  { theme: 'dark', background: '#1c1c1e', color: '#f2f2f7' },
  { theme: 'blue', background: '#0a7cff', color: '#ffffff' },
  { theme: 'faint', background: '#f0e6d2', color: '#d8ccb4' },
];
const STRENGTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function listSecrets(count) {
  const character = fc.constantFrom(...'0123456789abeghijklpqstyAEHLT');
  const secret = fc.string({
    unit: character,
    minLength: CHARACTER_COUNT,
    maxLength: CHARACTER_COUNT,
  });
  return fc.sample(fc.noBias(secret), { seed: 3, numRuns: count });
}

/** Images that differ only in the text under `area`. */
function createCandidates({
  size,
  lineCount = 1,
  candidateCount = 6,
  background,
  photo,
  ...textStyle
}) {
  const area = {
    x: 8,
    y: 8,
    w: Math.ceil(size * 3.9),
    h: Math.ceil(size * 1.3 * lineCount),
  };
  const pngs = listSecrets(candidateCount).map((secret) =>
    createPng(area.w + 16, area.h + 16, (canvas) => {
      if (photo) canvas.drawImage(photo, 0, 0);
      else canvas.clear(Skia.Color(background));
      for (let line = 0; line < lineCount; line++) {
        drawText(canvas, secret, {
          x: 8 + size / 10,
          y: 8 + size * (1 + 1.3 * line),
          size,
          ...textStyle,
        });
      }
    }),
  );
  return { area, pngs };
}

async function countDistinctExports(pngs, redactions, draftFields = {}) {
  const hashes = new Set();
  for (const png of pngs) {
    hashes.add(
      hashBytes(await exportPngs([png], { redactions, ...draftFields })),
    );
  }
  return hashes.size;
}

const createWeakBlur = (area) =>
  createRedaction(area, { style: 'blur', strength: 1 });

test('without a redaction, every candidate exports differently', async () => {
  const { pngs } = createCandidates({ size: 48, ...THEMES[0] });
  expect(await countDistinctExports(pngs, [])).toBe(pngs.length);
});

describe.each(THEMES)('on a $theme background', (theme) => {
  test.each(['solid', 'blur', 'pixelate'])(
    '%s exports the same pixels at every strength',
    async (style) => {
      const { area, pngs } = createCandidates({
        size: 48,
        candidateCount: 4,
        ...theme,
      });
      for (const strength of STRENGTHS) {
        expect(
          await countDistinctExports(pngs, [
            createRedaction(area, { style, strength }),
          ]),
        ).toBe(1);
      }
    },
  );

  test.each([
    [32, 1, 'regular'],
    [32, 3, 'bold'],
    [72, 2, 'regular'],
    [120, 1, 'bold'],
    [120, 2, 'bold'],
  ])(
    '%i px text on %i lines, %s, exports the same pixels',
    async (size, lineCount, weight) => {
      const { area, pngs } = createCandidates({
        size,
        lineCount,
        typeface: typefaces[weight],
        ...theme,
      });
      expect(await countDistinctExports(pngs, [createWeakBlur(area)])).toBe(1);
    },
  );
});

test.each([
  [12, 4],
  [20, 1],
  [26, 3],
])(
  '%i px text on %i lines gives at most 4 outputs in 100',
  async (size, lineCount) => {
    const { area, pngs } = createCandidates({
      size,
      lineCount,
      candidateCount: 100,
      ...THEMES[2],
    });
    expect(
      await countDistinctExports(pngs, [createWeakBlur(area)]),
    ).toBeLessThanOrEqual(4);
  },
);

describe.each(['yellow', 'red', 'white', 'black'])(
  'lines of %s text on a photo',
  (color) => {
    const photo = drawToImage({ width: 200, height: 200 }, drawPhoto);
    const { area, pngs } = createCandidates({
      size: 44,
      lineCount: 3,
      photo,
      color,
    });

    test('export the same pixels', async () => {
      expect(await countDistinctExports(pngs, [createWeakBlur(area)])).toBe(1);
    });

    test('export the same pixels from a JPEG', async () => {
      // Only the area is compressed, since JPEG also alters the pixels around text.
      const compressedPngs = pngs.map((png) =>
        createPng(200, 200, (canvas) => {
          const jpeg = decodeImage(
            decodeImage(png).encodeToBytes(ImageFormat.JPEG, 80),
          );
          const bounds = Skia.XYWHRect(area.x, area.y, area.w, area.h);
          canvas.drawImage(photo, 0, 0);
          canvas.drawImageRect(jpeg, bounds, bounds, Skia.Paint());
        }),
      );
      expect(
        await countDistinctExports(compressedPngs, [createWeakBlur(area)]),
      ).toBe(1);
    });
  },
);

test('a whole chat bubble exports the same pixels', async () => {
  const pngs = listSecrets(8).map((secret) =>
    createPng(340, 140, (canvas) => {
      canvas.clear(Skia.Color('white'));
      fillRect(canvas, { x: 20, y: 20, w: 300, h: 100 }, '#0a7cff');
      drawText(canvas, secret + secret, {
        x: 30,
        y: 85,
        size: 40,
        color: 'white',
      });
    }),
  );
  expect(
    await countDistinctExports(pngs, [
      createWeakBlur({ x: 10, y: 10, w: 320, h: 120 }),
    ]),
  ).toBe(1);
});

test.each(['solid', 'pixelate'])(
  'a blur that overlaps a %s area reads nothing under it',
  async (style) => {
    const { area, pngs } = createCandidates({
      size: 120,
      typeface: typefaces.bold,
      ...THEMES[0],
    });
    const redactions = [
      createWeakBlur({ x: 0, y: 50, w: 150, h: 70 }),
      createRedaction(area, { style }),
    ];
    expect(await countDistinctExports(pngs, redactions)).toBe(1);
  },
);
