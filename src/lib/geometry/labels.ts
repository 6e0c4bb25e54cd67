import type { Rect } from '@/lib/schemas/draft';
import { getCoveredRatio, type Size } from './rect';

const LABEL_SIDES = ['above', 'right', 'left', 'below'] as const;
const LABEL_GAP = 2;

export type LabelSide = (typeof LABEL_SIDES)[number];

export function getLabelRect(
  box: Rect,
  { width, height }: Size,
  side: LabelSide,
): Rect {
  'worklet';
  const middleY = box.y + (box.h - height) / 2;
  const origins = {
    above: [box.x, box.y - height],
    right: [box.x + box.w + LABEL_GAP, middleY],
    left: [box.x - width - LABEL_GAP, middleY],
    below: [box.x, box.y + box.h],
  };
  return { x: origins[side][0], y: origins[side][1], w: width, h: height };
}

/** For each box, the side where its label covers the least of the others. */
export function chooseLabelSides(
  items: { box: Rect; labelSize: Size }[],
  limits: Rect,
): LabelSide[] {
  const obstacles = items.map(({ box }) => box);
  return items.map(({ box, labelSize }) => {
    const top = box.y - labelSize.height;
    const bottom = box.y + box.h + labelSize.height;
    const nearby = obstacles.filter(({ y, h }) => y < bottom && y + h > top);
    const candidates = LABEL_SIDES.map((side) => {
      const rect = getLabelRect(box, labelSize, side);
      const overlap = nearby.reduce(
        (sum, obstacle) => sum + getCoveredRatio(rect, obstacle),
        0,
      );
      const cost = overlap + 4 * (1 - getCoveredRatio(rect, limits));
      // Rounded, so that floating-point error cannot override the side order.
      return { side, rect, cost: Math.round(cost * 100) };
    });
    const best = candidates.reduce((a, b) => (b.cost < a.cost ? b : a));
    obstacles.push(best.rect);
    return best.side;
  });
}
