import { isCalendarWord } from '../text/dates';
import { fillsLine, getTextAfter, type TextSpan } from '../text/spans';
import { isDictionaryWord, isListed, isPlace } from './lexicon';
import { hasClass, isNameLike, type Token } from './tokens';
import { CONTACT_LABELS, NAME_PARTICLES } from './vocabulary';

/** Adjacent words that could be one name. */
export interface NameCandidate extends TextSpan {
  /** Without particles. */
  tokens: Token[];
  /** The other words of the same capitalised phrase. */
  leadingTokens: Token[];
  trailingTokens: Token[];
}

const MAX_NAME_WORDS = 5;

function getGapText(left: Token, right: Token): string {
  return left.line.text.slice(left.end, right.start);
}

function areAdjacent(left: Token, right: Token): boolean {
  const gap = getGapText(left, right);
  if (hasClass(left, 'initial')) return /^\.? ?$/.test(gap);
  // Directories print "Surname, Given".
  if (gap === ', ') {
    return (
      fillsLine({ ...left, end: right.end }) &&
      !isListed('popularNames', left.key) &&
      hasClass(right, 'givenName', 'ambiguous') &&
      !isPlace(right.key)
    );
  }
  // Tickets print SURNAME/GIVEN.
  return (
    gap === ' ' ||
    (gap === '/' && left.letterCase === 'upper' && left.key.length > 1)
  );
}

function isParticle(token: Token | undefined): boolean {
  return (
    token !== undefined &&
    NAME_PARTICLES.has(token.key) &&
    !hasClass(token, 'initial')
  );
}

/** People save a second number as "Anna Work". */
function isContactLabel({ key }: Token, previous: Token | undefined): boolean {
  return (
    CONTACT_LABELS.has(key) &&
    previous !== undefined &&
    isListed('popularNames', previous.key)
  );
}

/** Splits `tokens` into the runs of adjacent ones that pass `isMember`. */
function findRuns(
  tokens: Token[],
  isMember: (token: Token, index: number) => boolean,
): Token[][] {
  const runs: Token[][] = [];
  let previous: Token | undefined;
  for (const token of tokens.filter(isMember)) {
    if (previous && areAdjacent(previous, token))
      runs[runs.length - 1].push(token);
    else runs.push([token]);
    previous = token;
  }
  return runs;
}

function canStartName(token: Token, next: Token | undefined): boolean {
  if (hasClass(token, 'initial')) {
    return (
      next !== undefined &&
      (getGapText(token, next).startsWith('.') || next.letterCase === 'upper')
    );
  }
  if (isParticle(token) && token.key.length > 1 && token.key !== 'do') {
    if (isNameLike(next) || isParticle(next)) return true;
  }
  if (token.letterCase === 'lower') return false;
  // Two capitals before a name are the initials in its avatar.
  if (
    token.letterCase === 'upper' &&
    token.key.length <= 2 &&
    next?.letterCase !== 'upper'
  )
    return false;
  // A rare word that opens a sentence is no part of the name after it.
  if (
    hasClass(token, 'possibleSurname') &&
    token.start === 0 &&
    token.key.length > 2 &&
    !isListed('givenNames', token.key)
  ) {
    return !(
      next &&
      getGapText(token, next) === ' ' &&
      isListed('popularNames', next.key) &&
      isDictionaryWord(token.key)
    );
  }
  return !hasClass(token, 'word', 'stopWord');
}

function canContinueName(
  name: Token[],
  token: Token,
  next: Token | undefined,
): boolean {
  if (hasClass(token, 'initial')) return token.text !== 'I';
  if (isParticle(token)) return true;
  const previous = name[name.length - 1];
  if (token.letterCase === 'upper' && previous.letterCase === 'title') {
    return token.key.length > 3 && isNameLike(token);
  }
  // Any word can be a surname, but only a first name vouches for it.
  if (hasClass(token, 'word')) {
    return (
      name.length === 1 &&
      hasClass(previous, 'givenName', 'ambiguous') &&
      (!next || isNameLike(next)) &&
      !isCalendarWord(token.key)
    );
  }
  // Many East Asian names are spelled like "an", "he" and "so".
  const isShortName =
    token.key.length === 2 &&
    token.letterCase === 'title' &&
    isNameLike(previous) &&
    getTextAfter(token) === '';
  return isShortName || !hasClass(token, 'stopWord');
}

function createCandidate(
  phrase: Token[],
  from: number,
  to: number,
): NameCandidate {
  const words = phrase.slice(from, to);
  return {
    line: words[0].line,
    start: words[0].start,
    end: words[words.length - 1].end,
    tokens: words.filter(
      (token, index) =>
        !isParticle(token) ||
        token.letterCase !== 'lower' ||
        index === words.length - 1 ||
        token.key === 'ben',
    ),
    leadingTokens: phrase.slice(0, from),
    trailingTokens: phrase
      .slice(to)
      .filter(({ letterCase }) => letterCase !== 'lower'),
  };
}

function isBlockHeading({ line, start }: Token): boolean {
  return (
    start === 0 &&
    (!line.above || line.baseline - line.above.baseline > 3 * line.capHeight)
  );
}

function splitPhrase(phrase: Token[]): NameCandidate[] {
  const candidates: NameCandidate[] = [];
  for (let from = 0; from < phrase.length; from++) {
    if (!canStartName(phrase[from], phrase[from + 1])) continue;
    let to = from + 1;
    while (
      to < phrase.length &&
      canContinueName(phrase.slice(from, to), phrase[to], phrase[to + 1])
    )
      to++;
    while (to > from + 1 && phrase[to - 1].letterCase === 'lower') to--;
    candidates.push(createCandidate(phrase, from, to));
    from = to - 1;
  }
  // A display name can be any words at all; only its position can show it.
  const couldBeDisplayName =
    phrase.length === 2 &&
    phrase.every(
      (token) => token.letterCase === 'title' && !hasClass(token, 'stopWord'),
    );
  return couldBeDisplayName &&
    hasClass(phrase[0], 'word') &&
    isBlockHeading(phrase[0])
    ? [...candidates, createCandidate(phrase, 0, 2)]
    : candidates;
}

/** The possible names among the `tokens` of one line. */
export function findNameCandidates(tokens: Token[]): NameCandidate[] {
  const capitalized = findRuns(
    tokens,
    (token, index) =>
      (token.letterCase !== 'lower' || isParticle(token)) &&
      !isContactLabel(token, tokens[index - 1]),
  );
  const isSurnameOfPair = (token: Token): boolean =>
    tokens.length === 2 &&
    token === tokens[1] &&
    isNameLike(tokens[0]) &&
    isListed('surnames', token.key);
  const lowerCase = findRuns(
    tokens,
    (token) =>
      token.letterCase === 'lower' &&
      (isNameLike(token) || isSurnameOfPair(token)),
  );
  return [
    ...capitalized.flatMap(splitPhrase),
    ...lowerCase.map((run) => createCandidate(run, 0, run.length)),
  ].filter((candidate) => candidate.tokens.length <= MAX_NAME_WORDS);
}
