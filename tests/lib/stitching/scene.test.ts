import { intersectRects } from '@/lib/geometry/rect';
import { buildScene } from '@/lib/stitching/scene';
import { createSource, createTestDraft } from '../../support/drafts';

const listRects = (sources, layout) =>
  buildScene(createTestDraft({ sources, layout })).slices.map(
    (slice) => slice.layoutRect,
  );

const mixedSources = [
  createSource('a', 400, 800),
  createSource('b', 200, 300),
  createSource('c', 400, 100),
];

test('vertical scales to the widest image, with gaps between images only', () => {
  expect(listRects(mixedSources, { spacing: 10 })).toEqual([
    { x: 0, y: 0, w: 400, h: 800 },
    { x: 0, y: 810, w: 400, h: 600 },
    { x: 0, y: 1420, w: 400, h: 100 },
  ]);
});

test('a tiled row is as tall as its tallest image', () => {
  expect(listRects(mixedSources, { mode: 'tiled', spacing: 10 })).toEqual([
    { x: 0, y: 0, w: 400, h: 800 },
    { x: 410, y: 0, w: 400, h: 600 },
    { x: 0, y: 810, w: 400, h: 100 },
  ]);
});

describe.each([5, 7, 8])('%i images', (imageCount) => {
  test.each([2, 3, 4])('each appear once in %i columns', (columns) => {
    const sources = Array.from({ length: imageCount }, (_, index) =>
      createSource(`s${index}`),
    );
    const rects = listRects(sources, { mode: 'tiled', columns });
    const overlapCounts = rects.map(
      (rect) => rects.filter((other) => intersectRects(rect, other)).length,
    );
    expect(overlapCounts).toEqual(Array(imageCount).fill(1));
  });
});
