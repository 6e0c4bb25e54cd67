import { classifyRecognition } from '@/lib/detection/classify';
import { getBounds } from '@/lib/geometry/rect';
import { classifyRows, createRecognition, listTexts, MARGIN } from './screens';

const AVATAR = { x: MARGIN - 130, y: MARGIN - 20, w: 100, h: 100 };

function listPersonKeys(rows, options) {
  return classifyRows(rows, options).map(({ personKey }) => personKey);
}

test('leaves a lone unknown word alone', () => {
  expect(listTexts(['Vorlanda'])).toEqual([]);
});

test('takes an unknown word in a chat header as a name', () => {
  expect(listTexts(['Vorlanda', 'online'])).toEqual(['Vorlanda']);
});

test('finds a misread mention of a known person', () => {
  expect(listTexts(['Dr. Vorlanda', '', '', 'Vorianda'])).toEqual([
    'Vorlanda',
    'Vorianda',
  ]);
});

test('finds a mention that follows another capitalised word', () => {
  const rows = ['the build is red. Ping Mireille if it stays so'];
  expect(listTexts(rows, { knownNames: ['Mireille Dubois'] })).toEqual([
    expect.stringContaining('Mireille'),
  ]);
});

test('finds a person known from another source', () => {
  expect(listTexts(['Vorlanda'], { knownNames: ['Vorlanda Quill'] })).toEqual([
    'Vorlanda',
  ]);
});

test('ranks a card above a full name, and that above a doubtful one', () => {
  const [card, fullName, doubtfulName] = classifyRows([
    '4242 4242 4242 4242',
    '',
    'Maria Lopez',
    '',
    'it is for Vorlanda',
  ]);
  expect(card.confidence).toBeGreaterThan(fullName.confidence);
  expect(fullName.confidence).toBeGreaterThan(doubtfulName.confidence);
});

test('gives names of different lengths boxes of one width', () => {
  const [shorter, longer] = classifyRows(['Emma', '', 'Sophia']);
  expect(Math.abs(shorter.boxes[0].w - longer.boxes[0].w)).toBeLessThanOrEqual(
    1,
  );
});

test('suggests a photo beside a name as an avatar', () => {
  expect(
    classifyRows(['Maria Lopez'], { pictures: [AVATAR] })[0],
  ).toMatchObject({ type: 'avatar', boxes: [AVATAR] });
});

test('leaves a photo beside a product alone', () => {
  expect(classifyRows(['Garden Chair'], { pictures: [AVATAR] })).toEqual([]);
});

test("gives one person's face, name, handle and mentions one key", () => {
  const rows = [
    'Maria Lopez @tinyfern',
    '',
    'Thanks Maria, and hello @tinyfern',
  ];
  expect(listPersonKeys(rows, { faces: [AVATAR] })).toEqual(
    Array(5).fill('maria'),
  );
});

test('gives two people with one first name different keys', () => {
  expect(listPersonKeys(['Maria Lopez', '', 'Maria Jensen'])).toEqual([
    'maria',
    'maria jensen',
  ]);
});

test("keeps each person's key in a later source", () => {
  const knownNames = ['Maria Lopez', 'Maria Jensen'];
  expect(
    listPersonKeys(['Maria Jensen', '', 'Ms Lopez'], { knownNames }),
  ).toEqual(['maria jensen', 'maria']);
});

test('gives no key to details that are not a person', () => {
  expect(listPersonKeys(['(415) 555-0132'])).toEqual([null]);
});

test.each([
  [
    'one line for each word',
    ({ words }) => words.map((word) => ({ words: [word] })),
  ],
  [
    'words as tall as their line',
    ({ words }) => {
      const { y, h } = getBounds(words.map(({ rect }) => rect));
      return {
        words: words.map(({ text, rect }) => ({
          text,
          rect: { ...rect, y, h },
        })),
      };
    },
  ],
])('finds the same details when the engine gives %s', (_name, regroupLine) => {
  const { lines, ...recognition } = createRecognition([
    'Payee             Anna van der Berg',
    'Sort code         20 45 77',
  ]);
  const detections = classifyRecognition(
    { ...recognition, lines: lines.flatMap(regroupLine).reverse() },
    { knownNames: [], alwaysHide: [] },
  );
  expect(detections).toMatchObject([
    { type: 'name', text: 'Anna van der Berg' },
    { type: 'account', text: '20 45 77' },
  ]);
});
