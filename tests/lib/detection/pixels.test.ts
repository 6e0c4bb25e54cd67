import { ClipOp, Skia } from '@shopify/react-native-skia';
import { create as createQrCode } from 'qrcode';
import { analyzeImage } from '@/lib/detection/pixels/analyzeImage';
import { locateFace } from '@/lib/detection/pixels/faceSheets';
import { locateQrCode } from '@/lib/detection/recognition/qrDecoder';
import { getCoveredRatio, inflateRect } from '@/lib/geometry/rect';
import { toSkRect } from '@/lib/skia/images';
import {
  createPng,
  drawPhoto,
  drawText,
  typefaces,
} from '../../support/skiaImages';
import { isCovered } from './screens';

function analyzeScreen(background, draw) {
  return analyzeImage(
    createPng(1080, 2400, (canvas) => {
      canvas.clear(Skia.Color(background));
      draw(canvas);
    }),
  );
}

function drawAvatar(canvas, rect) {
  canvas.save();
  canvas.clipRRect(
    Skia.RRectXY(toSkRect(rect), rect.w / 2, rect.h / 2),
    ClipOp.Intersect,
    true,
  );
  canvas.scale(rect.w / 500, rect.h / 500);
  drawPhoto(canvas);
  canvas.restore();
}

function fillRect(canvas, rect, color) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRect(toSkRect(rect), paint);
}

function drawQrCode(canvas, rect, color) {
  const { size, data } = createQrCode(
    'https://example.com/ticket/8841',
  ).modules;
  const side = rect.w / size;
  data.forEach((isDark, index) => {
    const x = rect.x + (index % size) * side;
    const y = rect.y + Math.floor(index / size) * side;
    if (isDark) fillRect(canvas, { x, y, w: side, h: side }, color);
  });
}

function expectOneTightCover(boxes, rect) {
  expect(boxes).toHaveLength(1);
  expect(isCovered(rect, boxes)).toBe(true);
  expect(getCoveredRatio(boxes[0], rect)).toBeGreaterThan(0.75);
}

describe.each([
  ['white', 'black'],
  ['black', 'white'],
  ['transparent', 'black'],
])('on a %s background', (background, color) => {
  test.each([48, 72, 120])('finds the whole of a %i px avatar', (side) => {
    const avatar = { x: 41, y: 302, w: side, h: side };
    const { pictures } = analyzeScreen(background, (canvas) =>
      drawAvatar(canvas, avatar),
    );
    expectOneTightCover(pictures, avatar);
  });

  test.each([116, 290, 725])('finds a %i px QR code', (side) => {
    const code = { x: 200, y: 700, w: side, h: side };
    const { codes } = analyzeScreen(background, (canvas) =>
      drawQrCode(canvas, code, color),
    );
    expectOneTightCover(codes, code);
  });

  test('takes text for neither a picture nor a code', () => {
    const analysis = analyzeScreen(background, (canvas) => {
      [30, 44, 60, 90, 140].forEach((size, index) => {
        const style = {
          x: 20,
          y: 300 * (index + 1),
          size,
          color,
          typeface: typefaces.bold,
        };
        drawText(canvas, 'MINIMUM BILLING 1180 illumination', style);
      });
    });
    expect(analysis).toMatchObject({ pictures: [], codes: [], faceSheets: [] });
  });
});

test('finds a barcode, which no decoder reads', () => {
  const { codes } = analyzeScreen('white', (canvas) => {
    for (let index = 0; index < 40; index++) {
      fillRect(
        canvas,
        { x: 200 + 16 * index, y: 500, w: 4 + 4 * ((index * 7) % 3), h: 160 },
        'black',
      );
    }
  });
  expectOneTightCover(codes, { x: 200, y: 500, w: 628, h: 160 });
});

test('locates a tilted QR code by decoding it', () => {
  const code = { x: 400, y: 700, w: 290, h: 290 };
  const { codeCandidates } = analyzeScreen('white', (canvas) => {
    canvas.rotate(30, 545, 845);
    drawQrCode(canvas, code, 'black');
  });
  expectOneTightCover(
    codeCandidates.map(locateQrCode),
    inflateRect(code, 48, 48),
  );
});

describe('a column of avatars', () => {
  const avatars = Array.from({ length: 12 }, (_, index) => ({
    x: 40,
    y: 100 + 180 * index,
    w: 96,
    h: 96,
  }));
  const createSheets = () =>
    analyzeScreen('white', (canvas) =>
      avatars.forEach((avatar) => drawAvatar(canvas, avatar)),
    ).faceSheets;

  test('shares one image for the face engine', () => {
    expect(createSheets().map(({ sheet }) => sheet.cells.length)).toEqual([12]);
  });

  test('maps a face on that image to its whole avatar', () => {
    const [{ sheet }] = createSheets();
    const boxes = sheet.cells.map(({ target }) =>
      locateFace(sheet, inflateRect(target, -60, -60)),
    );
    expect(avatars.filter((avatar) => !isCovered(avatar, boxes))).toEqual([]);
  });
});
