import { type ReactNode, useState } from 'react';
import {
  ConfirmDialog,
  reportFailure,
  Sheet,
  SheetChoice,
} from '@/components/ui';
import { CopyIcon, TrashIcon } from '@/lib/icons';
import type { Draft } from '@/lib/schemas/draft';
import { useAppModel } from '@/lib/stores/context';

interface DraftMenuProps {
  draft: Draft;
  onClose: () => void;
}

export function DraftMenu({ draft, onClose }: DraftMenuProps): ReactNode {
  const { duplicateDraft, deleteDraft } = useAppModel().draftsStore.getState();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  if (isConfirmingDelete) {
    return (
      <ConfirmDialog
        question="Delete this draft?"
        consequence="Its edits and private copies are removed for good. Your original screenshots stay as they are."
        confirmLabel="Delete"
        onConfirm={() =>
          reportFailure(
            deleteDraft(draft.id),
            "Couldn't delete the draft. Try again.",
          )
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Draft options" height={212} onClose={onClose}>
      <SheetChoice
        icon={CopyIcon}
        label="Duplicate"
        onPress={() => {
          onClose();
          void reportFailure(
            duplicateDraft(draft),
            "Couldn't duplicate the draft. Free up some storage and try again.",
          );
        }}
      />
      <SheetChoice
        icon={TrashIcon}
        label="Delete"
        isDestructive
        onPress={() => setIsConfirmingDelete(true)}
      />
    </Sheet>
  );
}
