import type { Rect } from '@/lib/schemas/draft';
import type { Detection } from '../finding';
import type { PersonFinding } from '../names/personKeys';
import { findAdjacentAvatar } from '../names/positionEvidence';
import { isMostlyInside } from '../regions';
import { padRect } from '../text/boxes';
import type { Page } from '../text/page';
import { isAtLineStart } from '../text/spans';

// Beside a doubtful name, a photo is more likely to show a product.
const MIN_OWNER_CONFIDENCE = 0.55;

/** Whether two pictures are the same size and in one row or column. */
function areSiblings(a: Rect, b: Rect): boolean {
  const tolerance = 0.1 * a.w;
  return (
    Math.max(Math.abs(a.w - b.w), Math.abs(a.h - b.h)) <= tolerance &&
    Math.min(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) <= tolerance
  );
}

/** Faces, codes, and the photos beside the names and handles in `findings`. */
export function detectPictures(
  page: Page,
  findings: PersonFinding[],
): Detection[] {
  const { faces, pictures, codes } = page;
  const photos = pictures.filter((picture) => !isMostlyInside(picture, faces));
  const owners = new Map<Rect, string>();
  for (const { spans, personKey, confidence } of findings) {
    if (personKey === null || !isAtLineStart(spans[0])) continue;
    const candidates =
      confidence >= MIN_OWNER_CONFIDENCE ? [...faces, ...photos] : faces;
    const avatar = findAdjacentAvatar(spans[0], candidates);
    if (avatar && !owners.has(avatar)) owners.set(avatar, personKey);
  }
  const portraits = [...faces, ...owners.keys()];
  const avatars = photos.filter((photo) =>
    portraits.some((portrait) => areSiblings(portrait, photo)),
  );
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
    ...avatars.map((avatar) =>
      describeRegion('avatar', owners.has(avatar) ? 0.6 : 0.45, avatar),
    ),
    ...codes.map((code) => describeRegion('qr', 0.93, padRect(code))),
  ];
}
