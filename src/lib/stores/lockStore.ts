import { createStore, type StoreApi } from 'zustand';
import { logFailure } from '@/lib/async/task';
import type { Services } from '@/lib/services';
import type {
  AuthenticationResult,
  LifecycleState,
} from '@/lib/services/device';
import type { SettingsStore } from './settingsStore';

const LOCK_TIMEOUT_MS = 60_000;

export interface LockState {
  isLocked: boolean;
  /** True in the background with the lock on, so that no frame shows on return. */
  isCovered: boolean;
  /** The outcome of the last attempt on the lock screen. */
  lastResult: AuthenticationResult | null;
  /** Applies the stored setting at launch. */
  initializeLock(): void;
  handleLifecycleChange(state: LifecycleState): void;
  unlockApp(): Promise<void>;
  /** Changes the setting only after a successful authentication. */
  setLockEnabled(lockEnabled: boolean): Promise<AuthenticationResult>;
}

export type LockStore = StoreApi<LockState>;

export function createLockStore(
  {
    authentication,
    screenPrivacy,
    lifecycle,
  }: Pick<Services, 'authentication' | 'screenPrivacy' | 'lifecycle'>,
  settingsStore: SettingsStore,
): LockStore {
  const isLockEnabled = (): boolean =>
    settingsStore.getState().settings.lockEnabled;
  let backgroundedAtMs: number | null = null;
  let isPrompting = false;

  function applyScreenPrivacy(): void {
    screenPrivacy.setProtected(isLockEnabled()).catch(logFailure);
  }

  async function promptUser(message: string): Promise<AuthenticationResult> {
    // On Android a second call cancels the prompt that is already open.
    if (isPrompting) return 'cancelled';
    isPrompting = true;
    try {
      return await authentication.authenticate(message);
    } catch {
      return 'failed';
    } finally {
      isPrompting = false;
    }
  }

  async function authenticateUser(
    message: string,
  ): Promise<AuthenticationResult> {
    const result = await promptUser(message);
    // Android's passcode screen backgrounds the app; that time does not count.
    if (result === 'success' && backgroundedAtMs !== null) {
      backgroundedAtMs = lifecycle.getElapsedMs();
    }
    return result;
  }

  return createStore<LockState>((set, get) => ({
    isLocked: true,
    isCovered: false,
    lastResult: null,
    initializeLock() {
      set({ isLocked: isLockEnabled() });
      applyScreenPrivacy();
    },
    handleLifecycleChange(state) {
      if (state === 'background') {
        backgroundedAtMs ??= lifecycle.getElapsedMs();
        set({ isCovered: isLockEnabled() });
      } else if (state === 'active' && backgroundedAtMs !== null) {
        const awayMs = lifecycle.getElapsedMs() - backgroundedAtMs;
        const hasTimedOut = isLockEnabled() && awayMs > LOCK_TIMEOUT_MS;
        backgroundedAtMs = null;
        set({ isCovered: false, isLocked: get().isLocked || hasTimedOut });
        // Android drops the protection when it recreates the activity.
        applyScreenPrivacy();
      }
    },
    async unlockApp() {
      const lastResult = await authenticateUser('Unlock Blotshot');
      set({ lastResult });
      if (lastResult === 'success') set({ isLocked: false });
    },
    async setLockEnabled(lockEnabled) {
      const result = await authenticateUser(
        lockEnabled ? 'Turn on the app lock' : 'Turn off the app lock',
      );
      if (result === 'success') {
        await settingsStore.getState().updateSettings({ lockEnabled });
        applyScreenPrivacy();
      }
      return result;
    },
  }));
}
