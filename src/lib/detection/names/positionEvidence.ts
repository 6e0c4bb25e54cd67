import { getCenter } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import { isAvatarShaped } from '../pixels/faceSheets';
import { getInkBox } from '../text/boxes';
import { startsWithTimestamp } from '../text/dates';
import { getHorizontalGap } from '../text/layout';
import type { Page } from '../text/page';
import { areAligned } from '../text/paragraphs';
import { joinAlternatives } from '../text/patterns';
import {
  getTextAfter,
  isAtLineEnd,
  isAtLineStart,
  type TextSpan,
} from '../text/spans';

/** What apps print under a person's name. */
const CAPTION_PATTERN = new RegExp(
  `^\\W*${joinAlternatives(String.raw`
    online$, offline$, active (?:now|\d|today), last seen, typing, mobile$,
    (?:missed|incoming|outgoing|video|voice) call, calling, dial+ing, ringing,
    \d+ mutual, [\w.+-]*@\w, \+?\d[\d ()-]{8,}$`)}`,
  'i',
);

/** The avatar among `pictures` that is just left of `span`, or centred above it. */
export function findAdjacentAvatar(
  span: TextSpan,
  pictures: Rect[],
): Rect | undefined {
  const text = getInkBox(span);
  const textCenter = getCenter(text);
  return pictures.find((picture) => {
    if (!isAvatarShaped(picture) || picture.h < 1.5 * span.line.capHeight)
      return false;
    const gap = getHorizontalGap(picture, text);
    const isLeft =
      gap > -0.1 * picture.w &&
      gap < 0.9 * picture.w &&
      Math.abs(textCenter.y - getCenter(picture).y) < 0.6 * picture.h;
    const drop = text.y - picture.y - picture.h;
    const offset = Math.min(
      Math.abs(textCenter.x - getCenter(picture).x),
      Math.abs(text.x - picture.x),
    );
    return (
      isLeft || (drop > 0 && drop < 0.5 * picture.h && offset < 0.2 * picture.w)
    );
  });
}

/** Whether `span` opens its line and a time follows, as above a message. */
export function isSenderLine(span: TextSpan): boolean {
  return isAtLineStart(span) && startsWithTimestamp(getTextAfter(span));
}

/** How strongly the position of `span` on the screen says that it names a person. */
export function scorePosition(span: TextSpan, page: Page): number {
  if (!isAtLineStart(span)) return 0;
  const { below, right } = span.line;
  let score = 0;
  if (isSenderLine(span)) score += 0.35;
  else if (!isAtLineEnd(span)) return 0;
  if (findAdjacentAvatar(span, page.faces)) score += 0.4;
  else if (findAdjacentAvatar(span, page.pictures)) score += 0.15;
  if (below && areAligned(span.line, below)) {
    if (CAPTION_PATTERN.test(below.text) && !startsWithTimestamp(below.text))
      score += 0.35;
    else if (/^\S+ [a-z]+\b/.test(below.text)) score += 0.1;
  }
  if (right && /^[\w.+-]*@\w/.test(right.text)) score += 0.3;
  else if (right && startsWithTimestamp(right.text)) score += 0.1;
  return score;
}
