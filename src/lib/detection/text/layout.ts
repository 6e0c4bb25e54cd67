import { getBounds, getCenter } from '@/lib/geometry/rect';
import type { Rect } from '@/lib/schemas/draft';
import type { RecognizedLine, RecognizedWord } from '@/lib/services/scanner';
import { getTextMetrics, type TextMetrics } from './glyphMetrics';

/** `start` and `end` index the text of the word's line. */
export interface LineWord extends RecognizedWord {
  start: number;
  end: number;
}

/** A run of words on one baseline with no wide gap, and its neighbours. */
export interface TextLine extends TextMetrics {
  text: string;
  words: LineWord[];
  rect: Rect;
  left?: TextLine;
  right?: TextLine;
  above?: TextLine;
  below?: TextLine;
}

// Distances in cap heights.
const MAX_WORD_GAP = 1.6;
const MAX_BASELINE_OFFSET = 0.45;
const MAX_ROW_OFFSET = 1.2;
const MAX_NEIGHBOUR_DISTANCE = 6;

/** An underscore is so low that engines see a space beside it. */
function joinAtUnderscores(words: RecognizedWord[]): RecognizedWord[] {
  const joined: RecognizedWord[] = [];
  for (const word of words) {
    const previous = joined[joined.length - 1];
    if (previous && /\w_ \w|\w _\w/.test(`${previous.text} ${word.text}`)) {
      joined[joined.length - 1] = {
        text: previous.text + word.text,
        rect: getBounds([previous.rect, word.rect]),
      };
    } else {
      joined.push(word);
    }
  }
  return joined;
}

function createLine(recognizedWords: RecognizedWord[]): TextLine {
  const words = joinAtUnderscores(recognizedWords);
  let offset = 0;
  return {
    ...getTextMetrics(words),
    text: words.map(({ text }) => text).join(' '),
    rect: getBounds(words.map(({ rect }) => rect)),
    words: words.map(({ text, rect }) => {
      const start = offset;
      offset += text.length + 1;
      return { text, rect, start, end: start + text.length };
    }),
  };
}

export function getHorizontalGap(left: Rect, right: Rect): number {
  return right.x - left.x - left.w;
}

function splitAtGaps(line: RecognizedLine): TextLine[] {
  // No line starts with a lone comma or quote: that is a speck of JPEG noise.
  const words = line.words.filter(
    ({ text }, index) =>
      text.trim() !== '' && (index > 0 || !/^[.,:;'‘’_]$/.test(text)),
  );
  if (words.length === 0) return [];
  const maxGap = MAX_WORD_GAP * getTextMetrics(words).capHeight;
  const groups: RecognizedWord[][] = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    if (previous && getHorizontalGap(previous.rect, word.rect) <= maxGap) {
      groups[groups.length - 1].push(word);
    } else {
      groups.push([word]);
    }
  });
  return groups.map(createLine);
}

function canJoin(left: TextLine, right: TextLine): boolean {
  const capHeight = Math.max(left.capHeight, right.capHeight);
  return (
    Math.abs(left.baseline - right.baseline) <=
      MAX_BASELINE_OFFSET * Math.min(left.capHeight, right.capHeight) &&
    Math.abs(getHorizontalGap(left.rect, right.rect)) <=
      MAX_WORD_GAP * capHeight &&
    capHeight <= 1.5 * Math.min(left.capHeight, right.capHeight)
  );
}

function joinFragments(fragments: TextLine[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const fragment of fragments.sort((a, b) => a.rect.x - b.rect.x)) {
    const index = lines.findIndex((line) => canJoin(line, fragment));
    if (index < 0) lines.push(fragment);
    else lines[index] = createLine([...lines[index].words, ...fragment.words]);
  }
  return lines;
}

function linkRowNeighbours(left: TextLine, right: TextLine): void {
  if (!left.right || right.rect.x < left.right.rect.x) left.right = right;
  if (!right.left || left.rect.x > right.left.rect.x) right.left = left;
}

/** `lines` are sorted by baseline, so nearer neighbours are met first. */
function linkNeighbours(lines: TextLine[]): void {
  lines.forEach((upper, upperIndex) => {
    const limit = upper.baseline + MAX_NEIGHBOUR_DISTANCE * upper.capHeight;
    for (let index = upperIndex + 1; lines[index]?.baseline <= limit; index++) {
      const lower = lines[index];
      const [left, right] =
        upper.rect.x < lower.rect.x ? [upper, lower] : [lower, upper];
      const distance = getCenter(lower.rect).y - getCenter(upper.rect).y;
      const capHeight = Math.max(upper.capHeight, lower.capHeight);
      if (getHorizontalGap(left.rect, right.rect) >= 0) {
        if (distance < MAX_ROW_OFFSET * capHeight)
          linkRowNeighbours(left, right);
      } else if (distance > capHeight / 2) {
        upper.below ??= lower;
        lower.above = upper;
      }
    }
  });
}

/**
 * Regroups an engine's lines by geometry, from top to bottom. Engines differ
 * in whether a label and its distant value share a line.
 */
export function layOutLines(recognizedLines: RecognizedLine[]): TextLine[] {
  const lines = joinFragments(recognizedLines.flatMap(splitAtGaps)).sort(
    (a, b) => a.baseline - b.baseline,
  );
  linkNeighbours(lines);
  return lines;
}
