import type { Rect, SuggestionType } from '@/lib/schemas/draft';
import { doSpansOverlap, mergeSpans, type TextSpan } from './text/spans';

/** A personal detail in recognised text, with one span for each of its lines. */
export interface Finding {
  type: SuggestionType;
  spans: TextSpan[];
  confidence: number;
  /** Whether the text holds a password, key, card or code, whatever `type` is. */
  isMasked?: boolean;
}

/** A suggestion before it is tied to a source: padded boxes in its pixels. */
export interface Detection {
  type: SuggestionType;
  boxes: Rect[];
  text: string | null;
  confidence: number;
  personKey: string | null;
}

/** Names and handles need weights that sum to 0.5, less rounding error. */
export const MIN_EVIDENCE_SCORE = 0.49;

const MASKED_TYPES: SuggestionType[] = ['card', 'secret', 'code'];

export function createFindings(
  type: SuggestionType,
  confidence: number,
  matches: { spans: TextSpan[] }[],
): Finding[] {
  const isMasked = MASKED_TYPES.includes(type);
  return matches.map(({ spans }) => ({ type, spans, confidence, isMasked }));
}

export function isSpanInFinding(span: TextSpan, finding: Finding): boolean {
  return finding.spans.some((other) => doSpansOverlap(span, other));
}

/**
 * Leaves each character in one finding at most. Overlapping findings become
 * one, of the earliest's type, so that no part of either stays visible.
 */
export function mergeOverlaps(findings: Finding[]): Finding[] {
  let merged: Finding[] = [];
  for (const finding of findings) {
    const [first, ...others] = merged.filter((other) =>
      finding.spans.some((span) => isSpanInFinding(span, other)),
    );
    if (!first) {
      merged.push({ ...finding });
      continue;
    }
    const group = [first, ...others, finding];
    first.spans = mergeSpans(group.flatMap(({ spans }) => spans));
    first.confidence = Math.max(...group.map(({ confidence }) => confidence));
    first.isMasked = group.some(({ isMasked }) => isMasked);
    merged = merged.filter((other) => !others.includes(other));
  }
  return merged;
}
