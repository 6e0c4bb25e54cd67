import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { loadAsync as loadFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useEffect } from 'react';
import { View } from 'react-native';
import { LockOverlay, WhenUnlocked } from '@/components/lock/LockGate';
import { ToastHost } from '@/components/ui';
import { useTask } from '@/lib/hooks/useTask';
import { navigateHome } from '@/lib/navigation';
import { type AppModel, subscribeToDevice } from '@/lib/stores/appModel';
import { useAppModel } from '@/lib/stores/context';
import { colors, fonts } from '@/theme/tokens';
import { FailureScreen } from './FailureScreen';

const FONT_ASSETS = {
  [fonts.regular]: JetBrainsMono_400Regular,
  [fonts.emphasis]: JetBrainsMono_500Medium,
};

/** Home runs every import, so an incoming share brings it to the front. */
function showHomeOnIncomingBatch({ importStore }: AppModel): () => void {
  return importStore.subscribe((state, previous) => {
    if (state.queuedBatches.length > previous.queuedBatches.length)
      navigateHome();
  });
}

export function RootLayout(): ReactNode {
  const model = useAppModel();
  const [startup, retryStartup] = useTask(
    useCallback(
      () => Promise.all([loadFonts(FONT_ASSETS), model.loadState()]),
      [model],
    ),
  );
  const isReady = startup.status === 'done';

  useEffect(() => showHomeOnIncomingBatch(model), [model]);
  useEffect(() => {
    if (startup.status !== 'running') hideSplashScreen();
    if (startup.status === 'done') return subscribeToDevice(model);
  }, [model, startup.status]);

  return (
    <View className="flex-1 overflow-hidden bg-surface-page">
      <StatusBar style="light" />
      <Stack
        screenLayout={({ children }) => (
          <WhenUnlocked>{isReady && children}</WhenUnlocked>
        )}
        screenOptions={{
          headerShown: false,
          animation: 'slide_from_right',
          // Only the screen's edge goes back; elsewhere a swipe edits the image.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.surface.page },
        }}
      >
        <Stack.Screen name="index" />
        <Stack.Screen
          name="paywall"
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack>
      <WhenUnlocked>
        <ToastHost />
      </WhenUnlocked>
      {isReady && <LockOverlay />}
      {startup.status === 'failed' && (
        <FailureScreen
          title="Couldn't open Blotshot's storage"
          onRetry={retryStartup}
        />
      )}
    </View>
  );
}
