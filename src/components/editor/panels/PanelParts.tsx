import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, BAR_FONT_SCALE } from '@/components/ui';

export function PanelRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="min-h-touchTarget flex-row items-center gap-x-2">
      {children}
    </View>
  );
}

export function PanelMessage(props: ComponentProps<typeof AppText>): ReactNode {
  return (
    <PanelRow>
      <AppText
        aria-live="polite"
        variant="detail"
        tone="secondary"
        className="flex-1 text-center"
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_FONT_SCALE}
        {...props}
      />
    </PanelRow>
  );
}
