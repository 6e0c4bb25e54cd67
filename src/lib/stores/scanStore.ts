import { createStore, type StoreApi } from 'zustand';
import { logFailure } from '@/lib/async/task';
import { scanSources } from '@/lib/drafts/scanDraft';
import { applyScanResult } from '@/lib/drafts/suggestionMerge';
import type { Draft, Suggestion } from '@/lib/schemas/draft';
import type { Scanner } from '@/lib/services/scanner';
import type { AnalyticsStore } from './analyticsStore';
import { type DraftsStore, findDraft } from './draftsStore';
import type { SettingsStore } from './settingsStore';

export interface ScanState {
  /** From 0 to 1, while a draft's `scanState` is 'scanning'. */
  progress: number;
  /** Never rejects: the outcome is the draft's `scanState`. */
  scanDraft(draft: Draft): Promise<void>;
  cancelScan(): void;
  /** Brings a draft from the undo history up to date; a scan is no undo step. */
  reapplyScan(restored: Draft): Draft;
  /** Cancels the scan and forgets its result, when the draft closes. */
  resetScan(): void;
}

export type ScanStore = StoreApi<ScanState>;

interface ScanDependencies {
  scanner: Scanner;
  draftsStore: DraftsStore;
  settingsStore: SettingsStore;
  analyticsStore: AnalyticsStore;
}

export function createScanStore({
  scanner,
  draftsStore,
  settingsStore,
  analyticsStore,
}: ScanDependencies): ScanStore {
  let activeScan: { draft: Draft; controller: AbortController } | null = null;
  let lastResult: { assetIds: string[]; suggestions: Suggestion[] } | null =
    null;

  /** Changes the latest draft: the user can go on editing during a scan. */
  function changeDraft(draftId: string, change: (draft: Draft) => Draft): void {
    const draft = findDraft(draftsStore.getState(), draftId);
    if (draft) draftsStore.getState().updateDraft(change(draft));
  }

  function setScanState(draftId: string, scanState: Draft['scanState']): void {
    changeDraft(draftId, (draft) => ({ ...draft, scanState }));
  }

  return createStore<ScanState>((set, get) => ({
    progress: 0,
    async scanDraft(draft) {
      if (activeScan) return;
      activeScan = { draft, controller: new AbortController() };
      const { signal } = activeScan.controller;
      set({ progress: 0 });
      setScanState(draft.id, 'scanning');
      try {
        const suggestions = await scanSources(
          scanner,
          draft.sourceRefs,
          settingsStore.getState().settings.alwaysHide,
          { signal, onProgress: (progress) => set({ progress }) },
        );
        const assetIds = draft.sourceRefs.map((source) => source.assetId);
        lastResult = { assetIds, suggestions };
        changeDraft(draft.id, (latest) => applyScanResult(latest, suggestions));
        analyticsStore.getState().countEvent('scans');
      } catch (error) {
        if (signal.aborted) return;
        logFailure(error);
        setScanState(draft.id, 'failed');
      }
      activeScan = null;
    },
    cancelScan() {
      if (!activeScan) return;
      activeScan.controller.abort();
      setScanState(activeScan.draft.id, activeScan.draft.scanState);
      activeScan = null;
    },
    reapplyScan(restored) {
      if (activeScan) return { ...restored, scanState: 'scanning' };
      const isFullyScanned = restored.sourceRefs.every((source) =>
        lastResult?.assetIds.includes(source.assetId),
      );
      if (lastResult && isFullyScanned) {
        return applyScanResult(restored, lastResult.suggestions);
      }
      const wasInterrupted = restored.scanState === 'scanning';
      return wasInterrupted ? { ...restored, scanState: 'none' } : restored;
    },
    resetScan() {
      get().cancelScan();
      lastResult = null;
    },
  }));
}
