import type { Rect } from '@/lib/schemas/draft';
import type { Detection } from '../finding';
import type { PersonFinding } from '../names/personKeys';
import { findAdjacentAvatar } from '../names/positionEvidence';
import { isMostlyInside } from '../regions';
import { padRect } from '../text/boxes';
import type { Page } from '../text/page';
import { isAtLineStart } from '../text/spans';

/** Faces, codes, and the photos beside the names and handles in `findings`. */
export function detectPictures(
  page: Page,
  findings: PersonFinding[],
): Detection[] {
  const { faces, pictures, codes } = page;
  const photos = pictures.filter((picture) => !isMostlyInside(picture, faces));
  const owners = new Map<Rect, string>();
  for (const { spans, personKey } of findings) {
    if (personKey === null || !isAtLineStart(spans[0])) continue;
    const avatar = findAdjacentAvatar(spans[0], [...faces, ...photos]);
    if (avatar && !owners.has(avatar)) owners.set(avatar, personKey);
  }
  const describeRegion = (
    type: Detection['type'],
    confidence: number,
    rect: Rect,
  ): Detection => ({
    type,
    boxes: [rect],
    text: null,
    confidence,
    personKey: owners.get(rect) ?? null,
  });
  return [
    // A face's box is its head or avatar, which holds the padding already.
    ...faces.map((face) => describeRegion('face', 0.91, face)),
    ...photos
      .filter((photo) => owners.has(photo))
      .map((photo) => describeRegion('avatar', 0.6, photo)),
    ...codes.map((code) => describeRegion('qr', 0.93, padRect(code))),
  ];
}
