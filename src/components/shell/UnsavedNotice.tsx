import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice, Pill } from '@/components/ui';
import { useAppModel } from '@/lib/stores/context';

/** Shown for as long as an autosave has failed. */
export function UnsavedNotice(): ReactNode {
  const { draftsStore } = useAppModel();
  const hasUnsavedDraft = useStore(
    draftsStore,
    (state) => state.unsavedIds.length > 0,
  );
  if (!hasUnsavedDraft) return null;
  return (
    <Notice
      tone="danger"
      title="Couldn't save your latest changes"
      detail="Free up some storage before you close Blotshot."
    >
      <Pill label="Try again" onPress={draftsStore.getState().retrySaves} />
    </Notice>
  );
}
