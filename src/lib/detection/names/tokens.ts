import { isCalendarWord } from '../text/dates';
import { foldText, hasAccents } from '../text/folding';
import type { TextLine } from '../text/layout';
import type { TextSpan } from '../text/spans';
import {
  classifyWord,
  isDictionaryWord,
  isListed,
  type WordClass,
} from './lexicon';

/** One word of a line, without its punctuation or possessive ending. */
export interface Token extends TextSpan {
  text: string;
  /** The folded text. */
  key: string;
  wordClass: WordClass | 'initial';
  letterCase: 'lower' | 'title' | 'upper';
}

// Tesseract's English model reads "š" and "ş" as "$".
const TOKEN_PATTERN =
  /[A-Za-zÀ-ÖØ-öø-ɏḀ-ỹ](?:[A-Za-zÀ-ÖØ-öø-ɏḀ-ỹ$]|-(?=[^\W\d_])|['’](?!(?:s|ll|d)\b)(?=\w))*/g;
const CLASS_PRIORITY: WordClass[] = [
  'givenName',
  'surname',
  'unknown',
  'ambiguous',
  'possibleSurname',
];

const CONTRACTION_PATTERN = /['’](?:t|m|re|ve)$/;
const SURNAME_PREFIX_PATTERN = /^(?:[od]'|mc)\w{3}/;
// Products have inner capitals. Names have them only after these prefixes.
const INNER_CAPITAL_PATTERN =
  /[a-z](?<!\b(?:Ma?c|D[aeiu]|L[ae]|Van|Fitz))[A-Z]|^[A-NP-Z][A-Z]+[a-z]/;
const WORD_PREFIX_PATTERN = /^(?:.|pre|non|multi|anti)$/i;

/** A hyphenated name is as good as its best part, unless it reads as a phrase. */
function classifyHyphenated(text: string, key: string): WordClass {
  const parts = text.split('-');
  const isPhrase =
    classifyWord(key.replace(/-/g, '')) === 'word' ||
    parts
      .slice(1)
      .some((part) => /^[a-z]{4,}$/.test(part) && isDictionaryWord(part));
  if (isPhrase) return 'word';
  const classes = key.split('-').map(classifyWord);
  const best =
    CLASS_PRIORITY.find((wordClass) => classes.includes(wordClass)) ?? 'word';
  if (best === 'givenName' || best === 'surname') return best;
  const hasUnknownPart = parts.some(
    (part) => !WORD_PREFIX_PATTERN.test(part) && !isDictionaryWord(part),
  );
  if (hasUnknownPart) return 'unknown';
  return classes.every((wordClass) => CLASS_PRIORITY.includes(wordClass))
    ? best
    : 'word';
}

/** Whether `text` is a first name and a surname whose space was not read. */
function isFusedName(text: string): boolean {
  const [first, last, ...rest] = text.split(/(?=[A-Z])/).map(foldText);
  return (
    last !== undefined &&
    rest.length === 0 &&
    classifyWord(first) === 'givenName' &&
    isListed('surnames', last)
  );
}

function classifyToken(text: string): Token['wordClass'] {
  if (text.length === 1) {
    return text === text.toLowerCase() ? 'stopWord' : 'initial';
  }
  if (CONTRACTION_PATTERN.test(text)) return 'stopWord';
  if (INNER_CAPITAL_PATTERN.test(text)) {
    return isFusedName(text) ? 'givenName' : 'word';
  }
  const key = foldText(text).replace(/\$/g, 's');
  if (SURNAME_PREFIX_PATTERN.test(key)) return 'surname';
  const wordClass = key.includes('-')
    ? classifyHyphenated(text, key)
    : classifyWord(key);
  if (isCalendarWord(key)) {
    return wordClass === 'word' || key.endsWith('day') ? 'word' : 'ambiguous';
  }
  // With its accents, it is not the English word that it folds to.
  return wordClass === 'word' && hasAccents(text) ? 'unknown' : wordClass;
}

function getLetterCase(text: string): Token['letterCase'] {
  if (text === text.toUpperCase()) return 'upper';
  return text[0] !== text[0].toLowerCase() ||
    /^(?:[ae]l-|d['’])[A-Z]/.test(text)
    ? 'title'
    : 'lower';
}

/** Engines read a sans-serif "I" as "l". Few non-words start with a real "l". */
function restoreCapitalI(text: string): string {
  const isMisread =
    /^l[a-zà-ž]{2,9}$/.test(text) && classifyWord(text) === 'unknown';
  return isMisread ? `I${text.slice(1)}` : text;
}

function isInsideIdentifier({ line: { text }, start, end }: TextSpan): boolean {
  const opening = text.slice(Math.max(start - 2, 0), start + 1);
  return (
    /[\d_@#\\=].$|[a-z]\.[a-z]/.test(opening) ||
    /^(?:[_@=]|\d(?!\d?:)|\.[a-z]|\(\S?\))/.test(text.slice(end, end + 3))
  );
}

/** The words of `line`, except those inside an identifier, path or file name. */
export function tokenizeLine(line: TextLine): Token[] {
  const tokens: Token[] = [];
  let match: RegExpExecArray | null;
  // Engines read the "O" of "O'Brien" as a zero.
  const lineText = line.text.replace(/\b0(?=['’][A-Z])/g, 'O');
  while ((match = TOKEN_PATTERN.exec(lineText))) {
    const start = match.index;
    const end = start + match[0].length;
    if (isInsideIdentifier({ line, start, end })) continue;
    const text = restoreCapitalI(match[0]);
    tokens.push({
      line,
      start,
      end,
      text,
      key: foldText(text),
      wordClass: classifyToken(text),
      letterCase: getLetterCase(text),
    });
  }
  return tokens;
}

export function hasClass(
  token: Token | undefined,
  ...wordClasses: Token['wordClass'][]
): boolean {
  return token !== undefined && wordClasses.includes(token.wordClass);
}

/** Whether `token` is no dictionary word, so that it is a name if anything is. */
export function isNameLike(token: Token | undefined): boolean {
  return hasClass(token, 'givenName', 'surname', 'unknown');
}
