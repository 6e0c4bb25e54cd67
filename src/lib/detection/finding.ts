import type { Rect, SuggestionType } from '@/lib/schemas/draft';

/** A suggestion before it is tied to a source: padded boxes in its pixels. */
export interface Detection {
  type: SuggestionType;
  boxes: Rect[];
  text: string | null;
  confidence: number;
  personKey: string | null;
}
