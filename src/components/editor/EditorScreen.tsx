import { router } from 'expo-router';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { UnsavedNotice } from '@/components/shell/UnsavedNotice';
import {
  AppText,
  BAR_FONT_SCALE,
  CONTENT_COLUMN,
  Header,
  IconButton,
  MeasuredView,
  Pill,
  Screen,
} from '@/components/ui';
import { listVisibleDetails } from '@/lib/drafts/visibleDetails';
import { RedoIcon, UndoIcon } from '@/lib/icons';
import { navigateBack } from '@/lib/navigation';
import type { Draft } from '@/lib/schemas/draft';
import { useAppModel } from '@/lib/stores/context';
import { EditorCanvas, type EditorCanvasHandle } from './canvas/EditorCanvas';
import { createEditorActions } from './editorActions';
import { EditorToolbar } from './EditorToolbar';
import { FindSheet } from './FindSheet';
import { ContextPanel } from './panels/ContextPanel';
import { ReviewSheet } from './review/ReviewSheet';
import { useEditorTool } from './useEditorTool';
import { useRecognitions } from './useRecognitions';

function EditorHeader({ onExport }: { onExport: () => void }): ReactNode {
  const { history, undoEdit, redoEdit } = useStore(useAppModel().editorStore);
  return (
    <Header
      title="Editor"
      onBack={navigateBack}
      actions={
        <>
          <IconButton
            icon={UndoIcon}
            label="Undo"
            isDisabled={history.undoStack.length === 0}
            onPress={undoEdit}
          />
          <IconButton
            icon={RedoIcon}
            label="Redo"
            isDisabled={history.redoStack.length === 0}
            onPress={redoEdit}
          />
          <Pill isFilled label="Export" className="mx-2" onPress={onExport} />
        </>
      }
    />
  );
}

export function EditorScreen({ draft }: { draft: Draft }): ReactNode {
  const actions = createEditorActions(useAppModel(), draft);
  const controller = useEditorTool(draft, actions);
  const [recognitions, retryRecognitions] = useRecognitions(draft.sourceRefs);
  const visibleDetails = useMemo(() => listVisibleDetails(draft), [draft]);
  const [openSheet, setOpenSheet] = useState<'review' | 'find' | null>(null);
  const canvasRef = useRef<EditorCanvasHandle>(null);

  function openExport(): void {
    controller.finishTool();
    router.navigate(`/export/${draft.id}`);
  }

  const sheetProps = { draft, actions, onClose: () => setOpenSheet(null) };
  const sheets = {
    review: <ReviewSheet visibleDetails={visibleDetails} {...sheetProps} />,
    find: (
      <FindSheet
        recognitions={recognitions}
        onRetry={retryRecognitions}
        {...sheetProps}
      />
    ),
  };

  return (
    <Screen
      header={<EditorHeader onExport={openExport} />}
      overlay={openSheet && sheets[openSheet]}
    >
      <AppText
        variant="tag"
        tone="caution"
        className="px-1 pb-1.5 text-center"
        maxFontSizeMultiplier={BAR_FONT_SCALE}
      >
        Suggestions may miss details — review before sharing
      </AppText>
      <UnsavedNotice />
      <MeasuredView className="flex-1">
        {(size) => (
          <EditorCanvas
            ref={canvasRef}
            size={size}
            draft={draft}
            visibleDetails={visibleDetails}
            selectedBox={controller.selectedBox}
            tool={controller.tool}
            frame={controller.frame}
            onTapImage={actions.hideContentAt}
            onDragEnd={controller.commitDrag}
          />
        )}
      </MeasuredView>
      <View className={CONTENT_COLUMN}>
        <ContextPanel
          draft={draft}
          visibleDetails={visibleDetails}
          actions={actions}
          controller={controller}
          onReview={() => setOpenSheet('review')}
          onAddCenteredArea={() =>
            controller.commitDrag('area', canvasRef.current!.getCenteredArea())
          }
        />
        <EditorToolbar
          draft={draft}
          actions={actions}
          controller={controller}
          onFind={() => setOpenSheet('find')}
        />
      </View>
    </Screen>
  );
}
