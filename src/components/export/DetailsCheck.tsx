import { type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { Card, Notice, Pill, ProgressBar } from '@/components/ui';
import { describeSuggestion, describeVisibleDetails } from '@/lib/copy/details';
import { listVisibleDetails } from '@/lib/drafts/visibleDetails';
import { navigateBack } from '@/lib/navigation';
import type { Draft, Suggestion } from '@/lib/schemas/draft';
import { useAppModel } from '@/lib/stores/context';

/** Lists the found details that the export still shows. It never blocks saving. */
export function DetailsCheck({ draft }: { draft: Draft }): ReactNode {
  const { scanStore, editorStore } = useAppModel();
  const { progress, scanDraft } = useStore(scanStore);
  const details = useMemo(() => listVisibleDetails(draft), [draft]);

  const scanUnlessDone = useEffectEvent(() => {
    if (draft.scanState !== 'done') void scanDraft(draft);
  });
  useEffect(() => scanUnlessDone(), []);

  function showInEditor({ id }: Suggestion): void {
    editorStore
      .getState()
      .setSelection({ kind: 'suggestion', id, shouldReveal: true });
    navigateBack();
  }

  if (draft.scanState === 'failed') {
    return (
      <Notice
        tone="caution"
        title="Not checked"
        detail="The scan failed. Look the image over before you share it."
      >
        <Pill label="Check again" onPress={() => scanDraft(draft)} />
      </Notice>
    );
  }
  if (draft.scanState !== 'done') {
    return (
      <Card>
        <ProgressBar label="Checking for visible details" progress={progress} />
      </Card>
    );
  }
  if (details.length === 0) {
    return (
      <Notice
        tone="readout"
        title="The scan found nothing more"
        detail="It may miss details, so look the image over."
      />
    );
  }
  return (
    <Notice tone="caution" title={describeVisibleDetails(details)}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={details}
        renderItem={({ item }) => (
          <Pill
            tone="readout"
            label={describeSuggestion(item)}
            className="mr-2 max-w-56"
            onPress={() => showInEditor(item)}
          />
        )}
      />
    </Notice>
  );
}
