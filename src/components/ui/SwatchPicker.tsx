import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { fillSwatches } from '@/theme/swatches';
import { Touchable } from './Touchable';

interface SwatchPickerProps {
  label: string;
  value: string;
  onChange: (color: string) => void;
}

export function SwatchPicker({
  label,
  value,
  onChange,
}: SwatchPickerProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
    >
      <View role="radiogroup" aria-label={label} className="flex-row">
        {fillSwatches.map(({ name, color }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            className="items-center"
            haptic="selection"
            onPress={() => color !== value && onChange(color)}
          >
            <View
              className={`rounded-full border-2 p-0.5 ${color === value ? 'border-tone-action' : 'border-transparent'}`}
            >
              <View
                className="size-7 rounded-full border border-ink-ornament"
                style={{ backgroundColor: color }}
              />
            </View>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}
