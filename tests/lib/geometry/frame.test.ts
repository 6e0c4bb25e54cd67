import * as fc from 'fast-check';
import {
  dragFrame,
  findFrameHandle,
  fitAspectRatio,
} from '@/lib/geometry/frame';
import { getCoveredRatio } from '@/lib/geometry/rect';
import { alignPoints, toImagePoint } from '@/lib/geometry/viewport';

fc.configureGlobal({ seed: 2, numRuns: 300 });

const limits = { x: 0, y: 0, w: 1000, h: 2000 };
const side = fc.constantFrom(-1, 0, 1);
const handle = fc.record({ x: side, y: side });
const distance = fc.double({ min: -3000, max: 3000, noNaN: true });
const delta = fc.record({ x: distance, y: distance });
const square = { x: 200, y: 300, w: 400, h: 400 };

test('a dragged frame stays inside the image', () => {
  fc.assert(
    fc.property(handle, delta, (dragged, by) => {
      expect(
        getCoveredRatio(dragFrame(square, dragged, by, limits, null), limits),
      ).toBe(1);
    }),
  );
});

test('a dragged 1:1 frame stays square', () => {
  fc.assert(
    fc.property(handle, delta, (dragged, by) => {
      const { w, h } = dragFrame(square, dragged, by, limits, 1);
      expect(w).toBe(h);
    }),
  );
});

test('a preset is the largest frame of its shape', () => {
  expect(fitAspectRatio(limits, 1, limits)).toEqual({
    x: 0,
    y: 500,
    w: 1000,
    h: 1000,
  });
});

test.each([
  ['its middle', { x: 130, y: 106 }, { x: 0, y: 0 }],
  ['20 dp outside a corner', { x: 180, y: 132 }, { x: 1, y: 1 }],
  ['30 dp away', { x: 190, y: 106 }, null],
])('touching a word-sized frame at %s', (_, point, expectedHandle) => {
  expect(findFrameHandle({ x: 100, y: 100, w: 60, h: 12 }, point)).toEqual(
    expectedHandle,
  );
});

test('zooming keeps the image point under the finger', () => {
  const bounds = { content: limits, view: { width: 400, height: 600 } };
  const finger = { x: 150, y: 250 };
  const transform = alignPoints({ x: 500, y: 900 }, finger, 2, bounds);
  expect(toImagePoint(finger, transform)).toEqual({ x: 500, y: 900 });
});
