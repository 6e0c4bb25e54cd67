import { subtractRects } from '@/lib/geometry/coverage';
import { getArea } from '@/lib/geometry/rect';
import type { Draft, Rect, Suggestion } from '@/lib/schemas/draft';
import { projectParts } from '@/lib/stitching/placement';
import { buildScene } from '@/lib/stitching/scene';
import { updateGeometry } from './draft';

// Two readings of one detail differ by a few pixels, never by this share.
const MAX_REPEAT_UNCOVERED_SHARE = 0.15;

interface PlacedSuggestion {
  suggestion: Suggestion;
  rects: Rect[];
}

function sumAreas(rects: Rect[]): number {
  return rects.reduce((sum, rect) => sum + getArea(rect), 0);
}

function isRepeat(candidate: PlacedSuggestion, of: PlacedSuggestion): boolean {
  if (candidate.suggestion.type !== of.suggestion.type) return false;
  const uncoveredRects = candidate.rects.flatMap((rect) =>
    subtractRects(rect, of.rects),
  );
  return (
    sumAreas(uncoveredRects) <
    sumAreas(candidate.rects) * MAX_REPEAT_UNCOVERED_SHARE
  );
}

/**
 * Drops each pending suggestion that another one covers, as happens where
 * joined shots overlap. Decided suggestions win, then larger ones.
 */
export function removeRepeatedSuggestions(draft: Draft): Draft {
  const scene = buildScene(draft);
  const placed = draft.suggestions.map((suggestion) => ({
    suggestion,
    rects: projectParts(scene, suggestion.parts),
  }));
  const kept = placed.filter(
    ({ suggestion }) => suggestion.status !== 'pending',
  );
  const candidates = placed
    .filter(({ suggestion }) => suggestion.status === 'pending')
    .sort((a, b) => sumAreas(b.rects) - sumAreas(a.rects));
  for (const candidate of candidates) {
    if (!kept.some((other) => isRepeat(candidate, other))) kept.push(candidate);
  }
  const keptSuggestions = new Set(kept.map(({ suggestion }) => suggestion));
  return {
    ...draft,
    suggestions: draft.suggestions.filter((item) => keptSuggestions.has(item)),
  };
}

function listPartKeys({ type, parts }: Suggestion): string[] {
  return parts.map(({ assetId, rect }) =>
    [type, assetId, rect.x, rect.y, rect.w, rect.h].join(),
  );
}

/** Adds a finished scan's new suggestions, and keeps every earlier choice. */
export function applyScanResult(draft: Draft, scanned: Suggestion[]): Draft {
  const knownKeys = new Set(draft.suggestions.flatMap(listPartKeys));
  const assetIds = draft.sourceRefs.map((source) => source.assetId);
  const added = scanned.filter(
    (suggestion) =>
      assetIds.includes(suggestion.parts[0].assetId) &&
      !listPartKeys(suggestion).every((key) => knownKeys.has(key)),
  );
  return removeRepeatedSuggestions(
    updateGeometry({
      ...draft,
      scanState: 'done',
      suggestions: [...draft.suggestions, ...added],
    }),
  );
}
