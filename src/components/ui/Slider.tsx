import NativeSlider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { playHaptic } from '@/lib/haptics';
import { MinusIcon, PlusIcon } from '@/lib/icons';
import { colors, spacing } from '@/theme/tokens';
import { AppText, BAR_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  unit?: string;
  /** Called for each step of a drag. */
  onPreview?: (value: number) => void;
  /** Called once for each gesture. */
  onChange: (value: number) => void;
}

/** A whole-number slider, with step buttons as the alternative to dragging. */
export function Slider({
  label,
  value,
  min,
  max,
  unit,
  onPreview,
  onChange,
}: SliderProps): ReactNode {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const shownValue = draggedValue ?? value;
  return (
    <View className="flex-row items-end">
      <IconButton
        icon={MinusIcon}
        label={`Decrease ${label.toLowerCase()}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <View className="flex-1">
        <View className="-mb-3 flex-row items-center justify-between">
          <AppText
            variant="detail"
            tone="secondary"
            maxFontSizeMultiplier={BAR_FONT_SCALE}
          >
            {label}
          </AppText>
          <AppText
            variant="value"
            tone="readout"
            maxFontSizeMultiplier={BAR_FONT_SCALE}
          >
            {unit ? `${shownValue} ${unit}` : shownValue}
          </AppText>
        </View>
        <NativeSlider
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={shownValue}
          style={{ height: spacing.touchTarget }}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={1}
          minimumTrackTintColor={colors.tone.action}
          maximumTrackTintColor={colors.surface.control}
          thumbTintColor={colors.tone.action}
          onValueChange={(nextValue) => {
            playHaptic('selection');
            setDraggedValue(Math.round(nextValue));
            onPreview?.(Math.round(nextValue));
          }}
          onSlidingComplete={(nextValue) => {
            setDraggedValue(null);
            onChange(Math.round(nextValue));
          }}
        />
      </View>
      <IconButton
        icon={PlusIcon}
        label={`Increase ${label.toLowerCase()}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
