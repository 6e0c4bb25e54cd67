import * as Haptics from 'expo-haptics';
import { logFailure } from '@/lib/async/task';

const EFFECTS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof EFFECTS;

export function playHaptic(effect: HapticEffect): void {
  EFFECTS[effect]().catch(logFailure);
}
