import { reportFailure, showToast } from '@/components/ui';
import { formatCount } from '@/lib/copy/counts';
import { SCAN_FAILURE_MESSAGE } from '@/lib/copy/details';
import { findPartsAtPoint, findWordParts } from '@/lib/drafts/contentSelection';
import {
  acceptSuggestions,
  addRedactions,
  setSuggestionStatus,
} from '@/lib/drafts/redactionEdits';
import {
  filterVisibleAreas,
  listVisibleDetails,
  selectMostConfident,
} from '@/lib/drafts/visibleDetails';
import type { Point } from '@/lib/geometry/rect';
import { playHaptic } from '@/lib/haptics';
import { openPaywall } from '@/lib/navigation';
import { countFreeSlots } from '@/lib/plan/limits';
import type {
  AreaPart,
  Draft,
  Rect,
  RedactionStyle,
  Suggestion,
} from '@/lib/schemas/draft';
import type { AppModel } from '@/lib/stores/appModel';
import { findDraft } from '@/lib/stores/draftsStore';
import type { DraftEdit } from '@/lib/stores/editorStore';

const WAIT_NOTICE_DELAY_MS = 400;

/** Each action is one undo step, and opens the Paywall if the plan forbids it. */
export interface EditorActions {
  applyEdit(edit: DraftEdit): Draft | null;
  /** One redaction for each area. A single new redaction becomes selected. */
  hideAreas(areas: AreaPart[][]): void;
  hideContentAt(point: Point, tolerance: number): Promise<void>;
  hideWordsIn(dragRect: Rect): Promise<void>;
  hideSuggestions(suggestions: Suggestion[]): void;
  hideAllSuggestions(): void;
  dismissSuggestions(suggestions: Suggestion[]): void;
}

function listIds(suggestions: Suggestion[]): string[] {
  return suggestions.map(({ id }) => id);
}

export function createEditorActions(
  model: AppModel,
  draft: Draft,
): EditorActions {
  const { editorStore, draftsStore, planStore, settingsStore } = model;
  const { scanner } = model.services;
  const getDefaultStyle = (): RedactionStyle =>
    settingsStore.getState().settings.defaultStyle;

  function applyEdit(edit: DraftEdit): Draft | null {
    const edited = editorStore.getState().applyEdit(edit);
    if (!edited) openPaywall('redactions');
    return edited;
  }

  function hideAreas(areas: AreaPart[][]): void {
    const edited = applyEdit((current) =>
      addRedactions(current, areas, getDefaultStyle()),
    );
    const added = edited?.redactions.find(({ parts }) => parts === areas[0]);
    if (!added || areas.length > 1) return;
    playHaptic('light');
    editorStore
      .getState()
      .setSelection({ kind: 'redaction', id: added.id, boxIndex: 0 });
  }

  async function hideOnceRecognized(
    pendingParts: Promise<AreaPart[]>,
  ): Promise<void> {
    const noticeTimer = setTimeout(
      () => showToast('readout', 'Reading the text…'),
      WAIT_NOTICE_DELAY_MS,
    );
    const parts = await pendingParts.finally(() => clearTimeout(noticeTimer));
    // During recognition the draft may have closed, or gained this very area.
    const current = findDraft(
      draftsStore.getState(),
      editorStore.getState().draftId,
    );
    if (current?.id !== draft.id) return;
    if (filterVisibleAreas(current, [{ parts }]).length > 0) hideAreas([parts]);
  }

  function hideSuggestions(suggestions: Suggestion[]): void {
    applyEdit((current) =>
      acceptSuggestions(current, listIds(suggestions), getDefaultStyle()),
    );
  }

  function hideAllSuggestions(): void {
    const details = listVisibleDetails(draft);
    const { plan } = planStore.getState();
    const slotCount = countFreeSlots(plan, draft.redactions.length);
    if (slotCount === 0) return openPaywall('redactions');
    hideSuggestions(selectMostConfident(details, slotCount));
    if (details.length > slotCount) {
      const remainder = formatCount(
        details.length - slotCount,
        'detail stays',
        'details stay',
      );
      showToast(
        'caution',
        `${remainder} visible. The free plan hides up to ${plan.redactionsPerDraft}.`,
      );
    }
  }

  return {
    applyEdit,
    hideAreas,
    hideSuggestions,
    hideAllSuggestions,
    hideContentAt: (point, tolerance) =>
      reportFailure(
        hideOnceRecognized(findPartsAtPoint(scanner, draft, point, tolerance)),
        SCAN_FAILURE_MESSAGE,
      ),
    hideWordsIn: (dragRect) =>
      reportFailure(
        hideOnceRecognized(findWordParts(scanner, draft, dragRect)),
        SCAN_FAILURE_MESSAGE,
      ),
    dismissSuggestions(suggestions) {
      applyEdit((current) =>
        setSuggestionStatus(current, listIds(suggestions), 'dismissed'),
      );
    },
  };
}
