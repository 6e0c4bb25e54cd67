import type { Draft, Rect } from '@/lib/schemas/draft';
import { denormalizeRect, getFullRect, roundRectOutward } from './rect';

/** The exported region, in whole pixels of the working image. */
export function getCropRect(
  draft: Pick<Draft, 'crop' | 'width' | 'height'>,
): Rect {
  return draft.crop
    ? roundRectOutward(denormalizeRect(draft.crop, draft))
    : getFullRect(draft);
}
