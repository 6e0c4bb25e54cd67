import { createEmitter } from '@/lib/async/emitter';
import type { AdBanner, AdSlot } from '@/lib/services/ads';

const BANNERS: AdBanner[] = [
  {
    id: 'watermark',
    title: 'Drop the watermark',
    body: 'Pro exports clean images.',
    actionLabel: 'See Pro',
    destination: 'paywall',
  },
  {
    id: 'redactions',
    title: 'Hide every detail',
    body: 'Pro has no redaction limit.',
    actionLabel: 'See Pro',
    destination: 'paywall',
  },
  {
    id: 'always-hide',
    title: 'List your own words',
    body: 'Every scan then finds them.',
    actionLabel: 'Open Settings',
    destination: 'settings',
  },
  {
    id: 'threads',
    title: 'Join a whole thread',
    body: 'Pro takes 20 shots at once.',
    actionLabel: 'See Pro',
    destination: 'paywall',
  },
];

// Shared by all slots, so that consecutive screens show different banners.
let loadCount = 0;

/** Serves the app's own banners in turn, without network access. */
export function createBundledAdSlot(): AdSlot {
  const loaded = createEmitter<AdBanner>();
  const failed = createEmitter<Error>();
  return {
    load: () => loaded.emit(BANNERS[loadCount++ % BANNERS.length]),
    onLoaded: loaded.subscribe,
    onFailed: failed.subscribe,
  };
}
