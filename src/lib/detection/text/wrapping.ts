import { isCommonWord } from '../names/lexicon';
import type { TextLine } from './layout';
import { getNextLine } from './paragraphs';
import type { TextMatch } from './patterns';

/** Whether `line` is about as wide as the lines of its paragraph around it. */
function isFullLine(line: TextLine, nextLine: TextLine): boolean {
  const { above } = line;
  const previousWidth = above && getNextLine(above) === line ? above.rect.w : 0;
  return (
    line.rect.w + 2 * line.capHeight >= Math.max(previousWidth, nextLine.rect.w)
  );
}

/** Whether `tail` reads as the rest of a key or link, and not as new text. */
export function isOpaqueTail(_head: string, tail: string): boolean {
  const isWord =
    /^[A-Z]?[a-z'’]+:?$/.test(tail) && isCommonWord(tail.split(/\W/)[0]);
  return !isWord && !/^[A-Z_]{3,}=|^https?:|@|:$|^\d\d?:\d\d/.test(tail);
}

/**
 * Extends a value that holds no spaces over the lines that it wraps onto.
 * `isContinuation` judges the first word of each next line.
 */
export function extendWrappedValue(
  match: TextMatch,
  isContinuation: (head: string, tail: string) => boolean,
): TextMatch {
  const { line, end } = match.spans[match.spans.length - 1];
  const nextLine = getNextLine(line);
  if (!nextLine || end < line.text.length) return match;
  const tail = nextLine.words[0].text.replace(/["'”>,.;]+$/, '');
  const canWrap = /[-/?=&_@]$/.test(match.text) || isFullLine(line, nextLine);
  if (!canWrap || !/\w/.test(tail) || !isContinuation(match.text, tail))
    return match;
  const spans = [
    ...match.spans,
    { line: nextLine, start: 0, end: tail.length },
  ];
  return extendWrappedValue(
    { ...match, text: match.text + tail, spans },
    isContinuation,
  );
}
