import { createFindings, type Finding } from '../finding';
import { defineField, findFieldValues, getLabelText } from '../text/labels';
import type { Page } from '../text/page';
import {
  findMatches,
  joinAlternatives,
  type TextMatch,
} from '../text/patterns';
import { fillsLine } from '../text/spans';

const DIGITS_PATTERN =
  /(?<![\w$€£¥₹#+/*•-]|[\d)][ .,:])(?:[A-Z]{1,2}-)?(?:\d{3}[ -]\d{3}|\d{4} \d{4}|\d{4,8}|\d(?: \d){3,7})(?![\w%°]|[.,:/-]\d| \d(?!\d?:))/g;
const CUE_PATTERN = new RegExp(
  `\\b${joinAlternatives(`
    \\w*codes?, c[oó]digo, codice, kod, otp, pin, 2fa, one-time, two-factor,
    verif\\w+, authenticat\\w+, to (?:confirm|log ?in|sign in|authori[sz]e|approve)`)}\\b`,
  'i',
);
const OTHER_LABEL_PATTERN = new RegExp(
  `\\b${joinAlternatives(`
    short, zip, post, postal, area, error, status, exit, promo, discount, coupon,
    sort, product, order, invoice, reference, ref, room, flight, port, line,
    ending(?: in)?, call, text, stop to`)}(?: ?code| number| no)?(?: is)?\\W*$`,
  'i',
);
const CODE_FIELD = defineField(
  'code, otp, passcode',
  /(?=[A-Z-]*\d)[A-Z\d]{3,12}(?:-[A-Z\d]{3,6})*(?![\w:.]\w| \d)\b/,
);

function hasCueNearby({ text, before, after }: TextMatch): boolean {
  const isYear = /^(?:19|20)\d\d$/.test(text);
  const isHouseNumber = text.length <= 5 && /^ [A-Z][a-z]/.test(after);
  return (
    !isYear &&
    !isHouseNumber &&
    CUE_PATTERN.test(`${before.slice(-50)} ${after.slice(0, 50)}`)
  );
}

function isAloneOnLine({ text, after, spans: [span] }: TextMatch): boolean {
  return text.length >= 6 && fillsLine(span) && !/^ [a-z]{2}/i.test(after);
}

function hasNoOtherLabel(match: TextMatch): boolean {
  return (
    match.text.length >= 4 && !OTHER_LABEL_PATTERN.test(getLabelText(match))
  );
}

export function findOneTimeCodes(page: Page): Finding[] {
  const numbers = findMatches(page, DIGITS_PATTERN).filter(hasNoOtherLabel);
  const labelled = findFieldValues(page, CODE_FIELD).filter(hasNoOtherLabel);
  const isCodeScreen = page.lines.some(({ text }) => CUE_PATTERN.test(text));
  // Authenticator apps list their codes in two groups of three, with no label.
  const listed = numbers
    .filter(isAloneOnLine)
    .filter(({ text }) => isCodeScreen || /^\d{3} (?!000)\d{3}$/.test(text));
  return [
    ...createFindings('code', 0.94, [
      ...labelled,
      ...numbers.filter(hasCueNearby),
    ]),
    ...createFindings('code', 0.7, listed),
  ];
}
