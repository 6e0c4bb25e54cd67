import { type Finding, isSpanInFinding } from '../finding';
import { scoreCues } from '../names/cueEvidence';
import { containsName, isDictionaryWord, isListed } from '../names/lexicon';
import { normalizeHandle } from '../names/people';
import { scorePosition } from '../names/positionEvidence';
import { createPeerCounter } from '../text/columns';
import type { TextLine } from '../text/layout';
import type { Page } from '../text/page';
import { getNextLine } from '../text/paragraphs';
import { findMatches, joinAlternatives } from '../text/patterns';
import {
  getSpanText,
  getTextAfter,
  isAtLineEnd,
  isAtLineStart,
  type TextSpan,
} from '../text/spans';

const MIN_SCORE = 0.49;
const MAX_COMMENT_LINES = 5;

const WORD_PATTERN =
  /(?<![^\s(])_*[A-Za-z][\w.-]{1,28}\w(?=[,:!?)]?(?:\s|$)|['’]s|\.(?:\s|$))/g;
const FILE_OR_DOMAIN_PATTERN = new RegExp(
  `\\.${joinAlternatives(`
    com, org, net, edu, gov, app, dev, social, online, example, pdf, png, jpe?g, gif,
    svg, txt, docx?, xlsx?, pptx?, csv, zip, json, html, css, [jt]sx, ya?ml, toml,
    xml, log, exe, mp\\d, lock, conf, [a-z]{2}, \\d+`)}$`,
  'i',
);

/** How much `text` is spelled like a handle, and unlike a word. */
function scoreShape(text: string): number {
  if (FILE_OR_DOMAIN_PATTERN.test(text) || !/[a-z]{2}/.test(text)) return -1;
  if (isListed('brands', text.toLowerCase())) return -1;
  if (/[_.]|[a-z]{3}\d|[a-z]\d+[a-z]{3}/i.test(text)) {
    if (text.length < 5) return 0;
    return containsName(text) && /^[a-z]/.test(text) ? 0.5 : 0.3;
  }
  if (text.split('-').every(isDictionaryWord))
    return /^[a-z]/.test(text) ? -0.1 : -1;
  if (/[a-z]{2}[A-Z][a-z]/.test(text)) return 0.2;
  // A capitalised word is left to the name rules.
  if (/^[A-Z]/.test(text)) return -1;
  return text.length >= 5 ? 0.2 : 0;
}

function isCommentFooter({ text }: TextLine): boolean {
  return /\bReply\b|\d+ likes?\b/.test(text) && text.length < 45;
}

/** Whether new text starts after `span`, as it does after the author of a comment. */
function isByline(span: TextSpan): boolean {
  const { above } = span.line;
  const isWrappedText =
    above &&
    getNextLine(above) === span.line &&
    above.words.length > 2 &&
    !isCommentFooter(above);
  return (
    !isWrappedText &&
    isAtLineStart(span) &&
    (isAtLineEnd(span) || /^:|^ [^a-z]/.test(getTextAfter(span)))
  );
}

function hasCommentFooter({ line }: TextSpan): boolean {
  let next = line.below;
  for (let count = 0; next && count < MAX_COMMENT_LINES; count++) {
    if (isCommentFooter(next) || (next.right && isCommentFooter(next.right)))
      return true;
    next = next.below;
  }
  return false;
}

/** Usernames with no "@", in the text that `otherFindings` leave. */
export function findBareUsernames(
  page: Page,
  otherFindings: Finding[],
): Finding[] {
  const candidates = findMatches(page, WORD_PATTERN).flatMap(
    ({ text, spans: [span] }) => {
      const shapeScore = scoreShape(text);
      if (shapeScore < (isByline(span) ? -0.1 : 0.1)) return [];
      if (otherFindings.some((finding) => isSpanInFinding(span, finding)))
        return [];
      const isAuthor =
        (shapeScore >= 0.3 ? isAtLineStart(span) : isByline(span)) &&
        hasCommentFooter(span);
      const score =
        shapeScore +
        scoreCues(span) +
        scorePosition(span, page) +
        (isAuthor ? 0.3 : 0);
      return { key: text.toLowerCase(), span, score };
    },
  );

  const sureSpans = [
    ...otherFindings
      .filter(({ type }) => type === 'username')
      .map(({ spans }) => spans[0]),
    ...candidates
      .filter(({ score }) => score >= MIN_SCORE)
      .map(({ span }) => span),
  ];
  const sureKeys = new Set(
    sureSpans.map((span) => normalizeHandle(getSpanText(span))),
  );
  const countPeers = createPeerCounter(sureSpans.filter(isAtLineStart));

  return candidates.flatMap(({ key, span, score }): Finding[] => {
    const peerScore = isByline(span) && countPeers(span) >= 2 ? 0.3 : 0;
    const total = score + peerScore + (sureKeys.has(key) ? 0.4 : 0);
    return total >= MIN_SCORE
      ? [
          {
            type: 'username',
            spans: [span],
            confidence: Math.min(0.3 + 0.4 * total, 0.8),
          },
        ]
      : [];
  });
}
