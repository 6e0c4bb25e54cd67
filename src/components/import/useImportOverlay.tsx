import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Dialog, ProgressBar, showToast } from '@/components/ui';
import { formatCount } from '@/lib/copy/counts';
import { describeFailedImport } from '@/lib/copy/importFailures';
import { openPaywall } from '@/lib/navigation';
import type { Draft } from '@/lib/schemas/draft';
import { useAppModel } from '@/lib/stores/context';
import type { ImportErrorCause } from '@/lib/stores/importStore';
import { ImportChoiceSheet } from './ImportChoiceSheet';

const ERROR_MESSAGES: Record<ImportErrorCause, string> = {
  picker: "The photo picker didn't return your images. Try again.",
  clipboard:
    'There is no image to paste. Copy one, and allow pasting if you are asked.',
  incoming: 'No image arrived that Blotshot can read. Try again.',
  storage: 'There is not enough storage. Free some up and try again.',
};

function showImportedDrafts(drafts: Draft[]): void {
  if (drafts.length > 1) {
    showToast('done', `${drafts.length} drafts are ready to edit.`);
  } else if (drafts.length === 1) {
    const [{ id, kind }] = drafts;
    router.navigate(kind === 'single' ? `/editor/${id}` : `/combine/${id}`);
  }
}

/** Drives the import under way, and returns its sheet or dialog, or null. */
export function useImportOverlay(): ReactNode {
  const { importStore, services } = useAppModel();
  const { phase, queuedBatches, importQueuedBatch, dismissPhase } =
    useStore(importStore);

  useEffect(() => {
    if (phase.name === 'idle' && queuedBatches.length > 0) {
      void importQueuedBatch();
    } else if (phase.name === 'limitReached') {
      dismissPhase();
      openPaywall('imports');
    } else if (phase.name === 'finished' && phase.failedImports.length === 0) {
      dismissPhase();
      showImportedDrafts(phase.drafts);
    }
  }, [phase, queuedBatches, importQueuedBatch, dismissPhase]);

  switch (phase.name) {
    case 'choosing':
      return (
        <ImportChoiceSheet
          imageCount={phase.images.length}
          droppedCount={phase.droppedCount}
        />
      );
    case 'copying':
      return (
        <Dialog
          title={`Importing ${formatCount(phase.imageCount, 'image')}`}
          closeLabel="Cancel"
          onClose={dismissPhase}
        >
          <View className="pb-2">
            <ProgressBar
              label="Making private copies"
              progress={phase.progress}
            />
          </View>
        </Dialog>
      );
    case 'denied':
      return (
        <Dialog
          title="Photo access is off"
          messages={[
            'Blotshot needs it to copy the screenshots that you choose. Access to selected photos is enough.',
          ]}
          closeLabel="Not now"
          onClose={dismissPhase}
        >
          <Button
            label="Open Settings"
            onPress={services.systemSettings.openAppSettings}
          />
        </Dialog>
      );
    case 'failed':
      return (
        <Dialog
          title="Couldn't import"
          messages={[ERROR_MESSAGES[phase.cause]]}
          closeLabel="Close"
          onClose={dismissPhase}
        />
      );
    case 'finished':
      if (phase.failedImports.length === 0) return null;
      return (
        <Dialog
          title={`Couldn't import ${formatCount(phase.failedImports.length, 'image')}`}
          messages={phase.failedImports.map(describeFailedImport)}
          closeLabel={
            phase.drafts.length > 0 ? 'Continue with the rest' : 'Close'
          }
          onClose={() => {
            dismissPhase();
            showImportedDrafts(phase.drafts);
          }}
        />
      );
    default:
      return null;
  }
}
