import {
  Fill,
  Group,
  Points,
  Rect,
  type SkRect,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';
import { toViewRect, type ViewTransform } from '@/lib/geometry/viewport';
import { toSkRect } from '@/lib/skia/images';
import { colors } from '@/theme/tokens';
import type { FrameValue } from './types';

const HANDLE_DIAMETER = 12;
// Sets the handles just outside the corners, clear of the area being edited.
const HANDLE_OFFSET = 3;
const OFFSCREEN_RECT = { x: -100, y: -100, width: 0, height: 0 };

interface OverlayProps {
  frame: FrameValue;
  transform: DerivedValue<ViewTransform>;
}

function useViewRect({ frame, transform }: OverlayProps): DerivedValue<SkRect> {
  return useDerivedValue(() => {
    const rect = frame.get();
    return rect ? toSkRect(toViewRect(rect, transform.get())) : OFFSCREEN_RECT;
  });
}

/** The dark stroke underneath keeps the outline visible on a light image. */
function Outline({ rect }: { rect: DerivedValue<SkRect> }): ReactNode {
  return (
    <>
      <Rect
        rect={rect}
        style="stroke"
        strokeWidth={3.5}
        color={colors.surface.page}
      />
      <Rect
        rect={rect}
        style="stroke"
        strokeWidth={1.5}
        color={colors.tone.action}
      />
    </>
  );
}

export function MarqueeOverlay(props: OverlayProps): ReactNode {
  const rect = useViewRect(props);
  return (
    <>
      <Rect rect={rect} color={colors.tone.action} opacity={0.35} />
      <Outline rect={rect} />
    </>
  );
}

/** Drawn in dp, so that the handles keep their size at any zoom. */
export function FrameOverlay({
  dimsOutside,
  ...props
}: OverlayProps & { dimsOutside: boolean }): ReactNode {
  const rect = useViewRect(props);
  const corners = useDerivedValue(() => {
    const { x, y, width, height } = rect.get();
    const columns = [x - HANDLE_OFFSET, x + width + HANDLE_OFFSET];
    const rows = [y - HANDLE_OFFSET, y + height + HANDLE_OFFSET];
    return rows.flatMap((row) =>
      columns.map((column) => ({ x: column, y: row })),
    );
  });
  return (
    <>
      {dimsOutside && (
        <Group clip={rect} invertClip>
          <Fill color={colors.surface.page} opacity={0.7} />
        </Group>
      )}
      <Outline rect={rect} />
      <Group style="stroke" strokeCap="round">
        <Points
          points={corners}
          mode="points"
          strokeWidth={HANDLE_DIAMETER + 3}
          color={colors.surface.page}
        />
        <Points
          points={corners}
          mode="points"
          strokeWidth={HANDLE_DIAMETER}
          color={colors.tone.action}
        />
      </Group>
    </>
  );
}
