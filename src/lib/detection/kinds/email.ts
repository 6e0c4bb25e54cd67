import { createFindings, type Finding } from '../finding';
import { isCommonWord } from '../names/lexicon';
import { defineField, findFieldValues } from '../text/labels';
import type { Page } from '../text/page';
import { findMatches, type TextMatch } from '../text/patterns';
import { extendWrappedValue } from '../text/wrapping';

// Engines sometimes put a space beside the @ or a full stop.
const CANDIDATE_PATTERN =
  /(?<![^\s<>()[\]"'“‘=:,;|])(?:\w+[._+-]\n|[a-z\d]+\. (?=[a-z\d]+@))?[^\s@<>()[\]"'“‘=:,;|]+(?:'\w+)?(?:@|\s?@ ?(?=[\w-]+\.(?:com|org|net|edu)\b))[^\s@<>()[\]"'”,;:]*(?: ?\.? ?(?:com|org|net|edu)\b)?/g;
const EMAIL_PATTERN = /^[^@]+@[^@]+\.[^@]{2,}$/;
const MISREAD_EMAIL_PATTERN =
  /\w{2}@(?:(?:[a-z][\w-]*)?(?:\.{2,}|…)|[\w-]{3,} ?com|gmail|outlook)$/i;
const NOT_EMAIL_PATTERN =
  /@[\^~v]?\d+(?:\.[\dx]+)+(?:-[\w.]+)?\W*$|@\dx\.|^git@/;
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

function isEmail({ text, after }: TextMatch): boolean {
  const isShellPrompt = /^:[~/]/.test(after);
  return (
    (EMAIL_PATTERN.test(text) || MISREAD_EMAIL_PATTERN.test(text)) &&
    /\w\s?@\s?[\w.]/.test(text) &&
    !NOT_EMAIL_PATTERN.test(text) &&
    !isShellPrompt
  );
}

export function findEmails(page: Page): Finding[] {
  const emails = findMatches(page, CANDIDATE_PATTERN)
    .map((match) => extendWrappedValue(match, isDomainTail))
    .filter(isEmail);
  return [
    ...createFindings('email', 0.95, emails),
    ...createFindings('email', 0.8, findFieldValues(page, EMAIL_FIELD)),
  ];
}
