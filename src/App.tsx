import './theme/global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Services } from '@/lib/services';
import { createAppModel } from '@/lib/stores/appModel';
import { AppModelContext } from '@/lib/stores/context';

const routes = require.context('../app', true, /\.tsx$/);

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [model] = useState(() => createAppModel(services));
  return (
    <AppModelContext value={model}>
      <GestureHandlerRootView>
        <ExpoRoot context={routes} />
      </GestureHandlerRootView>
    </AppModelContext>
  );
}
