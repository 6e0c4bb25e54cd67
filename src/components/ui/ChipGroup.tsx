import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import type { ChoiceProps } from './SegmentedSwitch';
import { Touchable } from './Touchable';

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-x-2"
    >
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          haptic="selection"
          onPress={() => onChange(option.value)}
        >
          <View
            className={`rounded-pill border border-tone-action/60 px-3 py-2 ${option.value === value ? 'bg-tone-action' : ''}`}
          >
            <AppText
              variant="compact"
              tone={option.value === value ? 'onAccent' : 'primary'}
            >
              {option.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
