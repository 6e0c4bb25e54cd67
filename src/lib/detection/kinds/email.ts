import { createFindings, type Finding } from '../finding';
import { isCommonWord } from '../names/lexicon';
import { defineField, findFieldValues } from '../text/labels';
import type { Page } from '../text/page';
import { getNextLine } from '../text/paragraphs';
import { findMatches, type TextMatch } from '../text/patterns';
import { extendWrappedValue } from '../text/wrapping';

const CHARACTER = String.raw`[^\s@<>()[\]"'“”‘=:,;|]`;
// The start of a mailbox may be on the line above, or behind a misread space.
const MAILBOX_START = String.raw`\w[\w.]*[._+-]\n(?<![^a-z.][a-z]+\.\n)|[a-z\d]+\. (?=[a-z\d]+@)(?<!\w \w+\. )`;
const MAILBOX = String.raw`(?<!${CHARACTER}|@)(?:${MAILBOX_START})?${CHARACTER}+(?:'\w+)?`;
const KNOWN_ENDING = String.raw`(?:com|org|net|edu)\b`;
const AT_SIGN = String.raw`(?:\s?@\s?(?=[\w-]+\.${KNOWN_ENDING})|@)`;
const DOMAIN = String.raw`${CHARACTER}*(?: ?\.?\s?${KNOWN_ENDING})?(?<![^.]\.|[!?])`;
const CANDIDATE_PATTERN = new RegExp(MAILBOX + AT_SIGN + DOMAIN, 'g');

const EMAIL_PATTERN = /^[^@]+@[^@]+\.[^@]{2,}$/;
const MISREAD_EMAIL_PATTERN =
  /\w{2}@(?:(?:[a-z][\w-]*)?(?:\.{2,}|…)|[\w-]{3,} ?com|gmail|outlook)$/i;
const NOT_EMAIL_PATTERN =
  /@[\^~v]?[\dlO]+(?:\.[\dlOx]+)+(?:-[\w.]+)?\W*$|@\dx\.|^git@/;
const COMMON_ENDING_PATTERN = /\.(?:com|org|net|edu|gov|io|co\.\w\w)$/i;

const EMAIL_FIELD = defineField(
  'e-?mail(?: address)?',
  /[\w.+&©®-]{6,}\.(?:com|org|net|edu)\b(?![@/])/,
);

function isDomainTail(head: string, tail: string): boolean {
  if (!/^[a-z.][a-z\d.-]*$/i.test(tail) || COMMON_ENDING_PATTERN.test(head))
    return false;
  if (COMMON_ENDING_PATTERN.test(head + tail)) return true;
  const isHeadComplete = /@.+\.[a-z]{2,}\.?$/i.test(head);
  return /\.[a-z]{2,}$/.test(tail) || (!isHeadComplete && !isCommonWord(tail));
}

/** Adds the line above, when a narrow column has broken the mailbox name. */
function extendMailbox(match: TextMatch): TextMatch {
  const [{ line, start }] = match.spans;
  const { above } = line;
  const isBroken =
    start === 0 &&
    above &&
    getNextLine(above) === line &&
    above.rect.w >= line.rect.w &&
    /^[a-z\d]+[._+-][a-z\d._+-]*$/.test(above.text);
  return isBroken
    ? {
        ...match,
        spans: [
          { line: above, start: 0, end: above.text.length },
          ...match.spans,
        ],
      }
    : match;
}

function isEmail({ text, before, after }: TextMatch): boolean {
  const isUrlPassword = /:\/\/\S*:$/.test(before);
  const isShellPrompt = /^:[~/]/.test(after);
  return (
    (EMAIL_PATTERN.test(text) || MISREAD_EMAIL_PATTERN.test(text)) &&
    /\w\s?@\s?[\w.]/.test(text) &&
    !NOT_EMAIL_PATTERN.test(text) &&
    !isShellPrompt &&
    !isUrlPassword
  );
}

export function findEmails(page: Page): Finding[] {
  const emails = findMatches(page, CANDIDATE_PATTERN)
    .map((match) => extendWrappedValue(match, isDomainTail))
    .filter(isEmail)
    .map(extendMailbox);
  const completeEmails = emails.filter(({ text }) =>
    /\.\s?[a-z]{2,}$/i.test(text),
  );
  return [
    ...createFindings('email', 0.95, completeEmails),
    ...createFindings('email', 0.6, emails),
    ...createFindings('email', 0.8, findFieldValues(page, EMAIL_FIELD)),
  ];
}
