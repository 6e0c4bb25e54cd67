import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: number;
  isDisabled?: boolean;
  isExpanded?: boolean;
}

export function IconButton({
  label,
  onPress,
  size = 20,
  isDisabled = false,
  isExpanded,
  ...iconProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={onPress}
      pressedScale={0.92}
    >
      <View
        className={`size-touchTarget items-center justify-center rounded-block ${isExpanded ? 'bg-surface-control' : ''} ${isDisabled ? 'opacity-40' : ''}`}
      >
        <Icon size={size} {...iconProps} />
      </View>
    </Touchable>
  );
}
