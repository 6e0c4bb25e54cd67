import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { type Tone, TONE_COLORS } from './tones';

/** Caps large text in pinned bars, which would otherwise crowd out the content. */
export const BAR_FONT_SCALE = 1.3;

const VARIANT_CLASSES = {
  display: 'font-emphasis text-display',
  title: 'font-emphasis text-title',
  label: 'font-emphasis text-label',
  text: 'font-regular text-text',
  value: 'font-emphasis text-text',
  compact: 'font-regular text-compact',
  control: 'font-emphasis text-compact',
  detail: 'font-regular text-detail',
  section: 'font-emphasis text-detail uppercase tracking-[0.4px]',
  tag: 'font-regular text-tag',
} as const;

interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

export function AppText({
  variant = 'text',
  tone = 'primary',
  className = '',
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={{ color: TONE_COLORS[tone] }}
      maxFontSizeMultiplier={2}
      {...textProps}
    />
  );
}
