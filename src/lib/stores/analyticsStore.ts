import { createStore, type StoreApi } from 'zustand';
import { logFailure } from '@/lib/async/task';
import {
  type AnalyticsCounts,
  analyticsCountsSchema,
} from '@/lib/schemas/preferences';
import { parseRecord, serializeRecord } from '@/lib/schemas/record';
import type { KeyValueStore } from '@/lib/services/storage';
import type { SettingsStore } from './settingsStore';

const STORAGE_KEY = 'analytics';
const ZERO_COUNTS = analyticsCountsSchema.parse({});

export interface AnalyticsState {
  counts: AnalyticsCounts;
  loadCounts(): Promise<void>;
  countEvent(event: keyof AnalyticsCounts): void;
  /** Opting out also erases the stored counts. */
  setOptOut(analyticsOptOut: boolean): Promise<void>;
}

export type AnalyticsStore = StoreApi<AnalyticsState>;

export function createAnalyticsStore(
  storage: KeyValueStore,
  settingsStore: SettingsStore,
): AnalyticsStore {
  return createStore<AnalyticsState>((set, get) => ({
    counts: ZERO_COUNTS,
    async loadCounts() {
      const json = await storage.getItem(STORAGE_KEY);
      set({ counts: parseRecord(json, analyticsCountsSchema) ?? ZERO_COUNTS });
    },
    countEvent(event) {
      if (settingsStore.getState().settings.analyticsOptOut) return;
      const counts = { ...get().counts, [event]: get().counts[event] + 1 };
      set({ counts });
      storage.setItem(STORAGE_KEY, serializeRecord(counts)).catch(logFailure);
    },
    async setOptOut(analyticsOptOut) {
      await settingsStore.getState().updateSettings({ analyticsOptOut });
      if (!analyticsOptOut) return;
      await storage.removeItem(STORAGE_KEY);
      set({ counts: ZERO_COUNTS });
    },
  }));
}
