import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  IconButton,
  Pill,
  SegmentedSwitch,
  Slider,
  SwatchPicker,
} from '@/components/ui';
import { STYLE_OPTIONS } from '@/lib/copy/details';
import {
  type Appearance,
  deleteRedaction,
  updateRedactions,
} from '@/lib/drafts/redactionEdits';
import { CheckIcon, MoveIcon, TrashIcon } from '@/lib/icons';
import type { Draft, Redaction } from '@/lib/schemas/draft';
import type { EditorActions } from '../editorActions';
import type { ToolController } from '../useEditorTool';
import { NudgeControls } from './NudgeControls';

interface RedactionPanelProps {
  draft: Draft;
  redaction: Redaction;
  actions: EditorActions;
  controller: ToolController;
}

export function RedactionPanel({
  draft,
  redaction,
  actions,
  controller,
}: RedactionPanelProps): ReactNode {
  const [isNudging, setIsNudging] = useState(false);
  const { style, color, strength } = redaction;

  function changeAppearance(
    changes: Partial<Appearance>,
    targets = [redaction],
  ): void {
    const ids = targets.map(({ id }) => id);
    actions.applyEdit((current) => updateRedactions(current, ids, changes));
  }

  const appearanceControls = (
    <>
      <View className="flex-1">
        {style === 'solid' ? (
          <SwatchPicker
            label="Colour"
            value={color}
            onChange={(value) => changeAppearance({ color: value })}
          />
        ) : (
          <Slider
            label="Strength"
            min={1}
            max={10}
            value={strength}
            onChange={(value) => changeAppearance({ strength: value })}
          />
        )}
      </View>
      {draft.redactions.length > 1 && (
        <Pill
          label="For all"
          accessibilityLabel="For all redactions, use this style"
          onPress={() =>
            changeAppearance({ style, color, strength }, draft.redactions)
          }
        />
      )}
    </>
  );

  return (
    <>
      <View className="-mr-2 flex-row">
        <View className="flex-1">
          <SegmentedSwitch
            label="Style"
            options={STYLE_OPTIONS}
            value={style}
            onChange={(value) => changeAppearance({ style: value })}
          />
        </View>
        <IconButton
          icon={MoveIcon}
          label="Move or resize"
          isExpanded={isNudging}
          onPress={() => setIsNudging(!isNudging)}
        />
        <IconButton
          icon={TrashIcon}
          tone="danger"
          label="Delete"
          onPress={() =>
            actions.applyEdit((current) => deleteRedaction(current, redaction))
          }
        />
        <IconButton
          icon={CheckIcon}
          tone="action"
          label="Done"
          onPress={controller.finishTool}
        />
      </View>
      <View className="h-14 flex-row items-center gap-2 pt-1">
        {isNudging ? (
          <NudgeControls imageSize={draft} controller={controller} />
        ) : (
          appearanceControls
        )}
      </View>
    </>
  );
}
