import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { type Tone, TONE_COLORS } from './tones';

interface NoticeProps {
  tone: Tone;
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** A status card that stays on screen. */
export function Notice({
  tone,
  title,
  detail,
  children,
}: NoticeProps): ReactNode {
  return (
    <Card
      className="gap-1 border-l-[3px]"
      style={{ borderLeftColor: TONE_COLORS[tone] }}
    >
      <View
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        className="flex-row gap-2"
      >
        <View
          className="mt-1.5 size-2.5 rounded-full"
          style={{ backgroundColor: TONE_COLORS[tone] }}
        />
        <AppText variant="value" className="flex-1">
          {title}
        </AppText>
      </View>
      {detail && (
        <AppText variant="detail" tone="secondary">
          {detail}
        </AppText>
      )}
      {children && (
        <View className="-mb-2 flex-row flex-wrap gap-x-2">{children}</View>
      )}
    </Card>
  );
}
