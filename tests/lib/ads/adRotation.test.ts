import {
  AD_LOAD_TIMEOUT_MS,
  AD_ROTATION_INTERVAL_MS,
  startAdRotation,
} from '@/lib/ads/adRotation';
import { createBundledAdSlot } from '@/lib/ads/bundledAdSlot';
import { createEmitter } from '@/lib/async/emitter';
import { FIXED_BANNER } from '../../../dev/stand-ins/fakeAdSlot';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function startManualSlot() {
  const loaded = createEmitter();
  const failed = createEmitter();
  const results = [];
  const stopRotation = startAdRotation(
    () => ({
      load() {},
      onLoaded: loaded.subscribe,
      onFailed: failed.subscribe,
    }),
    (banner) => results.push(banner),
  );
  return { loaded, failed, results, stopRotation };
}

test('a loaded banner is reported', () => {
  const { loaded, results } = startManualSlot();
  loaded.emit(FIXED_BANNER);
  jest.advanceTimersByTime(AD_LOAD_TIMEOUT_MS);
  expect(results).toEqual([FIXED_BANNER]);
});

test('a failed load collapses the slot', () => {
  const { failed, results } = startManualSlot();
  failed.emit(new Error('No fill'));
  expect(results).toEqual([null]);
});

test('a slow load collapses the slot, and its late result is ignored', () => {
  const { loaded, results } = startManualSlot();
  jest.advanceTimersByTime(AD_LOAD_TIMEOUT_MS);
  loaded.emit(FIXED_BANNER);
  expect(results).toEqual([null]);
});

test('only the first of several events counts', () => {
  const { loaded, failed, results } = startManualSlot();
  loaded.emit(FIXED_BANNER);
  loaded.emit(FIXED_BANNER);
  failed.emit(new Error('No fill'));
  expect(results).toEqual([FIXED_BANNER]);
});

test('stopping mid-load leaves no listener and no timer', () => {
  const { loaded, results, stopRotation } = startManualSlot();
  stopRotation();
  loaded.emit(FIXED_BANNER);
  expect(results).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test('the bundled slot rotates through different banners', () => {
  const ids = new Set();
  startAdRotation(createBundledAdSlot, (banner) => ids.add(banner.id));
  jest.advanceTimersByTime(3 * AD_ROTATION_INTERVAL_MS);
  expect(ids.size).toBe(4);
});
