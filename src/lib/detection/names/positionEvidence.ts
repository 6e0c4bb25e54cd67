import { getCenter } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import { isAvatarShaped } from '../pixels/faceSheets';
import { getInkBox } from '../text/boxes';
import { isTimestamp, startsWithTimestamp } from '../text/dates';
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

// In cap heights.
const MAX_CAPTION_PITCH = 3.2;
const MAX_ROW_AVATAR_HEIGHT = 12;

const PROSE_PATTERN = /\S [a-z']+,? [a-z]/;
const PRESENCE_PATTERN =
  /^\W*(?:online$|offline$|active (?:now|\d|today)|last seen|typing)/i;
/** What else apps print under a person's name. */
const CAPTION_PATTERN = new RegExp(
  `^\\W*${joinAlternatives(String.raw`
    mobile$,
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
      picture.h < MAX_ROW_AVATAR_HEIGHT * span.line.capHeight &&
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
function isSenderLine(span: TextSpan): boolean {
  return isAtLineStart(span) && startsWithTimestamp(getTextAfter(span));
}

function scoreCaption(text: string): number {
  if (PRESENCE_PATTERN.test(text)) return 0.5;
  if (CAPTION_PATTERN.test(text) && !startsWithTimestamp(text)) return 0.35;
  return PROSE_PATTERN.test(text) ? 0.15 : 0;
}

/** How strongly the position of `span` on the screen says that it names a person. */
export function scorePosition(span: TextSpan, page: Page): number {
  if (!isAtLineStart(span)) return 0;
  const { below, left, right } = span.line;
  let score = 0;
  if (isSenderLine(span)) score += 0.35;
  else if (!isAtLineEnd(span)) return 0;
  const { text } = span.line;
  // Senders recur.
  if (page.lines.some((line) => line !== span.line && line.text === text))
    score += 0.1;
  if (findAdjacentAvatar(span, page.faces)) score += 0.4;
  else if (findAdjacentAvatar(span, page.pictures)) score += 0.15;
  const maxCaptionBaseline =
    span.line.baseline + MAX_CAPTION_PITCH * span.line.capHeight;
  if (
    below &&
    below.baseline <= maxCaptionBaseline &&
    areAligned(span.line, below)
  ) {
    score += scoreCaption(below.text);
  }
  if (right && /^[\w.+-]*@\w/.test(right.text)) score += 0.3;
  else if (right && isTimestamp(right.text)) score += 0.15;
  // Chat logs print the time, the sender and the message in columns.
  else if (
    left &&
    right &&
    isTimestamp(left.text) &&
    PROSE_PATTERN.test(right.text)
  )
    score += 0.3;
  return score;
}
