import { createStore, type StoreApi } from 'zustand';
import { logFailure } from '@/lib/async/task';
import {
  copyBatch,
  type FailedImport,
  type ImportMode,
} from '@/lib/drafts/importBatch';
import { canImportBatch } from '@/lib/plan/limits';
import type { Draft } from '@/lib/schemas/draft';
import type { Services } from '@/lib/services';
import type { IncomingImage } from '@/lib/services/images';
import type { AnalyticsStore } from './analyticsStore';
import type { DraftsStore } from './draftsStore';
import type { PlanStore } from './planStore';
import type { UsageStore } from './usageStore';

export type ImportErrorCause = 'picker' | 'clipboard' | 'incoming' | 'storage';

export interface ImportReport {
  drafts: Draft[];
  failedImports: FailedImport[];
}

export type ImportPhase =
  | { name: 'idle' | 'picking' | 'denied' | 'limitReached' }
  | { name: 'choosing'; images: IncomingImage[]; droppedCount: number }
  | { name: 'copying'; imageCount: number; progress: number }
  | { name: 'failed'; cause: ImportErrorCause }
  | ({ name: 'finished' } & ImportReport);

/** Outlives the screens, so that an import carries on after the app locks. */
export interface ImportState {
  phase: ImportPhase;
  /** Selections that arrived from outside, waiting for Home to be ready. */
  queuedBatches: IncomingImage[][];
  pickImages(): Promise<void>;
  pasteImage(): Promise<void>;
  queueBatch(images: IncomingImage[]): void;
  importQueuedBatch(): Promise<void>;
  chooseMode(mode: ImportMode): Promise<void>;
  /** Cancels the current phase, or acknowledges its message. */
  dismissPhase(): void;
}

export type ImportStore = StoreApi<ImportState>;

interface ImportDependencies {
  services: Services;
  draftsStore: DraftsStore;
  planStore: PlanStore;
  usageStore: UsageStore;
  analyticsStore: AnalyticsStore;
  /** The launch clean-up would delete the files of a concurrent import. */
  waitForCleanup(): Promise<void>;
}

export function createImportStore({
  services,
  draftsStore,
  planStore,
  usageStore,
  analyticsStore,
  waitForCleanup,
}: ImportDependencies): ImportStore {
  let controller = new AbortController();

  function discardImages(images: IncomingImage[]): void {
    for (const { uri } of images) {
      services.imageDecoder.discardTemporaryCopy(uri).catch(logFailure);
    }
  }

  /** Writes each record, and counts the batch once the first one is stored. */
  async function storeDrafts(drafts: Draft[]): Promise<void> {
    for (const [index, draft] of drafts.entries()) {
      await draftsStore.getState().addDraft(draft);
      if (index > 0) continue;
      await usageStore.getState().recordBatch();
      analyticsStore.getState().countEvent('imports');
    }
  }

  return createStore<ImportState>((set, get) => {
    const setPhase = (phase: ImportPhase): void => set({ phase });

    async function importImages(
      images: IncomingImage[],
      mode: ImportMode,
    ): Promise<void> {
      const onProgress = (progress: number): void =>
        setPhase({ name: 'copying', imageCount: images.length, progress });
      controller = new AbortController();
      onProgress(0);
      try {
        const task = { signal: controller.signal, onProgress };
        const report = await copyBatch(services, images, mode, task);
        await storeDrafts(report.drafts);
        setPhase({ name: 'finished', ...report });
      } catch (error) {
        logFailure(error);
        setPhase({ name: 'failed', cause: 'storage' });
      }
      discardImages(images);
    }

    async function acceptImages(selection: IncomingImage[]): Promise<void> {
      const limit = planStore.getState().plan.imagesPerBatch;
      const images = selection.slice(0, limit);
      discardImages(selection.slice(limit));
      if (images.length === 1) return importImages(images, 'each');
      const droppedCount = selection.length - images.length;
      setPhase({ name: 'choosing', images, droppedCount });
    }

    /** Every way in starts here. False if the import must not go on. */
    async function beginImport(): Promise<boolean> {
      if (get().phase.name !== 'idle') return false;
      usageStore.getState().syncWithClock();
      const { batchesUsed } = usageStore.getState();
      if (!canImportBatch(planStore.getState().plan, batchesUsed)) {
        setPhase({ name: 'limitReached' });
        return false;
      }
      setPhase({ name: 'picking' });
      await waitForCleanup();
      return true;
    }

    return {
      phase: { name: 'idle' },
      queuedBatches: [],
      async pickImages() {
        if (!(await beginImport())) return;
        const result = await services.imagePicker
          .pickImages(planStore.getState().plan.imagesPerBatch)
          .catch(logFailure);
        if (!result) setPhase({ name: 'failed', cause: 'picker' });
        else if (result.status === 'picked') await acceptImages(result.images);
        else setPhase({ name: result.status === 'denied' ? 'denied' : 'idle' });
      },
      async pasteImage() {
        if (!(await beginImport())) return;
        const image = await services.clipboard.readImage().catch(logFailure);
        if (image) await acceptImages([image]);
        else setPhase({ name: 'failed', cause: 'clipboard' });
      },
      queueBatch: (images) =>
        set({ queuedBatches: [...get().queuedBatches, images] }),
      async importQueuedBatch() {
        const [images, ...queuedBatches] = get().queuedBatches;
        if (!images || get().phase.name !== 'idle') return;
        set({ queuedBatches });
        if (images.length === 0)
          setPhase({ name: 'failed', cause: 'incoming' });
        else if (await beginImport()) await acceptImages(images);
        else discardImages(images);
      },
      async chooseMode(mode) {
        const { phase } = get();
        if (phase.name === 'choosing') await importImages(phase.images, mode);
      },
      dismissPhase() {
        const { phase } = get();
        if (phase.name === 'choosing') discardImages(phase.images);
        if (phase.name === 'copying') controller.abort();
        else setPhase({ name: 'idle' });
      },
    };
  });
}
