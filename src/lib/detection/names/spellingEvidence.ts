import { isCalendarWord } from '../text/dates';
import { foldText, hasAccents } from '../text/folding';
import { getSpanText, getTextAfter, getTextBefore } from '../text/spans';
import type { NameCandidate } from './candidates';
import { isBrand, isCommonWord, isListed, isPlace } from './lexicon';
import { hasClass, isNameLike, type Token } from './tokens';
import { NON_PERSON_SUFFIXES, PLACE_PREFIXES } from './vocabulary';

const SINGLE_WORD_SCORES: Partial<Record<Token['wordClass'], number>> = {
  givenName: 0.4,
  surname: 0.35,
  unknown: 0.25,
  ambiguous: 0.25,
  possibleSurname: 0.03,
};

function scoreSingleWord({ text, key, wordClass, letterCase }: Token): number {
  let score = SINGLE_WORD_SCORES[wordClass] ?? -1;
  if (wordClass === 'givenName' && isListed('popularNames', key)) score += 0.2;
  else if (wordClass === 'givenName' && key.length >= 5) score += 0.05;
  if (wordClass === 'ambiguous' && isListed('classicNames', key)) score += 0.15;
  if (hasAccents(text) && key.length > 3) score += 0.15;
  // Icons and photos are misread as short words, and acronyms are short too.
  if (key.length <= 2) return score - (letterCase === 'title' ? 0.35 : 1);
  if (letterCase === 'upper') return score - (key.length <= 4 ? 0.4 : 0.15);
  const isDoubtful =
    key.length === 3 && !isListed('popularNames', key) && !isCommonWord(key);
  return isDoubtful ? score - 0.15 : score;
}

function scoreFullName(tokens: Token[]): number {
  const words = tokens.filter((token) => !hasClass(token, 'initial'));
  const [first, ...rest] = words;
  if (!words.some(({ key }) => key.length >= 3))
    return rest.length > 0 ? 0.15 : -1;
  if (rest.length === 0) {
    const hasFullStop = tokens.some(
      (token) => token !== first && getTextAfter(token).startsWith('.'),
    );
    const score = scoreSingleWord(first) + (hasFullStop ? 0.3 : 0.05);
    const isInitialAndSurname =
      hasFullStop && first !== tokens[0] && isListed('surnames', first.key);
    return isInitialAndSurname ? Math.max(score, 0.55) : score;
  }
  const hasListedName = words.some(
    (token) => token.key.length >= 3 && hasClass(token, 'givenName', 'surname'),
  );
  if (hasClass(first, 'word')) return isNameLike(rest[0]) ? 0 : -0.2;
  if (hasClass(first, 'givenName')) {
    if (rest.some(isNameLike)) return hasListedName ? 0.85 : 0.55;
    const score = scoreSingleWord({ ...first, letterCase: 'title' });
    if (isListed('surnames', rest[0].key)) return score + 0.25;
    return score + (hasClass(rest[0], 'word') ? -0.1 : 0.08);
  }
  if (hasClass(first, 'ambiguous')) {
    if (rest.some(isNameLike)) return 0.7;
    if (hasClass(rest[0], 'word')) return 0.1;
    return rest.every(({ key }) => isListed('surnames', key)) ? 0.5 : 0.3;
  }
  if (words.filter(isNameLike).length >= 2) return hasListedName ? 0.7 : 0.5;
  if (hasListedName) return 0.45;
  if (isNameLike(first) && isListed('surnames', rest[0].key)) return 0.38;
  return words.some(isNameLike) ? 0.3 : 0.1;
}

function isNonPerson(candidate: NameCandidate): boolean {
  const { tokens, leadingTokens, trailingTokens } = candidate;
  const last = tokens[tokens.length - 1];
  const isSurname =
    (hasClass(tokens[0], 'ambiguous') || !isCommonWord(tokens[0].key)) &&
    isListed('surnames', last.key);
  return (
    (tokens.length > 1 && NON_PERSON_SUFFIXES.has(last.key) && !isSurname) ||
    trailingTokens
      .slice(0, 2)
      .some(({ key }) => NON_PERSON_SUFFIXES.has(key)) ||
    [...leadingTokens.slice(-1), ...tokens.slice(0, -1).slice(0, 1)].some(
      ({ key }) => PLACE_PREFIXES.has(key),
    )
  );
}

function isDate(candidate: NameCandidate): boolean {
  return (
    candidate.tokens.every(({ key }) => isCalendarWord(key)) &&
    (candidate.tokens.length > 1 ||
      /(?:\d\w{0,2}\.?|\b(?:in|on|of|since|until|last|next|this)) ?$/.test(
        getTextBefore(candidate),
      ) ||
      /^[.,]? ?(?:\w{3} )?\d(?!\d?:)/.test(getTextAfter(candidate)))
  );
}

/** Whether other capitalised words make it part of a title or product name. */
function isInsideTitle({
  leadingTokens,
  trailingTokens,
}: NameCandidate): boolean {
  // The first word of a sentence is capitalised anyway.
  return [...leadingTokens.slice(1), ...trailingTokens.slice(0, 1)].some(
    (token) =>
      hasClass(token, 'word') &&
      token.key.length >= 3 &&
      !isCalendarWord(token.key),
  );
}

/** Places and brands share their names with people, some more often than others. */
function getNamesakePenalty(candidate: NameCandidate): number {
  const key = foldText(getSpanText(candidate));
  if (isPlace(key) || isBrand(key)) {
    if (isListed('popularNames', key)) return 0.2;
    return isListed('givenNames', key) || isListed('surnames', key) ? 0.3 : 0.7;
  }
  const [first, ...rest] = candidate.tokens;
  if (
    candidate.tokens.some(
      (token) => hasClass(token, 'unknown') && isBrand(token.key),
    )
  )
    return 0.5;
  const hasSurname = rest.some((token) =>
    hasClass(token, 'surname', 'givenName'),
  );
  return !hasSurname && (isPlace(first.key) || isBrand(first.key)) ? 0.2 : 0;
}

/** How much the words of `candidate` look like a name, from -1 to 1. */
export function scoreSpelling(candidate: NameCandidate): number {
  if (isDate(candidate)) return -1;
  const { tokens } = candidate;
  let score =
    tokens.length === 1 ? scoreSingleWord(tokens[0]) : scoreFullName(tokens);
  if (tokens[0].letterCase === 'lower') score -= 0.3;
  if (isNonPerson(candidate)) score -= 0.6;
  else if (isInsideTitle(candidate)) score -= 0.2;
  return score - getNamesakePenalty(candidate);
}
