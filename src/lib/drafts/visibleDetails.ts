import { subtractRects } from '@/lib/geometry/coverage';
import { getCropRect } from '@/lib/geometry/crop';
import { inflateRect, intersectRects } from '@/lib/geometry/rect';
import type { AreaPart, Draft, Suggestion } from '@/lib/schemas/draft';
import { projectParts } from '@/lib/stitching/placement';
import { buildScene } from '@/lib/stitching/scene';

// The outer rim of a suggested box is padding, which need not be covered.
const PADDING_SHARE = 0.15;

function removePadding({ assetId, rect }: AreaPart): AreaPart {
  const padding = Math.floor(Math.min(rect.w, rect.h) * PADDING_SHARE);
  return { assetId, rect: inflateRect(rect, -padding, -padding) };
}

/** The `areas` of which some part is inside the crop and under no redaction. */
export function filterVisibleAreas<Area extends { parts: AreaPart[] }>(
  draft: Draft,
  areas: Area[],
): Area[] {
  const scene = buildScene(draft);
  const cropRect = getCropRect(draft);
  const covers = draft.redactions.flatMap(({ parts }) =>
    projectParts(scene, parts),
  );
  return areas.filter(({ parts }) =>
    projectParts(scene, parts.map(removePadding))
      .flatMap((rect) => intersectRects(rect, cropRect) ?? [])
      .some((rect) => subtractRects(rect, covers).length > 0),
  );
}

/** The found details that an export would show, from top to bottom. */
export function listVisibleDetails(draft: Draft): Suggestion[] {
  return filterVisibleAreas(
    draft,
    draft.suggestions.filter(({ status }) => status !== 'dismissed'),
  ).sort((a, b) => a.rect.y - b.rect.y);
}

export function selectMostConfident(
  suggestions: Suggestion[],
  count: number,
): Suggestion[] {
  return [...suggestions]
    .sort((a, b) => b.confidence - a.confidence)
    .slice(0, count);
}

/** Groups in order of first appearance. */
function groupSuggestions(
  suggestions: Suggestion[],
  getKey: (suggestion: Suggestion) => string,
): Suggestion[][] {
  const groups = new Map<string, Suggestion[]>();
  for (const suggestion of suggestions) {
    const key = getKey(suggestion);
    groups.set(key, [...(groups.get(key) ?? []), suggestion]);
  }
  return [...groups.values()];
}

export function groupByType(suggestions: Suggestion[]): Suggestion[][] {
  return groupSuggestions(suggestions, ({ type }) => type);
}

/** A face has no text and a masked text is ambiguous, so each stands alone. */
export function groupByValue(suggestions: Suggestion[]): Suggestion[][] {
  return groupSuggestions(suggestions, ({ id, text }) =>
    text && /[\p{L}\d]/u.test(text) ? text.toLowerCase() : id,
  );
}
