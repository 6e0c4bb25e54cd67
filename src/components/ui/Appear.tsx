import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { springs } from '@/theme/tokens';

const INITIAL_SCALE = 0.94;

/** Springs its children in when they mount. */
export function Appear({ children }: { children: ReactNode }): ReactNode {
  const scale = useSharedValue(INITIAL_SCALE);
  useEffect(() => scale.set(withSpring(1, springs.appear)), [scale]);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
