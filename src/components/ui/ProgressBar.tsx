import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/theme/tokens';
import { AppText } from './AppText';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <View className="flex-row items-center gap-2">
        <ActivityIndicator aria-hidden color={colors.tone.action} />
        <AppText variant="detail" tone="secondary" className="flex-1">
          {label}
        </AppText>
        <AppText variant="value" tone="readout">{`${percent}%`}</AppText>
      </View>
      <View className="h-1 overflow-hidden rounded-full bg-surface-control">
        <View className="h-1 bg-tone-action" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
