import { listColumnCells } from './columns';
import type { TextLine } from './layout';
import type { Page } from './page';
import {
  createMatch,
  findMatches,
  joinAlternatives,
  type TextMatch,
} from './patterns';
import { getTextAfter, getTextBefore } from './spans';

/** A kind of value that is recognised by the label in front of it. */
export interface Field {
  labelPattern: RegExp;
  valuePattern: RegExp;
}

const SEPARATOR_PATTERN =
  /^(?: ?\([^)]*\))?["'.*]?(?:\s(?:is|was)\b)?(?:\s?(?:[:=#]+|[-–—] ))*\s?["'“‘`]?/;
const LABEL_PREFIX_PATTERN = /^(?:\S+ ){0,2}\S*$/;
const LABEL_SUFFIX_PATTERN = /^(?: ?\([^)]*\)| \d)?[ .:*#]*$/;

/** `labels` is a list for `joinAlternatives`. Their case is ignored. */
export function defineField(labels: string, valuePattern: RegExp): Field {
  return {
    labelPattern: new RegExp(
      `(?:\\b|_)${joinAlternatives(labels)}(?![a-z_])`,
      'gi',
    ),
    valuePattern: new RegExp(`^(?:${valuePattern.source})`, valuePattern.flags),
  };
}

function matchValue(
  page: Page,
  { valuePattern }: Field,
  line: TextLine,
  offset: number,
): TextMatch[] {
  const paragraph = page.paragraphs.find(({ lines }) => lines.includes(line))!;
  const start = paragraph.lines
    .slice(0, paragraph.lines.indexOf(line))
    .reduce((sum, { text }) => sum + text.length + 1, offset);
  const value = valuePattern.exec(paragraph.text.slice(start))?.[0];
  return value ? [createMatch(paragraph, start, start + value.length)] : [];
}

/** The lines that may hold the value of `label`, likeliest first. */
function listValueLines(label: TextLine): TextLine[] {
  const { right, below } = label;
  // A label may be centred beside a value of two lines.
  const upperRight = right?.above?.left === label ? right.above : undefined;
  return [upperRight, right, below].filter((line) => line !== undefined);
}

function getIconLength({ text }: TextLine): number {
  return /^(?:[^\w+]{1,2}|[a-z]) /.exec(text)?.[0].length ?? 0;
}

/** The values of `field`: each fused to its label, after it, beside it or below it. */
export function findFieldValues(page: Page, field: Field): TextMatch[] {
  const labels = findMatches(page, field.labelPattern);
  const labelLines = new Set(
    labels
      .filter(({ text, spans }) => text === spans[0].line.text)
      .map(({ spans }) => spans[0].line),
  );
  return labels.flatMap(({ spans, after }) => {
    const label = spans[spans.length - 1];
    const separatorLength = SEPARATOR_PATTERN.exec(after)![0].length;
    const isStandalone =
      LABEL_PREFIX_PATTERN.test(getTextBefore(label)) &&
      LABEL_SUFFIX_PATTERN.test(getTextAfter(label));
    if (!isStandalone)
      return matchValue(page, field, label.line, label.end + separatorLength);
    const matchLines = (lines: TextLine[]): TextMatch[] =>
      lines
        .filter((line) => !labelLines.has(line))
        .flatMap((line) => matchValue(page, field, line, getIconLength(line)));
    return [
      ...matchLines(listValueLines(label.line)).slice(0, 1),
      ...matchLines(listColumnCells(label.line)),
    ];
  });
}

/** The text that introduces `match`: before it on its line, else beside or above. */
export function getLabelText({ spans: [span] }: TextMatch): string {
  const { left, above } = span.line;
  const texts = [getTextBefore(span), left?.text, above?.text];
  return texts.find((text) => text && /[a-z]{2}/i.test(text)) ?? '';
}
