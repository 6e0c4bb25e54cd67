import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckIcon } from '@/lib/icons';
import { AppText, BAR_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
}: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      pressedScale={0.99}
      onPress={() => onChange(!isChecked)}
    >
      <View className="flex-row items-center gap-3">
        <View
          className={`size-6 items-center justify-center rounded-md border-2 border-tone-action ${isChecked ? 'bg-tone-action' : ''}`}
        >
          {isChecked && <Icon icon={CheckIcon} size={16} tone="onAccent" />}
        </View>
        <AppText className="flex-1" maxFontSizeMultiplier={BAR_FONT_SCALE}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
