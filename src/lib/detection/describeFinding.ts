import type { Rect, SuggestionType } from '@/lib/schemas/draft';
import type { Detection } from './finding';
import type { PersonFinding } from './names/personKeys';
import { getTextBox } from './text/boxes';
import { getSpanText, getSpanWords, type TextSpan } from './text/spans';

const MASK = '••••';
const UNSPACED_TYPES: SuggestionType[] = ['email', 'link', 'secret'];
// In cap heights: about two letters.
const NAME_WIDTH_STEP = 1.5;

/** The last characters tell long values apart in the review list. */
function maskText(type: SuggestionType, text: string): string {
  const characters = text.replace(/\s/g, '');
  const isLong = characters.length >= (type === 'card' ? 12 : 24);
  return isLong ? `${MASK} ${characters.slice(-4)}` : MASK + MASK;
}

/** Rounds the width up as far as the next word allows, to blur the name's length. */
function getNameBox(span: TextSpan): Rect {
  // Where the name ends inside "Anna's" is only an estimate, so the word is covered.
  const { end } = getSpanWords(span).pop()!;
  const box = getTextBox(end - span.end <= 2 ? { ...span, end } : span);
  const { words, right, capHeight } = span.line;
  const step = NAME_WIDTH_STEP * capHeight;
  const obstacle = words.find(({ start }) => start >= span.end) ?? right;
  const availableWidth = obstacle ? obstacle.rect.x - box.x : Infinity;
  const roundedWidth = Math.ceil(box.w / step) * step;
  return roundedWidth <= availableWidth ? { ...box, w: roundedWidth } : box;
}

export function describeFinding({
  spans,
  isMasked,
  ...finding
}: PersonFinding): Detection {
  const { type, confidence } = finding;
  const text = spans
    .map(getSpanText)
    .join(UNSPACED_TYPES.includes(type) ? '' : ' ');
  return {
    ...finding,
    boxes: spans.map(type === 'name' ? getNameBox : getTextBox),
    text: isMasked ? maskText(type, text) : text,
    confidence: Math.round(confidence * 100) / 100,
  };
}
