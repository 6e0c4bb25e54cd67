import type { Draft, Redaction } from '@/lib/schemas/draft';
import { BLACK, personSwatches } from '@/theme/swatches';

/** In order of first appearance, which later scans only append to. */
export function listPersonKeys(draft: Draft): string[] {
  return [
    ...new Set(draft.suggestions.flatMap(({ personKey }) => personKey ?? [])),
  ];
}

/** The colour of the person that a suggestion belongs to, if there is one. */
export function getPersonColor(
  draft: Draft,
  suggestionId: string | null,
): string | null {
  const suggestion = draft.suggestions.find(({ id }) => id === suggestionId);
  if (!suggestion?.personKey) return null;
  const index = listPersonKeys(draft).indexOf(suggestion.personKey);
  return personSwatches[index % personSwatches.length].color;
}

export function setColorByPerson(draft: Draft, isEnabled: boolean): Draft {
  return {
    ...draft,
    colorByPerson: isEnabled,
    redactions: draft.redactions.map((redaction): Redaction => {
      const color = getPersonColor(draft, redaction.suggestionId);
      if (!color) return redaction;
      return { ...redaction, style: 'solid', color: isEnabled ? color : BLACK };
    }),
  };
}
