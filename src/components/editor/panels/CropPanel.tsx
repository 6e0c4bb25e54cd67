import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { IconButton, Pill, SegmentedSwitch } from '@/components/ui';
import { fitAspectRatio } from '@/lib/geometry/frame';
import { getFullRect } from '@/lib/geometry/rect';
import { useBackButton } from '@/lib/hooks/useBackButton';
import { MoveIcon } from '@/lib/icons';
import type { Draft } from '@/lib/schemas/draft';
import { SELECT_TOOL, type ToolController } from '../useEditorTool';
import { NudgeControls } from './NudgeControls';
import { PanelRow } from './PanelParts';

const PRESETS = [
  { label: 'Free', value: null },
  { label: '1:1', value: 1 },
  { label: '4:5', value: 4 / 5 },
  { label: '9:16', value: 9 / 16 },
  { label: '16:9', value: 16 / 9 },
];

interface CropPanelProps {
  draft: Draft;
  aspectRatio: number | null;
  controller: ToolController;
}

export function CropPanel({
  draft,
  aspectRatio,
  controller,
}: CropPanelProps): ReactNode {
  const { frame, setTool, finishTool } = controller;
  const [isNudging, setIsNudging] = useState(false);
  const fullRect = getFullRect(draft);
  const cancelCrop = (): void => setTool(SELECT_TOOL);
  useBackButton(cancelCrop);

  function selectPreset(preset: number | null): void {
    setTool({ name: 'crop', aspectRatio: preset });
    if (preset)
      frame.set(fitAspectRatio(frame.get() ?? fullRect, preset, fullRect));
  }

  function resetCrop(): void {
    selectPreset(null);
    frame.set(fullRect);
  }

  return (
    <View className="gap-1">
      {isNudging ? (
        <PanelRow>
          <NudgeControls imageSize={draft} controller={controller} />
        </PanelRow>
      ) : (
        <SegmentedSwitch
          label="Crop shape"
          options={PRESETS}
          value={aspectRatio}
          onChange={selectPreset}
        />
      )}
      <PanelRow>
        <IconButton
          icon={MoveIcon}
          label="Move or resize"
          isExpanded={isNudging}
          onPress={() => setIsNudging(!isNudging)}
        />
        <Pill
          tone="secondary"
          label="Reset"
          className="shrink grow"
          onPress={resetCrop}
        />
        <Pill
          tone="secondary"
          label="Cancel"
          className="shrink grow"
          onPress={cancelCrop}
        />
        <Pill
          isFilled
          label="Apply"
          className="shrink grow"
          onPress={finishTool}
        />
      </PanelRow>
    </View>
  );
}
