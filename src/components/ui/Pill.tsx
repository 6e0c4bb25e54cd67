import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, BAR_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { getTranslucentColor, type Tone } from './tones';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  /** Starts with `label`, and adds what a screen reader cannot see. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: LucideIcon;
  tone?: Tone;
  isFilled?: boolean;
  className?: string;
}

export function Pill({
  label,
  accessibilityLabel = label,
  icon,
  tone = 'action',
  isFilled = false,
  ...touchableProps
}: PillProps): ReactNode {
  const contentTone = isFilled ? 'onAccent' : tone;
  return (
    <Touchable aria-label={accessibilityLabel} {...touchableProps}>
      <View
        className="min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1.5"
        style={{
          backgroundColor: getTranslucentColor(tone, isFilled ? 1 : 0.14),
          borderColor: getTranslucentColor(tone, 0.42),
        }}
      >
        {icon && <Icon icon={icon} size={14} tone={contentTone} />}
        <AppText
          variant="control"
          tone={contentTone}
          className="shrink"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={1 / BAR_FONT_SCALE}
          maxFontSizeMultiplier={BAR_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
