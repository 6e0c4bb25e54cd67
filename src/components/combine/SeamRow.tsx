import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Pill } from '@/components/ui';
import type { SeamMatch } from '@/lib/stitching/overlap/finder';
import type { Scene } from '@/lib/stitching/scene';

const STATUSES = {
  joined: { tone: 'done', text: 'Joined' },
  stacked: { tone: 'secondary', text: 'Stacked' },
  overlap: { tone: 'readout', text: 'Overlap found' },
  duplicate: { tone: 'caution', text: 'Duplicate: the same shot twice' },
  unsure: { tone: 'caution', text: 'No sure overlap; stacked' },
} as const;

interface SeamRowProps {
  scene: Scene;
  /** The seam lies below the shot at this index. */
  index: number;
  match: SeamMatch | undefined;
  onAdjust: () => void;
}

export function SeamRow({
  scene,
  index,
  match,
  onAdjust,
}: SeamRowProps): ReactNode {
  const [upper, lower] = scene.sources.slice(index);
  if (!lower) return null;
  const isJoined = scene.seams.some(({ upperId }) => upperId === upper.assetId);
  const { tone, text } =
    STATUSES[isJoined ? 'joined' : (match?.kind ?? 'stacked')];
  return (
    <View className="-mb-2 min-h-touchTarget flex-row items-center gap-2 pl-inset">
      <AppText variant="detail" tone={tone} className="flex-1">
        {text}
      </AppText>
      {upper.width === lower.width && (
        <Pill
          tone="secondary"
          label="Adjust"
          accessibilityLabel={`Adjust seam ${index + 1}`}
          className="my-1"
          onPress={onAdjust}
        />
      )}
    </View>
  );
}
