import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { createStore, type StoreApi } from 'zustand';
import { createSerialQueue } from '@/lib/async/serialQueue';
import { logFailure, yieldToEventLoop } from '@/lib/async/task';
import {
  copyDraftRecord,
  removeCachedImages,
  removeOrphanedDirectories,
  removeUnusedFiles,
} from '@/lib/drafts/draftFiles';
import {
  listDraftIds,
  parseDraftRecord,
  readDraftRecords,
  removeDraftRecord,
  writeDraftRecord,
} from '@/lib/drafts/draftRecords';
import type { Renderer } from '@/lib/rendering/renderer';
import type { Draft } from '@/lib/schemas/draft';
import type { Services } from '@/lib/services';

const RECORDS_PER_CHUNK = 30;

export interface DraftsState {
  /** While 'loading', `drafts` fills in from the newest. */
  status: 'loading' | 'loaded' | 'failed';
  /** Newest `updatedAt` first. */
  drafts: Draft[];
  corruptCount: number;
  /** Drafts whose latest change exists in memory only. */
  unsavedIds: string[];
  /** Loads the records, then removes leftover files. Never rejects. */
  loadDrafts(): Promise<void>;
  /** Stores a draft whose files exist. On failure, removes them and rejects. */
  addDraft(draft: Draft): Promise<void>;
  /** Applies at once, and saves in the background. */
  updateDraft(draft: Draft): void;
  retrySaves(): void;
  duplicateDraft(draft: Draft): Promise<void>;
  deleteDraft(draftId: string): Promise<void>;
  deleteAllDrafts(): Promise<void>;
  /** Renders the file at `workingImagePath`, unless it exists. */
  ensureOverview(draft: Draft): Promise<void>;
  /** Call once no undo step can refer to the draft's former sources. */
  pruneFiles(draftId: string): Promise<void>;
}

export type DraftsStore = StoreApi<DraftsState>;

export function findDraft(
  state: DraftsState,
  draftId: string | null,
): Draft | undefined {
  return state.drafts.find(({ id }) => id === draftId);
}

function upsertDraft(drafts: Draft[], draft: Draft): Draft[] {
  const others = drafts.filter(({ id }) => id !== draft.id);
  const newer = others.filter(({ updatedAt }) => updatedAt > draft.updatedAt);
  return [...newer, draft, ...others.slice(newer.length)];
}

export function createDraftsStore(
  { keyValueStore, draftFiles, cacheFiles, scanner }: Services,
  renderer: Renderer,
): DraftsStore {
  // One queue for every write, so that a late save cannot undo a delete.
  const enqueue = createSerialQueue();

  return createStore<DraftsState>((set, get) => {
    async function readDrafts(): Promise<void> {
      const records = await readDraftRecords(keyValueStore);
      let drafts: Draft[] = [];
      for (let start = 0; start < records.length; start += RECORDS_PER_CHUNK) {
        const chunk = records.slice(start, start + RECORDS_PER_CHUNK);
        drafts = drafts.concat(
          chunk.flatMap((json) => parseDraftRecord(json) ?? []),
        );
        if (start === 0) set({ drafts });
        await yieldToEventLoop();
      }
      // Drafts that are already listed may have been edited in the meantime.
      const listed = get().drafts;
      set({
        status: 'loaded',
        drafts: [...listed, ...drafts.slice(listed.length)],
        corruptCount: records.length - drafts.length,
      });
    }

    async function saveDraft(draftId: string): Promise<void> {
      const draft = findDraft(get(), draftId);
      const otherIds = get().unsavedIds.filter((id) => id !== draftId);
      try {
        if (draft) await writeDraftRecord(keyValueStore, draft);
        set({ unsavedIds: otherIds });
      } catch (error) {
        logFailure(error);
        set({ unsavedIds: [...otherIds, draftId] });
      }
    }

    /** Files come before the record, so that a kill leaves only an orphan. */
    async function insertDraft(
      draft: Draft,
      writeFiles?: () => Promise<void>,
    ): Promise<void> {
      try {
        await writeFiles?.();
        await writeDraftRecord(keyValueStore, draft);
      } catch (error) {
        await draftFiles.removePath(draft.id);
        throw error;
      }
      set({ drafts: upsertDraft(get().drafts, draft) });
    }

    async function removeDrafts(draftIds: string[]): Promise<void> {
      for (const draftId of draftIds) {
        await removeDraftRecord(keyValueStore, draftId);
        set({
          drafts: get().drafts.filter(({ id }) => id !== draftId),
          unsavedIds: get().unsavedIds.filter((id) => id !== draftId),
        });
        await draftFiles.removePath(draftId);
      }
      scanner.clearCache();
      await renderer.clearCache();
      await removeCachedImages(cacheFiles);
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    }

    return {
      status: 'loading',
      drafts: [],
      corruptCount: 0,
      unsavedIds: [],
      loadDrafts: () =>
        enqueue(async () => {
          set({ status: 'loading' });
          try {
            await readDrafts();
            await removeOrphanedDirectories(draftFiles, keyValueStore);
            await removeCachedImages(cacheFiles);
          } catch (error) {
            logFailure(error);
            if (get().status === 'loading') set({ status: 'failed' });
          }
        }),
      addDraft: (draft) => enqueue(() => insertDraft(draft)),
      updateDraft(draft) {
        set({ drafts: upsertDraft(get().drafts, draft) });
        void enqueue(() => saveDraft(draft.id));
      },
      retrySaves() {
        for (const id of get().unsavedIds) void enqueue(() => saveDraft(id));
      },
      duplicateDraft(draft) {
        const copy = copyDraftRecord(draft, randomUUID());
        return enqueue(() =>
          insertDraft(copy, () => draftFiles.copyDirectory(draft.id, copy.id)),
        );
      },
      deleteDraft: (draftId) => enqueue(() => removeDrafts([draftId])),
      deleteAllDrafts: () =>
        enqueue(async () => {
          await removeDrafts(await listDraftIds(keyValueStore));
          await removeOrphanedDirectories(draftFiles, keyValueStore);
          set({ corruptCount: 0 });
        }),
      async ensureOverview(draft) {
        const path = draft.workingImagePath;
        if (draftFiles.hasFile(path)) return;
        const png = await renderer.renderOverview(draft);
        await enqueue(async () => {
          const isCurrent =
            findDraft(get(), draft.id)?.workingImagePath === path;
          if (isCurrent && !draftFiles.hasFile(path)) {
            await draftFiles.writeFile(path, png);
          }
        });
      },
      pruneFiles: (draftId) =>
        enqueue(async () => {
          const draft = findDraft(get(), draftId);
          // The stored record of an unsaved draft may still use those files.
          if (draft && !get().unsavedIds.includes(draftId)) {
            await removeUnusedFiles(draftFiles, draft);
          }
        }),
    };
  });
}
