import { Image } from 'expo-image';
import { router } from 'expo-router';
import { memo, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppText, Icon, IconButton, Touchable } from '@/components/ui';
import { logFailure } from '@/lib/async/task';
import { formatCount } from '@/lib/copy/counts';
import { EllipsisIcon, ImagesIcon } from '@/lib/icons';
import type { Draft } from '@/lib/schemas/draft';
import { useAppModel } from '@/lib/stores/context';

const KIND_LABELS = { single: 'Single', combined: 'Combined' };

const dateFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
});

interface DraftTileProps {
  draft: Draft;
  width: number;
  isActive: boolean;
  onOpenMenu: (draft: Draft) => void;
}

/** Null until the overview of this very revision exists. */
function useOverviewUri(draft: Draft, isActive: boolean): string | null {
  const { draftsStore, services } = useAppModel();
  const [readyPath, setReadyPath] = useState<string | null>(null);
  useEffect(() => {
    if (!isActive) return;
    let isCurrent = true;
    draftsStore
      .getState()
      .ensureOverview(draft)
      .then(
        () => isCurrent && setReadyPath(draft.workingImagePath),
        logFailure,
      );
    return () => {
      isCurrent = false;
    };
  }, [draft, draftsStore, isActive]);
  return readyPath === draft.workingImagePath
    ? services.draftFiles.getUri(readyPath)
    : null;
}

export const DraftTile = memo(function DraftTile({
  draft,
  width,
  isActive,
  onOpenMenu,
}: DraftTileProps): ReactNode {
  const uri = useOverviewUri(draft, isActive);
  const kind = KIND_LABELS[draft.kind];
  const count = formatCount(draft.redactions.length, 'redaction');
  const date = dateFormat.format(new Date(draft.updatedAt));
  return (
    <View style={{ width }}>
      <Touchable
        aria-label={`${kind} draft, ${count}, ${date}`}
        pressedScale={0.99}
        onPress={() => router.navigate(`/editor/${draft.id}`)}
        onLongPress={() => onOpenMenu(draft)}
      >
        <View className="overflow-hidden rounded-block bg-surface-panel">
          <View className="h-40 items-center justify-center bg-surface-raised">
            {uri ? (
              <Image
                source={{ uri }}
                accessibilityLabel="Redacted thumbnail"
                cachePolicy="memory"
                contentFit="cover"
                contentPosition="top"
                style={{ width: '100%', height: '100%' }}
              />
            ) : (
              <Icon icon={ImagesIcon} tone="ornament" />
            )}
          </View>
          <View className="gap-0.5 p-3">
            <AppText variant="detail" tone="readout">
              {count}
            </AppText>
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <AppText variant="tag" tone="secondary">
                {date}
              </AppText>
              <AppText
                variant="tag"
                tone={draft.kind === 'single' ? 'action' : 'heading'}
              >
                {kind}
              </AppText>
            </View>
          </View>
        </View>
      </Touchable>
      <View className="absolute right-0 top-0">
        <View className="absolute inset-2 rounded-full bg-surface-page/85" />
        <IconButton
          icon={EllipsisIcon}
          size={18}
          label="Draft options"
          onPress={() => onOpenMenu(draft)}
        />
      </View>
    </View>
  );
});
