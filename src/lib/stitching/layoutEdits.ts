import type { CombineLayout, Seam, SourceImage } from '@/lib/schemas/draft';

/** How many rows a seam removes from the bottom of one shot and the top of the next. */
export interface SeamTrims {
  upperTrim: number;
  lowerTrim: number;
}

export function moveInOrder(
  order: string[],
  fromIndex: number,
  toIndex: number,
): string[] {
  const others = order.filter((_, index) => index !== fromIndex);
  return [
    ...others.slice(0, toIndex),
    order[fromIndex],
    ...others.slice(toIndex),
  ];
}

/** Replaces the seam below the shot `upperId`; null stacks the shots plainly. */
export function replaceSeam(
  { seams }: CombineLayout,
  upperId: string,
  seam: Seam | null,
): Seam[] {
  const others = seams.filter((other) => other.upperId !== upperId);
  return seam ? [...others, seam] : others;
}

export function getSeamTrims(seam: Seam, upper: SourceImage): SeamTrims {
  return {
    upperTrim: upper.height - seam.cutRow,
    lowerTrim: seam.cutRow - seam.shift,
  };
}

export function applySeamTrims(
  seam: Omit<Seam, 'shift' | 'cutRow'>,
  upper: SourceImage,
  { upperTrim, lowerTrim }: SeamTrims,
): Seam {
  const cutRow = upper.height - upperTrim;
  return { ...seam, cutRow, shift: Math.max(0, cutRow - lowerTrim) };
}
