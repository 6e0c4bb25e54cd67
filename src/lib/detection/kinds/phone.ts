import type { Finding } from '../finding';
import { getLabelText } from '../text/labels';
import type { Page } from '../text/page';
import {
  countDigits,
  findMatches,
  joinAlternatives,
  matchesAny,
  type TextMatch,
} from '../text/patterns';

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;

const START = String.raw`(?<![\w$€£¥₹#/=+]|\d[.,:]|\w-)\(?(?:\+ ?)?\(?`;
const DIGITS = String.raw`\d+(?:(?:[ .–-]| ?[-/] |(?<=\b0\d{2,4})/| ?\(|\)[ -]?)\d+)*`;
const END = String.raw`(?![\w%°]|[:,/]\d)`;
const ONE_LINE_PATTERN = new RegExp(START + DIGITS + END, 'g');
const WRAPPED_PATTERN = new RegExp(
  `${START}${DIGITS}[)-]?\\n\\(?${DIGITS}${END}`,
  'g',
);
// Finds a number whose run of digits goes on into another number.
const HYPHENATED_PATTERN =
  /(?<![\w-])\(?\d{3}(?:\) ?|[.-])\d{3}[.-]\d{4}(?![\w-])/g;
const FUSED_PATTERN = new RegExp(
  `(?:tel|phone|mobile|cell|fax)(?:[=-]| ?#)?(\\+?${DIGITS})`,
  'gi',
);

const OTHER_NUMBER_PATTERNS = {
  isoDate: /^\(?(?:19|20)\d\d[-.][01]?\d[-.][0-3]?\d\b/,
  date: /^\(?[0-3]?\d([-.])[0-3]?\d\1(?:19|20)?\d\d(?![-.]?\d)/,
  years: /^\(?(?:\d\d? )?(?:19|20)\d\d(?:\D+(?:(?:19|20)\d\d|\d\d?))*$/,
  decimal: /^[^.+]*\d\.\d+(?:$|[ )-])/,
  version: /^\(?\d+(?:\.\d+)*\.\d(?:\D|$)|^\(?\d\.\d\d?\./,
  ipAddress: /^\d{1,3}(?:\.\d{1,3}){3}$/,
  thousands: /^[1-9]\d?(?:[ .]\d{3}){2}$/,
  singleDigits: /(?:\b\d ){3}/,
  round: /^[0 ]+$|^\d{1,4}0{5,}$/,
};

const PHONE_LABEL_PATTERN =
  /\b(?:tel|(?:tele)?phone|mobile|cell|call|text|fax|whatsapp|contact|dial)\b/i;
const OTHER_LABEL_PATTERN = new RegExp(
  `\\b${joinAlternatives(`
    order, invoice, ref, reference, receipt, transaction, tracking, ticket, case,
    issue, item, sku, isbn, build, version, commit, length, size, total, amount,
    balance, count, time, timestamp, pid, port, score, job, run`)}(?: (?:id|no|number))?\\W*$`,
  'i',
);
const UNIT_PATTERN =
  /^ ?(?:[€$£]|(?:[kmg]i?b|bytes|ms|km|kr|eur|usd|views|likes|points|steps)\b)/i;

/** The labels of a chart's axis or a calendar's week rise in equal steps. */
function isScale(text: string): boolean {
  const [first, second, ...rest] = text.split(' ').map(Number);
  const step = second - first;
  return (
    rest.length >= 2 && rest[0] === second + step && rest[1] === rest[0] + step
  );
}

function isPhone(match: TextMatch): boolean {
  const { text, after } = match;
  const digitCount = countDigits(text);
  if (digitCount < MIN_DIGIT_COUNT || digitCount > MAX_DIGIT_COUNT)
    return false;
  return (
    !matchesAny(OTHER_NUMBER_PATTERNS, text.replace('\n', ' ')) &&
    !isScale(text) &&
    !UNIT_PATTERN.test(after) &&
    (text.startsWith('+') || !OTHER_LABEL_PATTERN.test(getLabelText(match)))
  );
}

/** Rows of numbers are not one number: a wrapped one starts in a sentence. */
function isWrapped({ text, spans }: TextMatch): boolean {
  const [head, tail] = text.split('\n');
  return (
    (spans[0].start > 0 || /^[+(]/.test(head)) &&
    countDigits(head) < (head.startsWith('+') ? 11 : 10) &&
    countDigits(tail) >= 2
  );
}

function getConfidence(match: TextMatch): number {
  if (/^[+(]/.test(match.text) || PHONE_LABEL_PATTERN.test(getLabelText(match)))
    return 0.92;
  return countDigits(match.text) >= 10 ? 0.8 : 0.55;
}

export function findPhones(page: Page): Finding[] {
  return [
    ...findMatches(page, WRAPPED_PATTERN).filter(isWrapped),
    ...findMatches(page, ONE_LINE_PATTERN),
    ...findMatches(page, HYPHENATED_PATTERN),
    ...findMatches(page, FUSED_PATTERN),
  ]
    .filter(isPhone)
    .map((match) => ({
      type: 'phone',
      spans: match.spans,
      confidence: getConfidence(match),
    }));
}
