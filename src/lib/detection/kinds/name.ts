import { getCenter } from '@/lib/geometry/rect';
import { type Finding, isSpanInFinding } from '../finding';
import { findNameCandidates, type NameCandidate } from '../names/candidates';
import { isMidSentence, scoreCues } from '../names/cueEvidence';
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
    words.length >= 5 && words.filter(isNameLike).length > 0.5 * words.length
  );
}

/** Engines read short words into the texture of photos. */
function isPhotoNoise({ line }: NameCandidate, { pictures }: Page): boolean {
  return !/[a-z]{5}/i.test(line.text) && isMostlyInside(line.rect, pictures);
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
    if (tokens[0].letterCase === 'title' && isMidSentence(candidate))
      score += 0.2;
    if (
      distrustsUnknownWords &&
      !tokens.some(({ key }) => isListed('popularNames', key))
    )
      score -= 0.25;
    if (isPhotoNoise(candidate, page)) score -= 0.3;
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
    if (isRowTitle(candidate))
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
