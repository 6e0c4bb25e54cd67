import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme/tokens';
import { type Tone, TONE_COLORS } from './tones';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  /** 'ornament' has too little contrast for text, so only icons offer it. */
  tone?: Tone | 'ornament';
}

export function Icon({
  icon: Glyph,
  size = 24,
  tone = 'primary',
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={tone === 'ornament' ? colors.ink.ornament : TONE_COLORS[tone]}
        strokeWidth={size < 20 || tone === 'onAccent' ? 2 : 1.5}
      />
    </View>
  );
}
