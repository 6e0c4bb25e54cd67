import {
  findBoxAtPoint,
  findTextMatches,
  findWordBoxes,
} from '@/lib/detection/textSelection';
import { getCenter, getCoveredRatio, inflateRect } from '@/lib/geometry/rect';
import {
  createRecognition,
  getInkRect,
  isCovered,
  LINE_PITCH,
} from './screens';

const rows = ['Meet Zoë at the blue', 'door (a+b), we can not wait'];
const picture = { x: 100, y: 1000, w: 600, h: 600 };
const face = { x: 200, y: 1100, w: 100, h: 100 };
const recognition = createRecognition(rows, {
  pictures: [picture],
  faces: [face],
});

function listWordsUnder(boxes) {
  return recognition.lines
    .flatMap(({ words }) => words)
    .filter(({ rect }) => isCovered(rect, boxes))
    .map(({ text }) => text);
}

describe('findBoxAtPoint', () => {
  const word = getInkRect(rows, 'blue');
  const pointAboveWord = { x: getCenter(word).x, y: word.y - 20 };

  test('takes the nearest word within the tolerance', () => {
    expect(
      listWordsUnder([findBoxAtPoint(recognition, pointAboveWord, 100)]),
    ).toEqual(['blue']);
  });

  test('returns null beyond the tolerance', () => {
    expect(findBoxAtPoint(recognition, pointAboveWord, 10)).toBeNull();
  });

  test('leaves room for accents and descenders', () => {
    const box = findBoxAtPoint(recognition, getCenter(word), 0);
    expect(isCovered(inflateRect(word, 0.04 * word.w, word.h / 3), [box])).toBe(
      true,
    );
  });

  test('prefers a face to the picture around it', () => {
    const box = findBoxAtPoint(recognition, getCenter(face), 20);
    expect(getCoveredRatio(box, face)).toBeGreaterThan(0.8);
  });

  test('clips the box to the image', () => {
    const width = word.x + word.w;
    const box = findBoxAtPoint({ ...recognition, width }, getCenter(word), 0);
    expect(box.x + box.w).toBe(width);
  });
});

describe('findWordBoxes', () => {
  const start = getCenter(getInkRect(rows, 'Meet'));

  test('fits one box to the words under a level drag', () => {
    const boxes = findWordBoxes(recognition, { ...start, w: 150, h: 0 });
    expect(boxes.map((box) => listWordsUnder([box]))).toEqual([
      ['Meet', 'Zoë', 'at'],
    ]);
  });

  test('gives one box for each line', () => {
    const boxes = findWordBoxes(recognition, {
      ...start,
      w: 10,
      h: LINE_PITCH,
    });
    expect(boxes.map((box) => listWordsUnder([box]))).toEqual([
      ['Meet'],
      ['door'],
    ]);
  });
});

test.each([
  ['ignores case and accents', 'ZOE', [['Zoë']]],
  ['follows a phrase over a line break', 'blue door', [['blue', 'door']]],
  ['reads pattern characters as text', '(a+b),', [['(a+b),']]],
  ['does not run a pattern', '.*', []],
  ['does not match across the end of a word', 'ann', []],
  ['finds nothing for a blank query', ' ', []],
])('findTextMatches %s', (_name, query, expected) => {
  expect(findTextMatches(recognition, query).map(listWordsUnder)).toEqual(
    expected,
  );
});
