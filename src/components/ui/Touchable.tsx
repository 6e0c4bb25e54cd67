import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { type HapticEffect, playHaptic } from '@/lib/haptics';
import { springs } from '@/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress'> {
  children: ReactNode;
  onPress: () => void;
  pressedScale?: number;
  haptic?: HapticEffect;
}

/** The base of every control: a 44 dp target with a spring and a haptic. */
export function Touchable({
  children,
  onPress,
  pressedScale = 0.97,
  haptic = 'light',
  className = '',
  ...pressableProps
}: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * 0.2,
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));
  return (
    <Pressable
      role="button"
      className={`min-h-touchTarget min-w-touchTarget justify-center ${className}`}
      onPressIn={() => pressProgress.set(withSpring(1, springs.press))}
      onPressOut={() => pressProgress.set(withSpring(0, springs.press))}
      onPress={() => {
        playHaptic(haptic);
        onPress();
      }}
      {...pressableProps}
    >
      <Animated.View style={pressStyle}>{children}</Animated.View>
    </Pressable>
  );
}
