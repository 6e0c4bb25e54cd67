import { createBundledAdSlot } from '@/lib/ads/bundledAdSlot';
import { createEmitter } from '@/lib/async/emitter';
import type { AdBanner, AdSlot } from '@/lib/services/ads';
import type { SwitchValues } from './switches';

export const FIXED_BANNER: AdBanner = {
  id: 'fixed',
  title: 'Test banner',
  body: 'A fixed stand-in.',
  actionLabel: 'See Pro',
  destination: 'paywall',
};

export function createFakeAdSlot(behavior: SwitchValues['ads']): AdSlot {
  if (behavior === 'bundled') return createBundledAdSlot();
  const loaded = createEmitter<AdBanner>();
  const failed = createEmitter<Error>();
  return {
    load() {
      if (behavior === 'fixed') loaded.emit(FIXED_BANNER);
      if (behavior === 'fail')
        failed.emit(new Error('Fake ad error: ads=fail'));
    },
    onLoaded: loaded.subscribe,
    onFailed: failed.subscribe,
  };
}
