import { createStore, type StoreApi } from 'zustand';
import { createSerialQueue } from '@/lib/async/serialQueue';
import { type Settings, settingsSchema } from '@/lib/schemas/preferences';
import { parseRecord, serializeRecord } from '@/lib/schemas/record';
import type { KeyValueStore } from '@/lib/services/storage';

const STORAGE_KEY = 'settings';
const DEFAULT_SETTINGS = settingsSchema.parse({});

// A corrupt record may have had the lock on, so it must not expose the drafts.
const RECOVERY_SETTINGS: Settings = { ...DEFAULT_SETTINGS, lockEnabled: true };

export interface SettingsState {
  settings: Settings;
  loadSettings(): Promise<void>;
  /** Rejects, with the settings unchanged, if they cannot be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(storage: KeyValueStore): SettingsStore {
  const enqueue = createSerialQueue();
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    async loadSettings() {
      const json = await storage.getItem(STORAGE_KEY);
      if (json === null) return;
      set({ settings: parseRecord(json, settingsSchema) ?? RECOVERY_SETTINGS });
    },
    updateSettings: (changes) =>
      enqueue(async () => {
        const settings = { ...get().settings, ...changes };
        await storage.setItem(STORAGE_KEY, serializeRecord(settings));
        set({ settings });
      }),
  }));
}
