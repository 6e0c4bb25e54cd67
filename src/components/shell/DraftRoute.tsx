import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { EmptyState, Header, Screen } from '@/components/ui';
import { ImageOffIcon } from '@/lib/icons';
import { navigateHome } from '@/lib/navigation';
import type { Draft } from '@/lib/schemas/draft';
import { useAppModel } from '@/lib/stores/context';
import { findDraft } from '@/lib/stores/draftsStore';

interface DraftRouteProps {
  screen: ComponentType<{ draft: Draft }>;
}

/** Opens the draft that the route's `id` names, and shows `screen` for it. */
export function DraftRoute({
  screen: DraftScreen,
}: DraftRouteProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { draftsStore, editorStore } = useAppModel();
  const draft = useStore(draftsStore, (state) => findDraft(state, id));
  const isLoading = useStore(
    draftsStore,
    (state) => state.status === 'loading',
  );

  useLayoutEffect(
    () => editorStore.getState().openDraft(id),
    [editorStore, id],
  );

  if (draft) return <DraftScreen key={id} draft={draft} />;
  return (
    <Screen header={<Header title="Draft" onBack={navigateHome} />}>
      {!isLoading && (
        <EmptyState
          icon={ImageOffIcon}
          title="This draft isn't here"
          message="It may have been deleted. Go back to see your drafts."
        />
      )}
    </Screen>
  );
}
