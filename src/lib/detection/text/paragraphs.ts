import { getCenter } from '@/lib/geometry/rect';
import type { TextLine } from './layout';
import type { TextSpan } from './spans';

/** Lines that may be one wrapped text. `text` joins them with '\n'. */
export interface Paragraph {
  text: string;
  lines: TextLine[];
}

// Distances in cap heights.
const MAX_LINE_PITCH = 2.6;
const MAX_ALIGNMENT_OFFSET = 0.9;
const MAX_SIZE_RATIO = 1.35;

/** Whether two lines share a left edge, a right edge or a centre. */
export function areAligned(a: TextLine, b: TextLine): boolean {
  const offset = Math.min(
    Math.abs(a.rect.x - b.rect.x),
    Math.abs(a.rect.x + a.rect.w - b.rect.x - b.rect.w),
    Math.abs(getCenter(a.rect).x - getCenter(b.rect).x),
  );
  return offset <= MAX_ALIGNMENT_OFFSET * Math.max(a.capHeight, b.capHeight);
}

function getSizeRatio(a: TextLine, b: TextLine): number {
  return Math.max(a.capHeight / b.capHeight, b.capHeight / a.capHeight);
}

/** The line that `line` may wrap onto. */
export function getNextLine(line: TextLine): TextLine | undefined {
  const { below } = line;
  return below?.above === line &&
    below.baseline - line.baseline <= MAX_LINE_PITCH * line.capHeight &&
    // The size of a few characters cannot be estimated.
    (below.text.length <= 5 || getSizeRatio(line, below) <= MAX_SIZE_RATIO) &&
    areAligned(line, below)
    ? below
    : undefined;
}

export function groupParagraphs(lines: TextLine[]): Paragraph[] {
  const continuations = new Set(lines.map(getNextLine));
  return lines
    .filter((line) => !continuations.has(line))
    .map((firstLine) => {
      const group = [firstLine];
      for (let line = getNextLine(firstLine); line; line = getNextLine(line)) {
        group.push(line);
      }
      return { text: group.map(({ text }) => text).join('\n'), lines: group };
    });
}

/** One span for each line that `paragraph.text.slice(start, end)` touches. */
export function sliceParagraph(
  paragraph: Paragraph,
  start: number,
  end: number,
): TextSpan[] {
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const line of paragraph.lines) {
    const span = {
      line,
      start: Math.max(start - offset, 0),
      end: Math.min(end - offset, line.text.length),
    };
    if (span.start < span.end) spans.push(span);
    offset += line.text.length + 1;
  }
  return spans;
}
