import { createFindings, type Finding } from '../finding';
import { isDictionaryWord } from '../names/lexicon';
import { defineField, findFieldValues, getLabelText } from '../text/labels';
import type { Page } from '../text/page';
import { findMatches, matchesAny, type TextMatch } from '../text/patterns';
import { isRandomText, splitIdentifier } from '../text/randomness';
import { getTextAfter } from '../text/spans';
import { extendWrappedValue, isOpaqueTail } from '../text/wrapping';

const VENDOR_KEY_PATTERN =
  /\b(?:[spr]k[_ ](?:live|test)[_ ]|sk-|gh[pousr][_ ]|github_pat_|glpat-|xox[abps]-|whsec_|npm_(?=\w*\d)|A[KS]IA|AIza|eyJ)[^\s"',;]{8,}/g;
const URL_PASSWORD_PATTERN = /:\/\/[^\s:/@]*:([^\s/]+)(?=@)/g;
const PRODUCT_KEY_PATTERN =
  /\b(?=\S*\d[A-Z])[A-Z\d]{4,6}(?:-\n?[A-Z\d]{4,6}){3,}\b/g;
// With its prefix, when a line break or a misread underscore has cut that off.
const LONG_TOKEN_PATTERN =
  /(?<![\w+/@-])(?:[\w-]+[-_]\s|(?<==)[\w-]{1,8} )?\w[\w+/@-]{19,}(?:\.[\w-]{8,})*=*/g;
// Upper and lower case, a digit and a symbol: what sign-up forms demand.
const STRONG_PASSWORD_PATTERN =
  /(?<!\S)(?=\S*[a-z]{2})(?=\S*[A-Z])(?=\S*\d)(?=\w+[!#$%&*^](?!!))[\w!#$%&*^]{9,}(?!\S)/g;
const DIGEST_LABEL_PATTERN =
  /\b(?:commit|sha\d*|md5|digest|checksum|hash|revision|build|tracking(?: number)?)\W*$/i;

const PASSWORD_FIELD = defineField(
  `pass(?:word|wd|phrase|wort)?, pwd?, psk, contrase[nñ]a, mot de passe, senha,
   secret, bearer, (?:api|access|secret|private|shared|security|network|licen[cs]e)[ _-]?key`,
  /[^\s"'“”`]{5,}/,
);
// These two words have other meanings, so their value must be long.
const KEY_FIELD = defineField('key, token', /[^\s"'“”`]{12,}/);
// Engines read "CVV" as "cw".
const PIN_FIELD = defineField(
  'c(?:vv|vc|v?wv?)2?, csc, pin, puk',
  /\d{3,8}\b(?![.,:/]\d)/,
);
const CARD_CODE_FIELD = defineField('security code', /\d{3}(?![ -]?\d)/);
const RECOVERY_PHRASE_FIELD = defineField(
  '(?:recovery|seed|backup) (?:phrase|words), mnemonic',
  /[a-z]{3,8}(?:\s[a-z]{3,8}){11,23}\b/,
);

// "Password" is also followed by prose, by other labels and by source code.
const NOT_PASSWORD_PATTERNS = {
  symbols: /^(?!.*[a-z\d]{2})/i,
  misreadBullets: /^[eo*•.]+$/,
  pathOrPlaceholder: /^(?:https?:|[$<{[(~/])/,
  sourceCode: /\w\(|^(?:string|false|undefined|required)$/i,
  dateOrTime: /^\d+[:/-]\d\d\b/,
  email: /@.+\.[a-z]{2,}$/,
};
const ASSIGNMENT_PATTERN = /(?:pass\w*|pwd?|secret)["']? ?(is|[:=])\s?["']?$/i;
const PASSPHRASE_PATTERN = /^\w*[a-z][A-Z#$%&*]|-\w+-/;

function isPassword({ text, before, after }: TextMatch): boolean {
  const value = text.replace(/[.,;:!?)]+$/, '');
  if (matchesAny(NOT_PASSWORD_PATTERNS, value)) return false;
  if (/\d/.test(value) || isRandomText(value)) return value.length >= 6;
  const operator = ASSIGNMENT_PATTERN.exec(before)?.[1];
  const isLastWord = /^["']?(?:\n|$)/.test(after) && !text.endsWith(':');
  if (splitIdentifier(value).length === 1 && isDictionaryWord(value)) {
    return isLastWord && (operator === ':' || operator === '=');
  }
  return (
    operator !== undefined || (isLastWord && PASSPHRASE_PATTERN.test(value))
  );
}

/** Engines split a long key at its underscores and at wide letter gaps. */
function extendSplitKey(match: TextMatch): TextMatch {
  const span = match.spans[match.spans.length - 1];
  const piece = /^ ?[^\s"'“”,;]+/.exec(getTextAfter(span))?.[0];
  if (!piece || !(isRandomText(piece) || /^ ?_|^ ?[\da-f]{4,}$/.test(piece)))
    return match;
  const spans = [
    ...match.spans.slice(0, -1),
    { ...span, end: span.end + piece.length },
  ];
  return extendSplitKey({ ...match, text: match.text + piece, spans });
}

function extendKey(match: TextMatch): TextMatch {
  const wholeLineMatch = extendSplitKey(match);
  const wrappedMatch = extendWrappedValue(wholeLineMatch, isOpaqueTail);
  return wrappedMatch === wholeLineMatch
    ? wrappedMatch
    : extendKey(wrappedMatch);
}

export function findSecrets(page: Page): Finding[] {
  const keys = [
    ...findMatches(page, VENDOR_KEY_PATTERN),
    ...findFieldValues(page, PASSWORD_FIELD).filter(isPassword),
    ...findFieldValues(page, KEY_FIELD).filter(isPassword),
  ];
  const randomTokens = findMatches(page, LONG_TOKEN_PATTERN).filter(
    (match) =>
      isRandomText(match.text) &&
      !DIGEST_LABEL_PATTERN.test(getLabelText(match)),
  );
  return [
    ...createFindings('secret', 0.97, [
      ...keys.map(extendKey),
      ...findMatches(page, URL_PASSWORD_PATTERN),
      ...[PIN_FIELD, CARD_CODE_FIELD, RECOVERY_PHRASE_FIELD].flatMap((field) =>
        findFieldValues(page, field),
      ),
    ]),
    ...createFindings('secret', 0.82, [
      ...randomTokens.map(extendKey),
      ...findMatches(page, PRODUCT_KEY_PATTERN),
      ...findMatches(page, STRONG_PASSWORD_PATTERN),
    ]),
  ];
}
