import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { HapticEffect } from '@/lib/haptics';
import { AppText, BAR_FONT_SCALE } from './AppText';
import { TONE_COLORS } from './tones';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  main: 'bg-tone-action',
  save: 'bg-tone-done',
  danger: 'bg-tone-danger',
  pro: 'bg-tone-pro',
  quiet: 'border border-surface-control',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  haptic?: HapticEffect;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  variant = 'main',
  isDisabled = false,
  isBusy = false,
  ...touchableProps
}: ButtonProps): ReactNode {
  const tone = variant === 'quiet' ? 'primary' : 'onAccent';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      {...touchableProps}
    >
      <View
        className={`min-h-14 flex-row items-center justify-center gap-2 rounded-block px-inset py-3 ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-40' : ''}`}
      >
        {isBusy && <ActivityIndicator aria-hidden color={TONE_COLORS[tone]} />}
        <AppText
          variant="label"
          tone={tone}
          className="shrink text-center"
          maxFontSizeMultiplier={BAR_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
