import { createStore, type StoreApi } from 'zustand';
import { logFailure } from '@/lib/async/task';
import { createOverviewPath } from '@/lib/drafts/draft';
import {
  EMPTY_HISTORY,
  type History,
  type HistoryStep,
  recordEdit,
  redoEdit,
  undoEdit,
} from '@/lib/drafts/history';
import { canChangeRedactionCount } from '@/lib/plan/limits';
import type { Renderer } from '@/lib/rendering/renderer';
import type { Draft } from '@/lib/schemas/draft';
import { type DraftsStore, findDraft } from './draftsStore';
import type { PlanStore } from './planStore';
import type { ScanStore } from './scanStore';

export type DraftEdit = (draft: Draft) => Draft;

export type Selection =
  | { kind: 'redaction'; id: string; boxIndex: number }
  | { kind: 'suggestion'; id: string; shouldReveal: boolean };

/** The editing session of one draft, shared by Combine, Editor and Export. */
export interface EditorState {
  draftId: string | null;
  history: History;
  selection: Selection | null;
  setSelection(selection: Selection | null): void;
  openDraft(draftId: string): void;
  closeDraft(): void;
  /**
   * Applies `edit` as one undo step; consecutive edits with one `mergeKey` share
   * a step. Returns null, and changes nothing, if the plan forbids the result.
   */
  applyEdit(edit: DraftEdit, mergeKey?: string): Draft | null;
  undoEdit(): void;
  redoEdit(): void;
}

export type EditorStore = StoreApi<EditorState>;

interface EditorDependencies {
  draftsStore: DraftsStore;
  planStore: PlanStore;
  scanStore: ScanStore;
  renderer: Renderer;
}

export function createEditorStore({
  draftsStore,
  planStore,
  scanStore,
  renderer,
}: EditorDependencies): EditorStore {
  return createStore<EditorState>((set, get) => {
    let lastMergeKey: string | undefined;

    function getOpenDraft(): Draft {
      const draft = findDraft(draftsStore.getState(), get().draftId);
      if (!draft) throw new Error(`No open draft for draftId=${get().draftId}`);
      return draft;
    }

    function commitDraft(draft: Draft): void {
      draftsStore.getState().updateDraft({
        ...draft,
        workingImagePath: createOverviewPath(draft.id),
        updatedAt: new Date().toISOString(),
      });
    }

    function applyHistoryStep(step: HistoryStep | null): void {
      if (!step) return;
      lastMergeKey = undefined;
      set({ history: step.history });
      commitDraft(scanStore.getState().reapplyScan(step.draft));
    }

    return {
      draftId: null,
      history: EMPTY_HISTORY,
      selection: null,
      setSelection: (selection) => set({ selection }),
      openDraft(draftId) {
        if (draftId === get().draftId) return;
        get().closeDraft();
        set({ draftId });
      },
      closeDraft() {
        const { draftId } = get();
        if (!draftId) return;
        lastMergeKey = undefined;
        set({ draftId: null, history: EMPTY_HISTORY, selection: null });
        scanStore.getState().resetScan();
        void renderer.clearCache();
        draftsStore.getState().pruneFiles(draftId).catch(logFailure);
      },
      applyEdit(edit, mergeKey) {
        const current = getOpenDraft();
        const edited = edit(current);
        if (edited === current) return current;
        const isAllowed = canChangeRedactionCount(
          planStore.getState().plan,
          current.redactions.length,
          edited.redactions.length,
        );
        if (!isAllowed) return null;
        if (!mergeKey || mergeKey !== lastMergeKey) {
          set({ history: recordEdit(get().history, current) });
        }
        lastMergeKey = mergeKey;
        commitDraft(edited);
        return edited;
      },
      undoEdit: () => applyHistoryStep(undoEdit(get().history, getOpenDraft())),
      redoEdit: () => applyHistoryStep(redoEdit(get().history, getOpenDraft())),
    };
  });
}
