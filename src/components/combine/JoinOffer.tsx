import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Notice, Pill, ProgressBar } from '@/components/ui';
import { formatCount } from '@/lib/copy/counts';
import type { CombineLayout } from '@/lib/schemas/draft';
import { findSeam, type Scene } from '@/lib/stitching/scene';
import type { OverlapSearch } from './useOverlaps';

interface JoinOfferProps {
  scene: Scene;
  search: OverlapSearch;
  onChange: (changes: Partial<CombineLayout>) => void;
}

export function JoinOffer({
  scene,
  search,
  onChange,
}: JoinOfferProps): ReactNode {
  const { state } = search;
  if (state.status === 'running') {
    return (
      <Card className="flex-row items-center gap-3">
        <View className="flex-1">
          <ProgressBar label="Finding overlaps" progress={state.progress} />
        </View>
        <Pill tone="secondary" label="Cancel" onPress={search.cancelSearch} />
      </Card>
    );
  }
  if (state.status === 'failed' || !state.result) {
    return (
      <Notice tone="caution" title="Not checked for overlaps">
        <Pill label="Check again" onPress={search.restartSearch} />
      </Notice>
    );
  }

  const { joined } = state.result;
  const hasUnjoinedOverlap = joined.seams.some(
    ({ upperId, lowerId }) => !findSeam(scene.seams, upperId, lowerId),
  );
  if (hasUnjoinedOverlap) {
    return (
      <Notice
        tone="action"
        title="These shots overlap"
        detail="Join them in order, with the repeated parts kept once."
      >
        <Pill
          isFilled
          label="Join shots"
          onPress={() => onChange({ mode: 'vertical', ...joined })}
        />
      </Notice>
    );
  }
  if (scene.seams.length === 0) return null;
  const stackedCount = scene.sources.length - 1 - scene.seams.length;
  return (
    <Notice
      tone={stackedCount > 0 ? 'caution' : 'done'}
      title={`${formatCount(scene.seams.length, 'seam')} joined`}
      detail={
        stackedCount > 0
          ? `${formatCount(stackedCount, 'seam is', 'seams are')} stacked with nothing trimmed, and marked below.`
          : undefined
      }
    >
      <Pill
        tone="secondary"
        label="Separate shots"
        onPress={() => onChange({ seams: [] })}
      />
    </Notice>
  );
}
