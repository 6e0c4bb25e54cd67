import { colors } from '@/theme/tokens';

export const TONE_COLORS = {
  ...colors.tone,
  primary: colors.ink.primary,
  secondary: colors.ink.secondary,
  onAccent: colors.surface.page,
} as const;

export type Tone = keyof typeof TONE_COLORS;

/** The colour of `tone` at `opacity`, from 0 to 1. */
export function getTranslucentColor(tone: Tone, opacity: number): string {
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return TONE_COLORS[tone] + alpha;
}
