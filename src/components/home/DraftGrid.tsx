import type { ReactNode } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { UnsavedNotice } from '@/components/shell/UnsavedNotice';
import { EmptyState, Notice, Pill } from '@/components/ui';
import { formatCount } from '@/lib/copy/counts';
import { ImagesIcon } from '@/lib/icons';
import type { Draft } from '@/lib/schemas/draft';
import { useAppModel } from '@/lib/stores/context';
import { colors, spacing } from '@/theme/tokens';
import { DraftTile } from './DraftTile';

const MIN_TILE_WIDTH = 180;

interface DraftGridProps {
  width: number;
  /** False while Home is covered, when rendering overviews would be wasted. */
  isActive: boolean;
  onOpenMenu: (draft: Draft) => void;
}

function EmptyGrid(): ReactNode {
  const { status, loadDrafts } = useStore(useAppModel().draftsStore);
  switch (status) {
    case 'loading':
      return (
        <ActivityIndicator
          aria-label="Loading drafts"
          color={colors.tone.action}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="danger"
          title="Couldn't load your drafts"
          detail="They are still on this device."
        >
          <Pill label="Try again" onPress={loadDrafts} />
        </Notice>
      );
    case 'loaded':
      return (
        <EmptyState
          icon={ImagesIcon}
          title="No drafts yet"
          message="Import a screenshot to hide names, faces and numbers, or several to join them. Images stay on this device."
        />
      );
  }
}

export function DraftGrid({ width, ...tileProps }: DraftGridProps): ReactNode {
  const { drafts, corruptCount } = useStore(useAppModel().draftsStore);
  const rowWidth = width - 2 * spacing.gutter;
  const columnCount = Math.max(2, Math.floor(rowWidth / MIN_TILE_WIDTH));
  const tileWidth =
    (rowWidth - (columnCount - 1) * spacing.tileGap) / columnCount;
  return (
    <FlatList
      key={columnCount}
      data={drafts}
      numColumns={columnCount}
      initialNumToRender={4}
      windowSize={3}
      contentContainerStyle={{
        gap: spacing.tileGap,
        paddingHorizontal: spacing.gutter,
        paddingBottom: spacing.rowGap,
      }}
      columnWrapperStyle={{ gap: spacing.tileGap }}
      renderItem={({ item }) => (
        <DraftTile draft={item} width={tileWidth} {...tileProps} />
      )}
      ListEmptyComponent={EmptyGrid}
      ListHeaderComponent={
        <View className="gap-rowGap">
          <UnsavedNotice />
          {corruptCount > 0 && (
            <Notice
              tone="caution"
              title={`${formatCount(corruptCount, 'draft')} couldn't be opened`}
              detail="Nothing was deleted. Clear all drafts, in Settings, removes damaged ones too."
            />
          )}
        </View>
      }
    />
  );
}
