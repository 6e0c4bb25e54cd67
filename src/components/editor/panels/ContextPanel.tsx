import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Pill } from '@/components/ui';
import { describeSuggestion } from '@/lib/copy/details';
import { EyeOffIcon } from '@/lib/icons';
import type { Draft, Suggestion } from '@/lib/schemas/draft';
import { useAppModel } from '@/lib/stores/context';
import type { EditorActions } from '../editorActions';
import type { ToolController } from '../useEditorTool';
import { CropPanel } from './CropPanel';
import { PanelMessage, PanelRow } from './PanelParts';
import { RedactionPanel } from './RedactionPanel';
import { ScanPanel } from './ScanPanel';

interface ContextPanelProps {
  draft: Draft;
  visibleDetails: Suggestion[];
  actions: EditorActions;
  controller: ToolController;
  onReview: () => void;
  onAddCenteredArea: () => void;
}

function PanelContent({
  controller,
  onAddCenteredArea,
  ...scanProps
}: ContextPanelProps): ReactNode {
  const { draft, visibleDetails, actions } = scanProps;
  const { tool, selectedBox } = controller;
  const selectedId = useStore(
    useAppModel().editorStore,
    (state) => state.selection?.id,
  );
  const suggestion = visibleDetails.find(({ id }) => id === selectedId);

  if (tool.name === 'crop') {
    return (
      <CropPanel
        draft={draft}
        aspectRatio={tool.aspectRatio}
        controller={controller}
      />
    );
  }
  if (tool.name === 'area') {
    return (
      <>
        <PanelMessage>Drag over what you want to hide.</PanelMessage>
        <PanelRow>
          <Pill
            tone="secondary"
            label="Cancel"
            className="grow"
            onPress={controller.finishTool}
          />
          <Pill
            label="Add in the middle"
            className="grow"
            onPress={onAddCenteredArea}
          />
        </PanelRow>
      </>
    );
  }
  if (selectedBox) {
    return (
      <RedactionPanel
        draft={draft}
        redaction={selectedBox.redaction}
        actions={actions}
        controller={controller}
      />
    );
  }
  if (suggestion) {
    return (
      <>
        <PanelMessage tone="readout">
          {describeSuggestion(suggestion)}
        </PanelMessage>
        <PanelRow>
          <Pill
            tone="secondary"
            label="Dismiss"
            className="flex-1"
            onPress={() => actions.dismissSuggestions([suggestion])}
          />
          <Pill
            isFilled
            icon={EyeOffIcon}
            label="Hide"
            className="flex-1"
            onPress={() => actions.hideSuggestions([suggestion])}
          />
        </PanelRow>
      </>
    );
  }
  return <ScanPanel {...scanProps} />;
}

/** The controls for the current tool or selection, at a fixed height so that the canvas never shifts. */
export function ContextPanel(props: ContextPanelProps): ReactNode {
  return (
    <View className="h-28 justify-center">
      <PanelContent {...props} />
    </View>
  );
}
