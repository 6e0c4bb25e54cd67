import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Pill, ProgressBar } from '@/components/ui';
import { formatCount } from '@/lib/copy/counts';
import { SCAN_FAILURE_MESSAGE } from '@/lib/copy/details';
import { EyeOffIcon, ListChecksIcon } from '@/lib/icons';
import type { Draft, Suggestion } from '@/lib/schemas/draft';
import { useAppModel } from '@/lib/stores/context';
import type { EditorActions } from '../editorActions';
import { PanelMessage, PanelRow } from './PanelParts';

const TAP_HINT = 'Tap a word or picture to hide it,\nor drag across words.';

interface ScanPanelProps {
  draft: Draft;
  visibleDetails: Suggestion[];
  actions: EditorActions;
  onReview: () => void;
}

function ScanProgress(): ReactNode {
  const { progress, cancelScan } = useStore(useAppModel().scanStore);
  return (
    <PanelRow>
      <View className="flex-1 pr-2">
        <ProgressBar label="Scanning" progress={progress} />
      </View>
      <Pill tone="secondary" label="Cancel" onPress={cancelScan} />
    </PanelRow>
  );
}

export function ScanPanel({
  draft,
  visibleDetails,
  actions,
  onReview,
}: ScanPanelProps): ReactNode {
  if (draft.scanState === 'scanning') return <ScanProgress />;
  const hasSuggestions = draft.suggestions.length > 0;
  const counts = `${formatCount(draft.redactions.length, 'redaction')}, ${formatCount(visibleDetails.length, 'suggestion')} left.\nTap anything else to hide it.`;
  return (
    <>
      {draft.scanState === 'none' && (
        <PanelMessage tone="primary">
          Scan to find personal details.
        </PanelMessage>
      )}
      {draft.scanState === 'failed' && (
        <PanelMessage role="alert" tone="danger">
          {SCAN_FAILURE_MESSAGE}
        </PanelMessage>
      )}
      {draft.scanState === 'done' && (
        <PanelMessage tone="readout">
          {hasSuggestions
            ? counts
            : 'The scan found no details. It reads Latin script only.'}
        </PanelMessage>
      )}
      {hasSuggestions ? (
        <PanelRow>
          <Pill
            icon={ListChecksIcon}
            label="Review"
            className="flex-1"
            onPress={onReview}
          />
          {visibleDetails.length > 0 && (
            <Pill
              isFilled
              icon={EyeOffIcon}
              label="Hide all"
              className="flex-1"
              onPress={actions.hideAllSuggestions}
            />
          )}
        </PanelRow>
      ) : (
        draft.scanState !== 'failed' && <PanelMessage>{TAP_HINT}</PanelMessage>
      )}
    </>
  );
}
