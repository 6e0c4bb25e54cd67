import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GLYPH_ADVANCE, spacing, typeScale } from '@/theme/tokens';
import { AppText, BAR_FONT_SCALE } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments are equal, unless that would cut a label short. */
function getMinSegmentWidth(label: string): number {
  const glyphWidth = typeScale.compact[0] * GLYPH_ADVANCE;
  return Math.max(
    spacing.touchTarget,
    Math.ceil(label.length * glyphWidth) + 12,
  );
}

export function SegmentedSwitch<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row gap-1 rounded-block bg-surface-panel px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            className="flex-1"
            style={{ minWidth: getMinSegmentWidth(option.label) }}
            haptic="selection"
            onPress={() => !isSelected && onChange(option.value)}
          >
            <View
              className={`my-1 items-center rounded-field py-2 ${isSelected ? 'bg-tone-action' : ''}`}
            >
              <AppText
                variant="control"
                tone={isSelected ? 'onAccent' : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={BAR_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
