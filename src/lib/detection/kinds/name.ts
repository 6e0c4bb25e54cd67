import { getCenter } from '@/lib/geometry/rect';
import { type Finding, MIN_EVIDENCE_SCORE } from '../finding';
import type { NameCandidate } from '../names/candidates';
import { isMidSentence } from '../names/cueEvidence';
import { isListed } from '../names/lexicon';
import { areSimilarWords, getNameWords } from '../names/people';
import { scoreCandidates, type ScoredCandidate } from '../names/scoring';
import {
  hasClass,
  isNameLike,
  type Token,
  tokenizeLine,
} from '../names/tokens';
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

const MAX_CONFIDENCE = 0.88;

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
  const sureNames = candidates.filter(
    ({ score }) => score >= MIN_EVIDENCE_SCORE,
  );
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
    else if (
      candidate.tokens
        .filter(isNameLike)
        .some(({ key }) => nameWords.includes(key))
    )
      score += 0.3;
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
    .filter(({ score }) => score >= MIN_EVIDENCE_SCORE)
    .map((name) => ({
      type: 'name',
      spans: [name, ...findWrappedPart(name)],
      confidence: Math.min(
        0.2 + 0.6 * name.score,
        MAX_CONFIDENCE - (name.tokens.length > 1 ? 0 : 0.15),
      ),
    }));
}
