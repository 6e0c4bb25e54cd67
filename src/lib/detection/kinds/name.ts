import { getCenter } from '@/lib/geometry/rect';
import { type Finding, isSpanInFinding } from '../finding';
import { findNameCandidates, type NameCandidate } from '../names/candidates';
import {
  isMidSentence,
  isSentenceSubject,
  scoreCues,
} from '../names/cueEvidence';
import { isListed } from '../names/lexicon';
import { createNameFieldTest } from '../names/nameFields';
import { areSimilarWords, getNameWords } from '../names/people';
import { scorePosition } from '../names/positionEvidence';
import { scoreSpelling } from '../names/spellingEvidence';
import {
  hasClass,
  isNameLike,
  type Token,
  tokenizeLine,
} from '../names/tokens';
import { isMostlyInside } from '../regions';
import { createPeerCounter } from '../text/columns';
import type { TextLine } from '../text/layout';
import type { Page } from '../text/page';
import { getNextLine } from '../text/paragraphs';
import {
  areListedTogether,
  fillsLine,
  getSpanText,
  getTextAfter,
  isAtLineEnd,
  isAtLineStart,
  type TextSpan,
} from '../text/spans';

interface ScoredCandidate extends NameCandidate {
  score: number;
}

// Just under 0.5, so that sums of weights that should reach it do.
const MIN_SCORE = 0.49;
const MAX_CONFIDENCE = 0.9;

/** In another language most words are unknown, and that says nothing about one. */
function isOtherLanguage(tokens: Token[]): boolean {
  const words = tokens.filter(
    ({ letterCase, key }) => letterCase === 'lower' && key.length >= 4,
  );
  return (
    words.length >= 4 && words.filter(isNameLike).length > 0.5 * words.length
  );
}

/** Engines read short words into the texture of photos. */
function isPhotoNoise({ line }: NameCandidate, { pictures }: Page): boolean {
  return (
    !/[a-z]{4}|[A-Z]{6}/.test(line.text) && isMostlyInside(line.rect, pictures)
  );
}

/** Without a photo, an avatar shows the initials of the name beside it. */
function hasInitialsBadge(candidate: NameCandidate): boolean {
  const {
    line,
    tokens: [first],
  } = candidate;
  return (
    isAtLineStart(candidate) &&
    (isNameLike(first) || hasClass(first, 'ambiguous')) &&
    [line.left, line.above, line.below?.left].some(
      (badge) =>
        badge &&
        /^[A-Z]{1,2}$/.test(badge.text) &&
        badge.text[0] === first.key[0].toUpperCase(),
    )
  );
}

function hasPrice({ right, below }: TextLine): boolean {
  return [right, below].some((line) => line && /^[$€£]\d/.test(line.text));
}

/** A capital inside a sentence marks a proper noun, and so does being its subject. */
function scoreSentenceRole(candidate: NameCandidate): number {
  const [first] = candidate.tokens;
  if (first.letterCase !== 'title') return 0;
  if (isMidSentence(candidate)) return 0.25;
  return !hasClass(first, 'possibleSurname', 'word') &&
    isSentenceSubject(candidate)
    ? 0.15
    : 0;
}

function scoreCandidates(
  page: Page,
  otherFindings: Finding[],
): ScoredCandidate[] {
  const tokensByLine = page.lines.map((line) =>
    tokenizeLine(line).filter(
      (token) =>
        !otherFindings.some((finding) => isSpanInFinding(token, finding)),
    ),
  );
  const distrustsUnknownWords = isOtherLanguage(tokensByLine.flat());
  const isFieldValue = createNameFieldTest(page);
  const addresseeLines = otherFindings
    .filter(({ type, spans }) => type === 'address' && isAtLineStart(spans[0]))
    .map(({ spans }) => spans[0].line.above);

  return tokensByLine.flatMap(findNameCandidates).map((candidate) => {
    const { tokens, line } = candidate;
    let score =
      scoreSpelling(candidate) +
      scoreCues(candidate) +
      scorePosition(candidate, page);
    if (isFieldValue(candidate)) score += 0.4;
    if (addresseeLines.includes(line) && tokens.length > 1) score += 0.25;
    score += scoreSentenceRole(candidate);
    if (!tokens.some(({ key }) => isListed('popularNames', key))) {
      if (distrustsUnknownWords) score -= 0.3;
      if (hasPrice(line) && !tokens.some((token) => hasClass(token, 'surname')))
        score -= 0.15;
    }
    if (isPhotoNoise(candidate, page)) score -= 0.3;
    if (hasInitialsBadge(candidate)) score += 0.25;
    return { ...candidate, score };
  });
}

