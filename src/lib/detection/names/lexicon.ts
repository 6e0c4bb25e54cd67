import { foldText } from '../text/folding';
import packedLists from './data/wordLists.json';
import { EXTRA_BRANDS, INTERFACE_WORDS, STOP_WORDS } from './vocabulary';

type ListName = keyof typeof packedLists;

/** What a word is likely to be, from the word alone. */
export type WordClass =
  | 'givenName'
  | 'surname'
  /** In no list: often a name, sometimes a product or a misread word. */
  | 'unknown'
  /** A common word that is also a popular first name, such as "Mark". */
  | 'ambiguous'
  /** A word that could be a surname, such as "Baker" or "Hillhouse". */
  | 'possibleSurname'
  | 'word'
  | 'stopWord';

const INFLECTION_PATTERN = /(?:s|ed|ings?|ly)$/;
const DERIVED_WORD_PATTERN =
  /(?:tion|sion|ment|ness|[ai]ble|i[sz]ed?|i[sz]er|less|ology|ity|ify|ical|ous|ics?|ism|ware)s?$|^(?:un|re|pre|auto|multi|sub)\w+(?:ed|ing)$/;
const MIN_EMBEDDED_NAME_LENGTH = 4;
const MIN_COMPOUND_PART_LENGTH = 3;

const loadedLists: Partial<Record<ListName, Set<string>>> = {};

/** `key` is folded. Each list is unpacked on its first use. */
export function isListed(listName: ListName, key: string): boolean {
  loadedLists[listName] ??= new Set(packedLists[listName].split(','));
  return loadedLists[listName].has(key);
}

function isCommonKey(key: string): boolean {
  const stem = key.replace(INFLECTION_PATTERN, '');
  return (stem.length >= 3 ? [key, stem] : [key]).some(
    (form) => isListed('commonWords', form) || INTERFACE_WORDS.has(form),
  );
}

function isRareKey(key: string): boolean {
  return (
    isListed('rareWords', key) ||
    isListed('rareWords', key.replace(INFLECTION_PATTERN, ''))
  );
}

function isCompoundKey(key: string): boolean {
  const lastIndex = key.length - MIN_COMPOUND_PART_LENGTH;
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= lastIndex; index++) {
    if (isCommonKey(key.slice(0, index)) && isCommonKey(key.slice(index)))
      return true;
  }
  return false;
}

export function isCommonWord(word: string): boolean {
  const key = foldText(word);
  return STOP_WORDS.has(key) || isCommonKey(key);
}

export function isDictionaryWord(word: string): boolean {
  return isCommonWord(word) || isRareKey(foldText(word));
}

export function isBrand(text: string): boolean {
  const key = foldText(text);
  return EXTRA_BRANDS.has(key) || isListed('brands', key);
}

export function isPlace(text: string): boolean {
  return /^(?:USA?|UK|UAE)$/.test(text) || isListed('places', foldText(text));
}

/** `key` is one folded word. */
export function classifyWord(key: string): WordClass {
  if (STOP_WORDS.has(key)) return 'stopWord';
  if (INTERFACE_WORDS.has(key)) return 'word';
  const isGivenName = isListed('givenNames', key);
  if (isGivenName || isListed('surnames', key)) {
    if (!isListed('commonWords', key))
      return isGivenName ? 'givenName' : 'surname';
    return isListed('popularNames', key) ? 'ambiguous' : 'possibleSurname';
  }
  const isPronounceable = /[aeiouy]/.test(key) && !/(.)\1\1/.test(key);
  if (isCommonKey(key) || !isPronounceable) return 'word';
  return key.length <= 2 ||
    isRareKey(key) ||
    DERIVED_WORD_PATTERN.test(key) ||
    isCompoundKey(key)
    ? 'possibleSurname'
    : 'unknown';
}

function isNameKey(key: string): boolean {
  return ['givenName', 'surname'].includes(classifyWord(key));
}

function startsOrEndsWithName(key: string): boolean {
  for (let length = MIN_EMBEDDED_NAME_LENGTH; length < key.length; length++) {
    const isPopular = [key.slice(0, length), key.slice(-length)].some(
      (part) => isListed('popularNames', part) && !isCommonKey(part),
    );
    if (isPopular) return true;
  }
  return key.length > 6 && isListed('surnames', key.slice(1));
}

/** Whether an identifier such as "anna_k92" or "jsmithson" holds a listed name. */
export function containsName(identifier: string): boolean {
  return foldText(identifier)
    .split(/[^a-z]+/)
    .filter((key) => key.length >= MIN_EMBEDDED_NAME_LENGTH)
    .some(
      (key) =>
        isNameKey(key) ||
        (!isDictionaryWord(key) &&
          startsOrEndsWithName(key.replace(/^(?:the|real)/, ''))),
    );
}
