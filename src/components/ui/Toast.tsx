import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { logFailure } from '@/lib/async/task';
import { playHaptic } from '@/lib/haptics';
import { AppText } from './AppText';
import { CONTENT_COLUMN } from './Screen';
import { TONE_COLORS } from './tones';

export type ToastTone = 'done' | 'danger' | 'caution' | 'readout';

// Clears the header. At the bottom, a toast would cover the main buttons.
const TOP_OFFSET = 60;

const toastConfig: ToastConfig = {
  message: ({ text1, props, isVisible }) =>
    isVisible && (
      <View className={CONTENT_COLUMN}>
        <View
          role="alert"
          className="rounded-notice border-l-[3px] bg-surface-control p-inset"
          style={{ borderLeftColor: TONE_COLORS[props.tone as ToastTone] }}
        >
          <AppText>{text1}</AppText>
        </View>
      </View>
    ),
};

export function showToast(tone: ToastTone, message: string): void {
  const needsAttention = tone === 'danger' || tone === 'caution';
  if (tone === 'done') playHaptic('success');
  if (tone === 'danger') playHaptic('error');
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    props: { tone },
    visibilityTime: needsAttention ? 5000 : 2500,
  });
}

/** Shows `message` if `action` rejects. */
export async function reportFailure(
  action: Promise<unknown>,
  message: string,
): Promise<void> {
  try {
    await action;
  } catch (error) {
    logFailure(error);
    showToast('danger', message);
  }
}

/** Toasts ignore touches, so that they never block the canvas beneath them. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Toast
        type="message"
        config={toastConfig}
        topOffset={insets.top + TOP_OFFSET}
      />
    </View>
  );
}
