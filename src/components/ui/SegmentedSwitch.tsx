import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, BAR_FONT_SCALE } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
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
            className="shrink grow"
            haptic="selection"
            onPress={() => !isSelected && onChange(option.value)}
          >
            <View
              className={`my-1 items-center rounded-field px-1 py-2 ${isSelected ? 'bg-tone-action' : ''}`}
            >
              <AppText
                variant="control"
                tone={isSelected ? 'onAccent' : 'secondary'}
                numberOfLines={1}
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
