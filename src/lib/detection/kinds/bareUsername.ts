import { type Finding, isSpanInFinding, MIN_EVIDENCE_SCORE } from '../finding';
import { scoreCues } from '../names/cueEvidence';
import { containsName, isBrand, isDictionaryWord } from '../names/lexicon';
import { normalizeHandle } from '../names/people';
import { scorePosition } from '../names/positionEvidence';
import { createPeerCounter } from '../text/columns';
import { endsWithTimestamp, startsWithTimestamp } from '../text/dates';
import type { TextLine } from '../text/layout';
import type { Page } from '../text/page';
import { getNextLine } from '../text/paragraphs';
import { findMatches, joinAlternatives } from '../text/patterns';
import {
  areListedTogether,
  fillsLine,
  getSpanText,
  getTextAfter,
  getTextBefore,
  isAtLineEnd,
  isAtLineStart,
  type TextSpan,
} from '../text/spans';

const MAX_COMMENT_LINES = 5;

const WORD_PATTERN =
  /(?<![^\s(]|# )_*[A-Za-z][\w.-]{1,28}\w(?=[,:!?)]?(?:\s|$)|['’]s|\.(?:\s|$))/g;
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
  if (isBrand(text) || /(?:Error|Exception|Warning)$/.test(text)) return -1;
  if (/[_.]|[a-z]{3}\d|[a-z]\d+[a-z]{3}/i.test(text)) {
    if (text.length < 5) return 0;
    return containsName(text) && /^[a-z]/.test(text) ? 0.5 : 0.3;
  }
  if (text.split('-').every(isDictionaryWord)) {
    if (/^[A-Z]/.test(text)) return -1;
    return text.includes('-') ? 0.09 : -0.1;
  }
  if (/[a-z]{2}[A-Z][a-z]/.test(text)) return 0.2;
  // A capitalised word is left to the name rules.
  if (/^[A-Z]/.test(text)) return -1;
  if (text.length < 5) return 0;
  return containsName(text) ? 0.35 : 0.2;
}

function isCommentFooter({ text }: TextLine): boolean {
  return (
    /\bReply\b|^reply\b|\d+ (?:likes?|comments?)\b/.test(text) &&
    text.length < 45
  );
}

/** Whether new text starts after `span`, as it does after the author of a comment. */
function isByline(span: TextSpan): boolean {
  if (isAtLineStart(span) && getTextAfter(span).startsWith(': ')) return true;
  const { above } = span.line;
  const isWrappedText =
    above &&
    getNextLine(above) === span.line &&
    above.words.length > 2 &&
    !isCommentFooter(above);
  return (
    !isWrappedText &&
    isAtLineStart(span) &&
    (isAtLineEnd(span) || /^ [^a-z]/.test(getTextAfter(span)))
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

/** Whether `span` is signed under a text, as in "by jdoe" or "- jdoe 3 May". */
function isCredit(span: TextSpan): boolean {
  const before = getTextBefore(span);
  return (
    /\bby $/i.test(before) ||
    (/ [-–—] $/.test(before) && startsWithTimestamp(getTextAfter(span)))
  );
}

/** Lists of accounts stack each one's handle and name. */
function isPairedWithName(span: TextSpan, nameLines: TextLine[]): boolean {
  const { line } = span;
  return (
    fillsLine(span) &&
    nameLines.some(
      (nameLine) =>
        (nameLine === line.above || nameLine === line.below) &&
        Math.abs(nameLine.baseline - line.baseline) < 3 * line.capHeight,
    )
  );
}

/** Usernames with no "@", in the text that `otherFindings` leave. */
export function findBareUsernames(
  page: Page,
  otherFindings: Finding[],
): Finding[] {
  const nameLines = otherFindings
    .filter(({ type, spans }) => type === 'name' && fillsLine(spans[0]))
    .map(({ spans }) => spans[0].line);
  const candidates = findMatches(page, WORD_PATTERN).flatMap(
    ({ text, spans: [span] }) => {
      const shapeScore = scoreShape(text);
      if (shapeScore < (isByline(span) ? -0.1 : 0.1)) return [];
      if (otherFindings.some((finding) => isSpanInFinding(span, finding)))
        return [];
      const canBeByline =
        shapeScore >= 0.3 ? isAtLineStart(span) : isByline(span);
      const isAuthor =
        (canBeByline && hasCommentFooter(span)) || isCredit(span);
      // A plain word counts only as the author at the head of a comment.
      if (shapeScore < 0 && (!isAuthor || isAtLineEnd(span))) return [];
      const score =
        shapeScore +
        scoreCues(span) +
        scorePosition(span, page) +
        (endsWithTimestamp(getTextBefore(span)) ? 0.2 : 0) +
        (isAuthor || isPairedWithName(span, nameLines) ? 0.3 : 0);
      return { key: text.toLowerCase(), span, score, canBeByline };
    },
  );

  const sureSpans = [
    ...otherFindings
      .filter(({ type }) => type === 'username')
      .map(({ spans }) => spans[0]),
    ...candidates
      .filter(({ score }) => score >= MIN_EVIDENCE_SCORE)
      .map(({ span }) => span),
  ];
  const sureKeys = new Set(
    sureSpans.map((span) => normalizeHandle(getSpanText(span))),
  );
  const countPeers = createPeerCounter(sureSpans.filter(isAtLineStart));

  return candidates.flatMap(({ key, span, score, canBeByline }): Finding[] => {
    const hasPeers =
      (canBeByline && countPeers(span) >= (score >= 0.3 ? 1 : 2)) ||
      sureSpans.some((sure) => areListedTogether(sure, span));
    const total = score + (hasPeers ? 0.3 : 0) + (sureKeys.has(key) ? 0.4 : 0);
    return total >= MIN_EVIDENCE_SCORE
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
