import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { AppText, Button, Sheet, TextField } from '@/components/ui';
import { formatCount } from '@/lib/copy/counts';
import { SCAN_FAILURE_MESSAGE, SCRIPT_SUPPORT_NOTE } from '@/lib/copy/details';
import { findVisibleMatches } from '@/lib/drafts/contentSelection';
import type { TaskState } from '@/lib/hooks/useTask';
import type { Draft } from '@/lib/schemas/draft';
import type { Recognition } from '@/lib/services/scanner';
import type { EditorActions } from './editorActions';

interface FindSheetProps {
  draft: Draft;
  recognitions: TaskState<Recognition[]>;
  actions: EditorActions;
  onRetry: () => void;
  onClose: () => void;
}

export function FindSheet({
  draft,
  recognitions,
  actions,
  onRetry,
  onClose,
}: FindSheetProps): ReactNode {
  const [input, setInput] = useState('');
  const query = useDeferredValue(input.trim());
  const matches = useMemo(
    () =>
      recognitions.status === 'done' && query
        ? findVisibleMatches(draft, recognitions.result, query)
        : [],
    [draft, recognitions, query],
  );
  const statusMessages = {
    running: 'Reading the text…',
    failed: SCAN_FAILURE_MESSAGE,
    done: query
      ? formatCount(matches.length, 'visible match', 'visible matches')
      : 'Capitals and accents are ignored.',
  };

  return (
    // Tall, so that the field and its button stay above the keyboard.
    <Sheet title="Find text" height="90%" onClose={onClose}>
      <TextField
        label="Text to find"
        returnKeyType="search"
        value={input}
        onChangeText={setInput}
      />
      <AppText
        aria-live="polite"
        variant="detail"
        tone={recognitions.status === 'failed' ? 'danger' : 'readout'}
      >
        {statusMessages[recognitions.status]}
      </AppText>
      {recognitions.status === 'failed' ? (
        <Button label="Try again" onPress={onRetry} />
      ) : (
        <Button
          label="Hide matches"
          isDisabled={matches.length === 0}
          onPress={() => {
            onClose();
            actions.hideAreas(matches);
          }}
        />
      )}
      <AppText variant="detail" tone="secondary">
        {SCRIPT_SUPPORT_NOTE}
      </AppText>
    </Sheet>
  );
}
