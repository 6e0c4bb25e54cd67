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
