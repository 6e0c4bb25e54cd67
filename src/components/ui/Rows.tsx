import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { ChevronRightIcon } from '@/lib/icons';
import { springs } from '@/theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface RowProps {
  title: string;
  detail?: string;
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="gap-rowGap pt-3">
      <AppText role="heading" variant="section" tone="heading" className="pl-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** `children` sit at the right edge. */
export function Row({
  title,
  detail,
  children,
}: RowProps & { children?: ReactNode }): ReactNode {
  return (
    <Card className="min-h-14 flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <AppText>{title}</AppText>
        {detail && (
          <AppText variant="detail" tone="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

export function LinkRow({
  onPress,
  ...rowProps
}: RowProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable
      aria-label={rowProps.title}
      accessibilityHint={rowProps.detail}
      pressedScale={0.99}
      onPress={onPress}
    >
      <Row {...rowProps}>
        <Icon icon={ChevronRightIcon} size={20} tone="ornament" />
      </Row>
    </Touchable>
  );
}

interface ToggleRowProps extends RowProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({
  isOn,
  isDisabled = false,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(isOn ? THUMB_TRAVEL : 0, springs.select) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.detail}
      disabled={isDisabled}
      pressedScale={0.99}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps}>
        <View
          className={`h-7 w-12 items-start rounded-full p-[3px] ${isOn ? 'bg-tone-action' : 'bg-surface-control'} ${isDisabled ? 'opacity-40' : ''}`}
        >
          <Animated.View style={thumbStyle}>
            <View
              className={`size-[22px] rounded-full ${isOn ? 'bg-ink-primary' : 'bg-ink-secondary'}`}
            />
          </Animated.View>
        </View>
      </Row>
    </Touchable>
  );
}
