import type { Rect, SuggestionType } from '@/lib/schemas/draft';
import { doSpansOverlap, mergeSpans, type TextSpan } from './text/spans';

/** A personal detail in recognised text, with one span for each of its lines. */
export interface Finding {
  type: SuggestionType;
  spans: TextSpan[];
  confidence: number;
}

/** A suggestion before it is tied to a source: padded boxes in its pixels. */
export interface Detection {
  type: SuggestionType;
  boxes: Rect[];
  text: string | null;
  confidence: number;
  personKey: string | null;
}

export function createFindings(
  type: SuggestionType,
  confidence: number,
  matches: { spans: TextSpan[] }[],
): Finding[] {
  return matches.map(({ spans }) => ({ type, spans, confidence }));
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
    first.spans = mergeSpans(
      [first, ...others, finding].flatMap(({ spans }) => spans),
    );
    first.confidence = Math.max(first.confidence, finding.confidence);
    merged = merged.filter((other) => !others.includes(other));
  }
  return merged;
}
