import type { Draft } from '@/lib/schemas/draft';

const MAX_UNDO_STEPS = 100;

/** Two stacks around the current draft, each with its nearest entry last. */
export interface History {
  undoStack: Draft[];
  redoStack: Draft[];
}

export interface HistoryStep {
  history: History;
  draft: Draft;
}

export const EMPTY_HISTORY: History = { undoStack: [], redoStack: [] };

export function recordEdit({ undoStack }: History, previous: Draft): History {
  return {
    undoStack: [...undoStack, previous].slice(-MAX_UNDO_STEPS),
    redoStack: [],
  };
}

export function undoEdit(history: History, current: Draft): HistoryStep | null {
  const draft = history.undoStack.at(-1);
  if (!draft) return null;
  const undoStack = history.undoStack.slice(0, -1);
  const redoStack = [...history.redoStack, current];
  return { draft, history: { undoStack, redoStack } };
}

export function redoEdit(history: History, current: Draft): HistoryStep | null {
  const draft = history.redoStack.at(-1);
  if (!draft) return null;
  const undoStack = [...history.undoStack, current];
  const redoStack = history.redoStack.slice(0, -1);
  return { draft, history: { undoStack, redoStack } };
}
