import { isCalendarWord } from '../text/dates';
import { foldText } from '../text/folding';
import type { TextLine } from '../text/layout';
import type { TextSpan } from '../text/spans';
import { classifyWord, isDictionaryWord, type WordClass } from './lexicon';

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

function classifyToken(text: string): Token['wordClass'] {
  if (text.length === 1)
    return text === text.toLowerCase() ? 'stopWord' : 'initial';
  if (/['’](?:t|m|re|ve)$/.test(text)) return 'stopWord';
  const key = foldText(text).replace(/\$/g, 's');
  if (isCalendarWord(key))
    return classifyWord(key) === 'word' || /day$/.test(key)
      ? 'word'
      : 'ambiguous';
  if (
    /[a-z][A-Z]|^[A-NP-Z][A-Z]+[a-z]/.test(
      text.replace(/\b(?:Ma?c|D[aeiu]|L[ae]|Van|Fitz)(?=[A-Z])/g, ''),
    )
  )
    return 'word';
  if (/^(?:[od]'|mc)\w{3}/.test(key)) return 'surname';
  const wordClass = key.includes('-')
    ? classifyHyphenated(text, key)
    : classifyWord(key);
  // With its accents, it is not the English word that it folds to.
  return wordClass === 'word' && /[À-ɏ]/.test(text) ? 'unknown' : wordClass;
}

/** A hyphenated name is as good as its best part, unless it reads as a phrase. */
function classifyHyphenated(text: string, key: string): WordClass {
  if (classifyWord(key.replace(/-/g, '')) === 'word') return 'word';
  const classes = key.split('-').map(classifyWord);
  const best =
    CLASS_PRIORITY.find((wordClass) => classes.includes(wordClass)) ?? 'word';
  const hasWordTail = text
    .split('-')
    .slice(1)
    .some((part) => /^[a-z]{4,}$/.test(part) && isDictionaryWord(part));
  if (hasWordTail) return 'word';
  if (best === 'givenName' || best === 'surname') return best;
  if (
    !key
      .split('-')
      .every(
        (part) =>
          /^(?:.|pre|non|multi|anti)$/.test(part) || isDictionaryWord(part),
      )
  )
    return 'unknown';
  return classes.includes('word') || classes.includes('stopWord')
    ? 'word'
    : best;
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

/** The words of `line`, except those inside an identifier, path or file name. */
export function tokenizeLine(line: TextLine): Token[] {
  const tokens: Token[] = [];
  let match: RegExpExecArray | null;
  while ((match = TOKEN_PATTERN.exec(line.text))) {
    const start = match.index;
    const end = start + match[0].length;
    if (/[\d_@#\\=]/.test(line.text.charAt(start - 1))) continue;
    if (
      /^[a-z]\.[a-z]$/.test(line.text.slice(Math.max(start - 2, 0), start + 1))
    )
      continue;
    if (
      /^(?:[_@=]|\d(?!\d?:)|\.[a-z]|\(\S?\))/.test(
        line.text.slice(end, end + 3),
      )
    )
      continue;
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
