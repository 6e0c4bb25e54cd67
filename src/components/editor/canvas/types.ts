import type { SharedValue } from 'react-native-reanimated';
import type { Rect, Redaction } from '@/lib/schemas/draft';

export type EditorTool =
  { name: 'select' | 'area' } | { name: 'crop'; aspectRatio: number | null };

/** The rectangle being edited, in pixels of the working image, if any. */
export type FrameValue = SharedValue<Rect | null>;

export interface SelectedBox {
  redaction: Redaction;
  /** In pixels of the working image. */
  box: Rect;
}
