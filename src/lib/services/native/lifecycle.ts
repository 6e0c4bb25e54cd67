import { AppState } from 'react-native';
import type { AppLifecycle } from '@/lib/services/device';
import { BlotshotSystem } from '../../../../modules/blotshot-system';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'unknown' && state !== 'extension') listener(state);
    });
    return () => subscription.remove();
  },
  // performance.now() stops during sleep, and the user can change Date.now().
  getElapsedMs: () => BlotshotSystem.getElapsedMs(),
};
