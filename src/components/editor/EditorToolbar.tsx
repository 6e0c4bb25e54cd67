import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import { rotateDraft } from '@/lib/drafts/imageEdits';
import {
  CropIcon,
  LayoutGridIcon,
  RotateCwIcon,
  ScanSearchIcon,
  SearchIcon,
  SquareDashedIcon,
} from '@/lib/icons';
import type { Draft } from '@/lib/schemas/draft';
import { useAppModel } from '@/lib/stores/context';
import type { EditorActions } from './editorActions';
import type { ToolController } from './useEditorTool';

// Six labels fit across a 360 dp phone up to this text size.
const MAX_LABEL_FONT_SCALE = 1.25;

interface ToolbarItem {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  isActive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface EditorToolbarProps {
  draft: Draft;
  actions: EditorActions;
  controller: ToolController;
  onFind: () => void;
}

function ToolbarButton({
  icon,
  label,
  accessibilityLabel = label,
  isActive,
  isDisabled,
  onPress,
}: ToolbarItem): ReactNode {
  const tone = isActive ? 'onAccent' : 'primary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-expanded={isActive}
      disabled={isDisabled}
      className="flex-1"
      onPress={onPress}
    >
      <View
        className={`items-center gap-0.5 rounded-field py-1.5 ${isActive ? 'bg-tone-action' : ''} ${isDisabled ? 'opacity-40' : ''}`}
      >
        <Icon icon={icon} size={20} tone={tone} />
        <AppText
          variant="tag"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function EditorToolbar({
  draft,
  actions,
  controller,
  onFind,
}: EditorToolbarProps): ReactNode {
  const { scanDraft } = useAppModel().scanStore.getState();
  const { tool, setTool, finishTool } = controller;
  const isScanning = draft.scanState === 'scanning';
  const items: ToolbarItem[] = [
    {
      icon: ScanSearchIcon,
      label: 'Scan',
      isDisabled: isScanning,
      onPress: () => scanDraft(draft),
    },
    {
      icon: SquareDashedIcon,
      label: '+ Area',
      isActive: tool.name === 'area',
      onPress: () => setTool({ name: 'area' }),
    },
    { icon: SearchIcon, label: 'Find', onPress: onFind },
    {
      icon: CropIcon,
      label: 'Crop',
      isActive: tool.name === 'crop',
      onPress: () => setTool({ name: 'crop', aspectRatio: null }),
    },
    {
      icon: RotateCwIcon,
      label: 'Rotate',
      accessibilityLabel: 'Rotate 90°',
      onPress: () => actions.applyEdit(rotateDraft),
    },
  ];
  if (draft.layout) {
    items.push({
      icon: LayoutGridIcon,
      label: 'Layout',
      isDisabled: isScanning,
      onPress: () => router.navigate(`/combine/${draft.id}`),
    });
  }
  return (
    <View
      role="toolbar"
      className="mb-2 flex-row rounded-block bg-surface-panel p-1"
    >
      {items.map((item) => (
        <ToolbarButton
          key={item.label}
          {...item}
          onPress={() => {
            finishTool();
            if (!item.isActive) item.onPress();
          }}
        />
      ))}
    </View>
  );
}
