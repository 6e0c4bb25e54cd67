import type { Page } from './page';
import { type Paragraph, sliceParagraph } from './paragraphs';
import type { TextSpan } from './spans';

/** A value in a paragraph, with the text just around it. */
export interface TextMatch {
  text: string;
  before: string;
  after: string;
  spans: TextSpan[];
}

const CONTEXT_LENGTH = 80;

/**
 * The source of a group that matches any of `alternatives`, which are pattern
 * sources separated by a comma and white space.
 */
export function joinAlternatives(alternatives: string): string {
  return `(?:${alternatives.trim().split(/,\s+/).join('|')})`;
}

export function matchesAny(
  patterns: Record<string, RegExp>,
  text: string,
): boolean {
  return Object.values(patterns).some((pattern) => pattern.test(text));
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

export function createMatch(
  paragraph: Paragraph,
  start: number,
  end: number,
): TextMatch {
  const { text } = paragraph;
  return {
    text: text.slice(start, end),
    before: text.slice(Math.max(start - CONTEXT_LENGTH, 0), start),
    after: text.slice(end, end + CONTEXT_LENGTH),
    spans: sliceParagraph(paragraph, start, end),
  };
}

/**
 * The matches of the global `pattern` in each paragraph. If `pattern` has a
 * capture group, that is the value, and it must end the match.
 */
export function findMatches(page: Page, pattern: RegExp): TextMatch[] {
  const matches: TextMatch[] = [];
  for (const paragraph of page.paragraphs) {
    // Unlike matchAll, exec does not compile a copy of `pattern` on each call.
    let match: RegExpExecArray | null;
    while ((match = pattern.exec(paragraph.text))) {
      const end = match.index + match[0].length;
      matches.push(
        createMatch(paragraph, end - (match[1] ?? match[0]).length, end),
      );
    }
  }
  return matches;
}
