import type { AdBanner, AdSlot } from '@/lib/services/ads';

export const AD_LOAD_TIMEOUT_MS = 3000;
export const AD_ROTATION_INTERVAL_MS = 45_000;

/**
 * Loads a banner now and at each interval. `onChange` gets one result for each
 * load: the banner, or null after a failure or a timeout. Returns the stopper.
 */
export function startAdRotation(
  createSlot: () => AdSlot,
  onChange: (banner: AdBanner | null) => void,
): () => void {
  let cleanups: (() => void)[] = [];

  function cancelLoad(): void {
    cleanups.forEach((cleanup) => cleanup());
    cleanups = [];
  }

  function settleLoad(banner: AdBanner | null): void {
    cancelLoad();
    onChange(banner);
  }

  function loadBanner(): void {
    const slot = createSlot();
    const timeout = setTimeout(() => settleLoad(null), AD_LOAD_TIMEOUT_MS);
    cleanups = [
      () => clearTimeout(timeout),
      slot.onLoaded(settleLoad),
      slot.onFailed(() => settleLoad(null)),
    ];
    slot.load();
  }

  loadBanner();
  const interval = setInterval(loadBanner, AD_ROTATION_INTERVAL_MS);
  return () => {
    clearInterval(interval);
    cancelLoad();
  };
}
