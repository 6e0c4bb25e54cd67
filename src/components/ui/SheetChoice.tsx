import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SheetChoiceProps {
  icon: LucideIcon;
  label: string;
  /** Without a description, the choice is a compact menu row. */
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function SheetChoice({
  icon,
  label,
  description,
  isDestructive = false,
  onPress,
}: SheetChoiceProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      pressedScale={0.99}
      onPress={onPress}
    >
      <View
        className={`flex-row items-center gap-4 rounded-block bg-surface-page px-inset ${description ? 'py-inset' : 'py-2'}`}
      >
        <View
          className={`items-center justify-center rounded-full bg-surface-raised ${description ? 'size-14' : 'size-10'}`}
        >
          <Icon
            icon={icon}
            size={description ? 28 : 20}
            tone={isDestructive ? 'danger' : 'readout'}
          />
        </View>
        <View className="flex-1">
          <AppText variant="label" tone={isDestructive ? 'danger' : 'primary'}>
            {label}
          </AppText>
          {description && (
            <AppText variant="compact" tone="secondary">
              {description}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}