function isRowTitle(span: TextSpan): boolean {
  return (
    isAtLineStart(span) &&
    (isAtLineEnd(span) || /^:|^ \W*[\d@]/.test(getTextAfter(span)))
  );
}

/** Raises the candidates that repeat a sure name, or share its list or column. */
function addPeerEvidence(
  candidates: ScoredCandidate[],
  knownWords: string[],
): ScoredCandidate[] {
  const sureNames = candidates.filter(({ score }) => score >= MIN_SCORE);
  const nameWords = [
    ...new Set([
      ...knownWords,
      ...sureNames.map(getSpanText).flatMap(getNameWords),
    ]),
  ];
  const isKnown = (token: Token): boolean =>
    isNameLike(token)
      ? nameWords.some((word) => areSimilarWords(word, token.key))
      : hasClass(token, 'initial') || nameWords.includes(token.key);
  const countPeers = createPeerCounter(sureNames.filter(isRowTitle));

  return candidates.map((candidate) => {
    if (sureNames.includes(candidate)) return candidate;
    let { score } = candidate;
    if (candidate.tokens.every(isKnown))
      score += candidate.tokens.some(isNameLike) ? 0.6 : 0.3;
    if (sureNames.some((name) => areListedTogether(name, candidate)))
      score += 0.3;
    const isPlainWord =
      score < 0.4 &&
      candidate.tokens.length === 1 &&
      hasClass(candidate.tokens[0], 'possibleSurname');
    if (isRowTitle(candidate) && !isPlainWord)
      score += 0.15 * Math.min(countPeers(candidate), 2);
    return { ...candidate, score };
  });
}

/** The surname, or the rest of a broken word, that `name` wraps onto. */
function findWrappedPart(name: NameCandidate): TextSpan[] {
  const nextLine = getNextLine(name.line);
  if (!nextLine || getTextAfter(name) !== '') return [];
  const [next] = tokenizeLine(nextLine);
  if (next?.start !== 0 || /^[:\w]/.test(getTextAfter(next))) return [];
  const { key } = name.tokens[name.tokens.length - 1];
  const isRestOfWord =
    next.letterCase === 'lower' && isListed('surnames', key + next.key);
  // Under an avatar, a name is centred on two lines.
  const isCaption =
    fillsLine(name) &&
    fillsLine(next) &&
    !getNextLine(nextLine) &&
    Math.abs(getCenter(name.line.rect).x - getCenter(nextLine.rect).x) <
      name.line.capHeight / 4;
  const isSurname =
    name.tokens.length === 1 &&
    next.letterCase === 'title' &&
    !areSimilarWords(next.key, key) &&
    (isNameLike(next) || isListed('surnames', next.key)) &&
    !hasClass(next, 'stopWord') &&
    (isMidSentence(name) || isCaption);
  return isRestOfWord || isSurname ? [next] : [];
}

/** Finds names in the text that `otherFindings` leave. */
export function findNames(
  page: Page,
  otherFindings: Finding[],
  knownNames: string[],
): Finding[] {
  const mailboxWords = otherFindings
    .filter(({ type }) => type === 'email')
    .flatMap(
      ({ spans }) =>
        /^([a-z]{3,})[._]([a-z]{3,})/.exec(getSpanText(spans[0]))?.slice(1) ??
        [],
    );
  const knownWords = [...knownNames.flatMap(getNameWords), ...mailboxWords];
  return addPeerEvidence(scoreCandidates(page, otherFindings), knownWords)
    .filter(({ score }) => score >= MIN_SCORE)
    .map((name) => ({
      type: 'name',
      spans: [name, ...findWrappedPart(name)],
      confidence: Math.min(
        0.2 + 0.6 * name.score,
        MAX_CONFIDENCE - (name.tokens.length > 1 ? 0 : 0.15),
      ),
    }));
}
