import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { IconButton, SegmentedSwitch } from '@/components/ui';
import {
  BOTTOM_RIGHT_HANDLE,
  dragFrame,
  MOVE_HANDLE,
} from '@/lib/geometry/frame';
import { getFullRect, type Point, type Size } from '@/lib/geometry/rect';
import {
  ArrowDownIcon,
  ArrowLeftIcon,
  ArrowRightIcon,
  ArrowUpIcon,
} from '@/lib/icons';
import type { ToolController } from '../useEditorTool';

const STEPS_PER_SHORT_SIDE = 100;

const HANDLE_OPTIONS = [
  { value: MOVE_HANDLE, label: 'Move' },
  { value: BOTTOM_RIGHT_HANDLE, label: 'Size' },
];

const DIRECTIONS: (Point & {
  icon: LucideIcon;
  moveLabel: string;
  sizeLabel: string;
})[] = [
  {
    x: -1,
    y: 0,
    icon: ArrowLeftIcon,
    moveLabel: 'Move left',
    sizeLabel: 'Narrower',
  },
  {
    x: 1,
    y: 0,
    icon: ArrowRightIcon,
    moveLabel: 'Move right',
    sizeLabel: 'Wider',
  },
  {
    x: 0,
    y: -1,
    icon: ArrowUpIcon,
    moveLabel: 'Move up',
    sizeLabel: 'Shorter',
  },
  {
    x: 0,
    y: 1,
    icon: ArrowDownIcon,
    moveLabel: 'Move down',
    sizeLabel: 'Taller',
  },
];

interface NudgeControlsProps {
  imageSize: Size;
  controller: ToolController;
}

/** Moves and resizes the frame with buttons, as the alternative to dragging. */
export function NudgeControls({
  imageSize,
  controller: { tool, frame, commitDrag },
}: NudgeControlsProps): ReactNode {
  const [handle, setHandle] = useState(MOVE_HANDLE);

  function nudgeFrame({ x, y }: Point): void {
    const limits = getFullRect(imageSize);
    const step = Math.ceil(Math.min(limits.w, limits.h) / STEPS_PER_SHORT_SIDE);
    const aspectRatio = tool.name === 'crop' ? tool.aspectRatio : null;
    const rect = dragFrame(
      frame.get()!,
      handle,
      { x: x * step, y: y * step },
      limits,
      aspectRatio,
    );
    frame.set(rect);
    commitDrag('frame', rect);
  }

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <SegmentedSwitch
          label="Arrow action"
          options={HANDLE_OPTIONS}
          value={handle}
          onChange={setHandle}
        />
      </View>
      {DIRECTIONS.map((direction) => (
        <IconButton
          key={direction.moveLabel}
          icon={direction.icon}
          label={
            handle === MOVE_HANDLE ? direction.moveLabel : direction.sizeLabel
          }
          onPress={() => nudgeFrame(direction)}
        />
      ))}
    </View>
  );
}
