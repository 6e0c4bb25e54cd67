import { createStore, type StoreApi } from 'zustand';
import { logFailure } from '@/lib/async/task';
import { addBatch, getBatchesUsed } from '@/lib/plan/usage';
import {
  type UsageCounter,
  usageCounterSchema,
} from '@/lib/schemas/preferences';
import { parseRecord, serializeRecord } from '@/lib/schemas/record';
import type { KeyValueStore } from '@/lib/services/storage';

const STORAGE_KEY = 'usage';

export interface UsageState {
  /** Import batches on the current local day. */
  batchesUsed: number;
  loadUsage(): Promise<void>;
  /** Recomputes `batchesUsed` for the current time. */
  syncWithClock(): void;
  recordBatch(): Promise<void>;
}

export type UsageStore = StoreApi<UsageState>;

export function createUsageStore(storage: KeyValueStore): UsageStore {
  let usage: UsageCounter | null = null;
  return createStore<UsageState>((set, get) => ({
    batchesUsed: 0,
    async loadUsage() {
      usage = parseRecord(
        await storage.getItem(STORAGE_KEY),
        usageCounterSchema,
      );
      get().syncWithClock();
    },
    syncWithClock: () =>
      set({ batchesUsed: getBatchesUsed(usage, new Date()) }),
    async recordBatch() {
      usage = addBatch(usage, new Date());
      get().syncWithClock();
      await storage
        .setItem(STORAGE_KEY, serializeRecord(usage))
        .catch(logFailure);
    },
  }));
}
