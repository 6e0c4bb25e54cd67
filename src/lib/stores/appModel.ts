import { logFailure } from '@/lib/async/task';
import { getMsUntilLocalMidnight } from '@/lib/plan/usage';
import { createRenderer, type Renderer } from '@/lib/rendering/renderer';
import type { Services } from '@/lib/services';
import { type AnalyticsStore, createAnalyticsStore } from './analyticsStore';
import { createDraftsStore, type DraftsStore } from './draftsStore';
import { createEditorStore, type EditorStore } from './editorStore';
import { createImportStore, type ImportStore } from './importStore';
import { createLockStore, type LockStore } from './lockStore';
import { createPlanStore, type PlanStore } from './planStore';
import { createScanStore, type ScanStore } from './scanStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createUsageStore, type UsageStore } from './usageStore';

const CLOCK_SYNC_INTERVAL_MS = 60_000;

/** The stores, built once from the services that the entry point hands in. */
export interface AppModel {
  services: Services;
  renderer: Renderer;
  settingsStore: SettingsStore;
  analyticsStore: AnalyticsStore;
  usageStore: UsageStore;
  planStore: PlanStore;
  lockStore: LockStore;
  draftsStore: DraftsStore;
  scanStore: ScanStore;
  editorStore: EditorStore;
  importStore: ImportStore;
  /** Resolves once the first screen may show. Drafts go on loading. */
  loadState(): Promise<void>;
}

export function createAppModel(services: Services): AppModel {
  const { keyValueStore, scanner } = services;
  const renderer = createRenderer(services);
  const settingsStore = createSettingsStore(keyValueStore);
  const base = {
    services,
    renderer,
    settingsStore,
    analyticsStore: createAnalyticsStore(keyValueStore, settingsStore),
    usageStore: createUsageStore(keyValueStore),
    planStore: createPlanStore(services),
    lockStore: createLockStore(services, settingsStore),
    draftsStore: createDraftsStore(services, renderer),
  };
  let cleanup = Promise.resolve();
  const scanStore = createScanStore({ ...base, scanner });
  const editorStore = createEditorStore({ ...base, scanStore });
  const importStore = createImportStore({
    ...base,
    waitForCleanup: () => cleanup,
  });

  async function queueInterruptedPick(): Promise<void> {
    const images = await services.imagePicker.takePendingImages();
    if (images.length > 0) importStore.getState().queueBatch(images);
  }

  async function loadState(): Promise<void> {
    await Promise.all([
      settingsStore.getState().loadSettings(),
      base.analyticsStore.getState().loadCounts(),
      base.usageStore.getState().loadUsage(),
      base.planStore.getState().loadEntitlement(),
    ]);
    base.lockStore.getState().initializeLock();
    cleanup = base.draftsStore.getState().loadDrafts();
    cleanup.then(queueInterruptedPick).catch((error: unknown) => {
      logFailure(error);
      // An empty batch tells the user that the images did not arrive.
      importStore.getState().queueBatch([]);
    });
  }

  return { ...base, scanStore, editorStore, importStore, loadState };
}

/** Feeds device events to the stores. Returns the unsubscriber. */
export function subscribeToDevice(model: AppModel): () => void {
  const { services, planStore, usageStore, lockStore, importStore } = model;
  let clockTimer: ReturnType<typeof setTimeout> | undefined;

  function syncWithClock(): void {
    usageStore.getState().syncWithClock();
    planStore.getState().syncWithClock();
    clearTimeout(clockTimer);
    clockTimer = setTimeout(
      syncWithClock,
      Math.min(CLOCK_SYNC_INTERVAL_MS, getMsUntilLocalMidnight(new Date())),
    );
  }

  function refreshPlan(): void {
    syncWithClock();
    void planStore.getState().refreshEntitlement();
  }

  refreshPlan();
  const unsubscribers = [
    () => clearTimeout(clockTimer),
    services.billing.onEntitlementChanged(refreshPlan),
    services.incomingShares.subscribe(importStore.getState().queueBatch),
    services.lifecycle.subscribe((state) => {
      lockStore.getState().handleLifecycleChange(state);
      if (state !== 'active') return;
      refreshPlan();
      model.draftsStore.getState().retrySaves();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
