import * as fc from 'fast-check';
import { subtractRects } from '@/lib/geometry/coverage';
import {
  denormalizeRect,
  getArea,
  getCoveredRatio,
  intersectRects,
  normalizeRect,
  roundRectOutward,
} from '@/lib/geometry/rect';
import { rotateRect, rotateSize, unrotateRect } from '@/lib/geometry/rotation';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const size = { width: 1171, height: 2533 };
const pixelRect = fc.record({
  x: fc.nat(600),
  y: fc.nat(600),
  w: fc.integer({ min: 1, max: 500 }),
  h: fc.integer({ min: 1, max: 500 }),
});

test('unrotateRect inverts rotateRect', () => {
  fc.assert(
    fc.property(pixelRect, fc.constantFrom(0, 90, 180, 270), (rect, angle) => {
      const rotated = rotateRect(rect, size, angle);
      expect(unrotateRect(rotated, size, angle)).toEqual(rect);
    }),
  );
});

test('two quarter turns equal a half turn', () => {
  fc.assert(
    fc.property(pixelRect, (rect) => {
      const rotatedOnce = rotateRect(rect, size, 90);
      expect(rotateRect(rotatedOnce, rotateSize(size, 90), 90)).toEqual(
        rotateRect(rect, size, 180),
      );
    }),
  );
});

test('a pixel rectangle survives normalisation unchanged', () => {
  fc.assert(
    fc.property(pixelRect, (rect) => {
      const restored = denormalizeRect(normalizeRect(rect, size), size);
      expect(roundRectOutward(restored)).toEqual(rect);
    }),
  );
});

test('rounding outward contains the fractional rectangle', () => {
  fc.assert(
    fc.property(pixelRect, (rect) => {
      const fractional = denormalizeRect(rect, { width: 0.37, height: 1.13 });
      const rounded = roundRectOutward(fractional);
      expect(getCoveredRatio(fractional, rounded)).toBeCloseTo(1, 6);
    }),
  );
});

test('subtraction removes exactly the shared area', () => {
  fc.assert(
    fc.property(pixelRect, pixelRect, (rect, cover) => {
      const overlap = intersectRects(rect, cover);
      const remainingArea = subtractRects(rect, [cover])
        .map(getArea)
        .reduce((sum, area) => sum + area, 0);
      expect(remainingArea).toBe(
        getArea(rect) - (overlap ? getArea(overlap) : 0),
      );
    }),
  );
});
