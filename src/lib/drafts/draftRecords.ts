import { type Draft, draftSchema } from '@/lib/schemas/draft';
import { parseRecord, serializeRecord } from '@/lib/schemas/record';
import type { KeyValueStore } from '@/lib/services/storage';

const KEY_PREFIX = 'draft:';

// Quotes inside JSON strings are escaped, so user text cannot match this.
const UPDATED_AT_FIELD = '"updatedAt":"';
const TIMESTAMP_LENGTH = 24;

export async function listDraftIds(store: KeyValueStore): Promise<string[]> {
  return (await store.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}

function readUpdatedAt(json: string): string {
  const start = json.lastIndexOf(UPDATED_AT_FIELD) + UPDATED_AT_FIELD.length;
  return json.slice(start, start + TIMESTAMP_LENGTH);
}

/**
 * Every record, unparsed and newest first, so that Home can show its first
 * drafts before the rest have been validated.
 */
export async function readDraftRecords(
  store: KeyValueStore,
): Promise<string[]> {
  const ids = await listDraftIds(store);
  if (ids.length === 0) return [];
  const entries = await store.multiGet(ids.map((id) => KEY_PREFIX + id));
  return entries
    .map(([, json]) => json ?? '')
    .map((json) => ({ json, updatedAt: readUpdatedAt(json) }))
    .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))
    .map(({ json }) => json);
}

/** Null for a corrupt record. A scan that a kill interrupted has failed. */
export function parseDraftRecord(json: string): Draft | null {
  const draft = parseRecord(json, draftSchema);
  if (draft?.scanState === 'scanning') return { ...draft, scanState: 'failed' };
  return draft;
}

export function writeDraftRecord(
  store: KeyValueStore,
  draft: Draft,
): Promise<void> {
  return store.setItem(KEY_PREFIX + draft.id, serializeRecord(draft));
}

export function removeDraftRecord(
  store: KeyValueStore,
  draftId: string,
): Promise<void> {
  return store.removeItem(KEY_PREFIX + draftId);
}
