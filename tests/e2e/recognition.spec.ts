import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { subtractRects } from '@/lib/geometry/coverage';
import { getTileRects } from '@/lib/drafts/tileGrid';
import { scoreResults } from '../../dev/tools/scan/scoring';
import { getInputUrl, runInToolPage } from '../../dev/tools/toolPage';

const TUNED_DIRECTORY = 'tests/fixtures/detection/tuned';
const FACE_URL = `data:image/jpeg;base64,${readFileSync('tests/fixtures/detection/face.jpg', 'base64')}`;

const test = baseTest.extend({
  scanFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures in use from it.
    ({}, provide) =>
      runInToolPage(path.resolve('dev/tools/scan/page.ts'), ({ scanImage }) =>
        provide((file) => scanImage(getInputUrl(file))),
      ),
    { scope: 'worker' },
  ],
  scanHtml: ({ page, scanFile }, provide, testInfo) =>
    provide(async (html) => {
      const file = testInfo.outputPath('screen.png');
      await page.setContent(
        `<body style="margin: 0; font: 44px/1.4 sans-serif">${html}`,
      );
      await page.screenshot({
        path: file,
        fullPage: true,
        omitBackground: true,
      });
      return scanFile(file);
    }),
});

// One worker, so that the engines start once.
test.describe.configure({ mode: 'default' });
test.use({ viewport: { width: 1080, height: 1600 } });

function listValues(suggestions) {
  return suggestions.map(({ type, text }) => [type, text]);
}

const SAMPLE_TYPES = {
  chat: 'face name name name email phone name',
  bank: 'name account address name card',
  terminal: 'username ip secret secret email username username ip username',
};

for (const [sample, types] of Object.entries(SAMPLE_TYPES)) {
  test(`finds the details in the ${sample} sample, and nothing else`, async ({
    scanFile,
  }) => {
    const suggestions = await scanFile(`dev/samples/${sample}.png`);
    expect(suggestions.map(({ type }) => type).join(' ')).toBe(types);
  });
}

const TOP_TYPES = {
  bank: 'account address card',
  terminal: 'email secret secret',
};

for (const [sample, types] of Object.entries(TOP_TYPES)) {
  test(`ranks the most sensitive details of the ${sample} sample first`, async ({
    scanFile,
  }) => {
    const suggestions = await scanFile(`dev/samples/${sample}.png`);
    const topThree = suggestions
      .sort((a, b) => b.confidence - a.confidence)
      .slice(0, 3);
    expect(
      topThree
        .map(({ type }) => type)
        .sort()
        .join(' '),
    ).toBe(types);
  });
}

const CHAT_THEMES = {
  light: ['#fff', '#e9e9eb', '#111'],
  dark: ['#000', '#26262a', '#eee'],
  'white on blue': ['#fff', '#0a7cff', '#fff'],
  transparent: ['transparent', 'transparent', '#000'],
};

for (const [theme, [background, bubble, color]] of Object.entries(
  CHAT_THEMES,
)) {
  test(`finds the same details in a ${theme} chat`, async ({ scanHtml }) => {
    const suggestions = await scanHtml(`
      <style>
        html { background: ${background} }
        p { background: ${bubble}; color: ${color}; width: fit-content; margin: 40px; padding: 24px 36px; border-radius: 48px }
      </style>
      <p>Have you met Helena Novak?<p>Write to helena@example.com<p>Or ring 415-555-0132 today`);
    expect(listValues(suggestions)).toEqual([
      ['name', 'Helena Novak'],
      ['email', 'helena@example.com'],
      ['phone', '415-555-0132'],
    ]);
  });
}

test('covers the whole of avatars from 48 to 120 px', async ({ scanHtml }) => {
  const avatars = [48, 64, 96, 120].map((side, index) => ({
    x: 40,
    y: 100 + 200 * index,
    w: side,
    h: side,
  }));
  const images = avatars.map(
    ({ x, y, w }) =>
      `<img src="${FACE_URL}" style="position: absolute; left: ${x}px; top: ${y}px; width: ${w}px; border-radius: 50%">`,
  );
  const suggestions = await scanHtml(images.join(''));
  const boxes = suggestions.map(({ parts }) => parts[0].rect);
  expect(listValues(suggestions)).toEqual(Array(4).fill(['face', null]));
  expect(avatars.flatMap((avatar) => subtractRects(avatar, boxes))).toEqual([]);
});

test('finds each detail of a 1080x20000 image once', async ({ scanHtml }) => {
  const [first, second] = getTileRects({ width: 1080, height: 20_000 });
  const tops = {
    top: 0,
    upper: second.y - 30,
    overlap: second.y + 170,
    lower: first.h - 30,
    bottom: 19_930,
  };
  const rows = Object.entries(tops).map(
    ([name, top]) =>
      `<div style="position: absolute; left: 40px; top: ${top}px">${name}@example.com</div>`,
  );
  const suggestions = await scanHtml(
    `<div style="height: 20000px; background: #fff">${rows.join('')}</div>`,
  );
  expect(listValues(suggestions)).toEqual(
    Object.keys(tops).map((name) => ['email', `${name}@example.com`]),
  );
});

test('holds its accuracy on the labelled screens', async ({ scanFile }) => {
  const results = [];
  for (const name of readdirSync(TUNED_DIRECTORY)) {
    const file = path.join(TUNED_DIRECTORY, name);
    if (!name.endsWith('.json'))
      results.push({ file, suggestions: await scanFile(file) });
  }
  const { recall, precision, errors } = scoreResults(results);
  expect(recall, errors.join('\n')).toBeGreaterThanOrEqual(0.95);
  expect(precision, errors.join('\n')).toBeGreaterThanOrEqual(0.9);
});
