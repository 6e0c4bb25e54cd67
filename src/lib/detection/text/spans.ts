import type { LineWord, TextLine } from './layout';

/** The characters of `line.text` from `start` up to, not including, `end`. */
export interface TextSpan {
  line: TextLine;
  start: number;
  end: number;
}

export function getSpanText({ line, start, end }: TextSpan): string {
  return line.text.slice(start, end);
}

export function getSpanWords({ line, start, end }: TextSpan): LineWord[] {
  return line.words.filter((word) => word.start < end && word.end > start);
}

export function doSpansOverlap(a: TextSpan, b: TextSpan): boolean {
  return a.line === b.line && a.start < b.end && b.start < a.end;
}

export function getTextBefore({ line, start }: TextSpan): string {
  return line.text.slice(0, start);
}

export function getTextAfter({ line, end }: TextSpan): string {
  return line.text.slice(end);
}

/** Whether at most an icon, which engines read as a character or two, precedes. */
export function isAtLineStart(span: TextSpan): boolean {
  return /^\W*(?:(?![A-Za-z][a-z] )\S{1,2} \W*)?$/.test(getTextBefore(span));
}

/** Whether at most an icon or a count such as "(2)" follows. */
export function isAtLineEnd(span: TextSpan): boolean {
  return /^\W*(?: (?![a-z]{2})\S{1,2}| ?\(\w+\))?\W*$/.test(getTextAfter(span));
}

export function fillsLine(span: TextSpan): boolean {
  return isAtLineStart(span) && isAtLineEnd(span);
}

/** Whether only a comma or a conjunction separates `a` and `b`. */
export function areListedTogether(a: TextSpan, b: TextSpan): boolean {
  if (a.line !== b.line) return false;
  const gap = a.line.text.slice(
    Math.min(a.end, b.end),
    Math.max(a.start, b.start),
  );
  return /^(?:[,;] ?|,? (?:and|&|or) )$/.test(gap);
}

/** One span for each line that `spans` touch, from top to bottom. */
export function mergeSpans(spans: TextSpan[]): TextSpan[] {
  const spanByLine = new Map<TextLine, TextSpan>();
  for (const span of spans) {
    const { line, start, end } = spanByLine.get(span.line) ?? span;
    spanByLine.set(line, {
      line,
      start: Math.min(start, span.start),
      end: Math.max(end, span.end),
    });
  }
  return [...spanByLine.values()].sort(({ line: a }, { line: b }) =>
    Math.trunc((a.baseline - b.baseline) / a.capHeight),
  );
}
