import isLuhnNumber from 'validator/lib/isLuhnNumber';
import { createFindings, type Finding } from '../finding';
import { defineField, findFieldValues } from '../text/labels';
import type { Page } from '../text/page';
import { findMatches } from '../text/patterns';

const NUMBER_PATTERN =
  /(?<![\w+.-]|(?:\d\d|[A-Z]{2})\d\d )(?:\d{4}(?:(?:\s|-\n?)?\d{4}){3}(?:\d{3})?|3\d{3}[\s-]?\d{6}[\s-]?\d{4,5})(?!\w)/g;
const LAST_DIGITS_PATTERN =
  /(?:\bending(?: in| with)?\s|[*•·x]{4}[ -]?|[*•]{2} ?)(\d{4})\b/gi;
const NUMBER_FIELD = defineField(
  'card(?: number| no)?',
  /\d(?:[ -]?\d){11,18}/,
);

/** On a drawn card, the groups of four are too far apart to be one line. */
function findSpacedNumbers({ lines }: Page): Pick<Finding, 'spans'>[] {
  const isDigitGroups = (text = ''): boolean => /^\d{4}(?: \d{4})*$/.test(text);
  return lines.flatMap((first) => {
    const row = [];
    for (
      let line: typeof first.right = first;
      line && isDigitGroups(line.text);
      line = line.right
    ) {
      row.push(line);
    }
    const digits = row
      .map(({ text }) => text)
      .join('')
      .replace(/ /g, '');
    const isCard =
      digits.length === 16 && (/^[45]/.test(digits) || isLuhnNumber(digits));
    return isCard
      ? {
          spans: row.map((line) => ({ line, start: 0, end: line.text.length })),
        }
      : [];
  });
}

export function findCards(page: Page): Finding[] {
  const numbers = findMatches(page, NUMBER_PATTERN);
  const validNumbers = numbers.filter(({ text }) =>
    isLuhnNumber(text.replace(/\D/g, '')),
  );
  // One misread digit breaks the checksum, so a card's grouping is enough.
  const groupedNumbers = numbers.filter(
    ({ text }) =>
      /\D|^[3-6]/.test(text) &&
      !/^(?:(?:19|20)\d\d\D?)+$|^(?:\d\d00\D?)+$/.test(text),
  );
  return [
    ...createFindings('card', 0.99, validNumbers),
    ...createFindings('card', 0.9, [
      ...groupedNumbers,
      ...findSpacedNumbers(page),
    ]),
    ...createFindings('card', 0.96, findFieldValues(page, NUMBER_FIELD)),
    ...createFindings('card', 0.5, findMatches(page, LAST_DIGITS_PATTERN)),
  ];
}
