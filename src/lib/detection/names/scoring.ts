import { type Finding, isSpanInFinding } from '../finding';
import { isMostlyInside } from '../regions';
import type { TextLine } from '../text/layout';
import type { Page } from '../text/page';
import { isAtLineStart } from '../text/spans';
import { findNameCandidates, type NameCandidate } from './candidates';
import { isMidSentence, isSentenceSubject, scoreCues } from './cueEvidence';
import { isListed } from './lexicon';
import { createNameFieldTest } from './nameFields';
import { scorePosition } from './positionEvidence';
import { scoreSpelling } from './spellingEvidence';
import { hasClass, isNameLike, type Token, tokenizeLine } from './tokens';

export interface ScoredCandidate extends NameCandidate {
  /** The sum of the weights of the evidence for and against a name. */
  score: number;
}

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

/** Scores each possible name outside `otherFindings`, on its own evidence. */
export function scoreCandidates(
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
