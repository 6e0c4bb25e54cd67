import { type ReactNode, useCallback, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Appear, AppText, Button, Icon, Screen } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { FingerprintIcon } from '@/lib/icons';
import { navigateHome } from '@/lib/navigation';
import type { AuthenticationResult } from '@/lib/services/device';
import { useAppModel } from '@/lib/stores/context';

const ERROR_MESSAGES: Partial<Record<AuthenticationResult, string>> = {
  failed: "That didn't unlock Blotshot. Try again.",
  unavailable:
    "This device no longer has a passcode. Set one in the device's settings, then unlock. Your drafts are kept.",
};

export function LockScreen(): ReactNode {
  const { lockStore } = useAppModel();
  const lastResult = useStore(lockStore, (state) => state.lastResult);
  const errorMessage = lastResult && ERROR_MESSAGES[lastResult];

  const requestUnlock = useCallback(async () => {
    await lockStore.getState().unlockApp();
    playHaptic(lockStore.getState().isLocked ? 'error' : 'success');
  }, [lockStore]);

  useEffect(() => {
    navigateHome();
    void requestUnlock();
  }, [requestUnlock]);

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-sectionGap p-gutter">
        <Appear>
          <View className="size-24 items-center justify-center rounded-full bg-surface-raised">
            <Icon icon={FingerprintIcon} size={48} tone="action" />
          </View>
        </Appear>
        <View className="gap-2">
          <AppText role="heading" variant="title" className="text-center">
            Blotshot is locked
          </AppText>
          <AppText tone="secondary" className="text-center">
            Unlock it the way you unlock this device.
          </AppText>
        </View>
        {errorMessage && (
          <AppText
            role="alert"
            variant="detail"
            tone="danger"
            className="text-center"
          >
            {errorMessage}
          </AppText>
        )}
        <Button label="Unlock" className="w-56" onPress={requestUnlock} />
      </ScrollView>
    </Screen>
  );
}
