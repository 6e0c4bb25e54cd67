import type { Draft } from '@/lib/schemas/draft';
import type { FileStore, KeyValueStore } from '@/lib/services/storage';
import { listDraftIds } from './draftRecords';

export const EXPORT_DIRECTORY = 'exports';

/** Cache directories in which the app and its libraries leave image copies. */
const IMAGE_CACHE_DIRECTORIES = [
  'ImagePicker',
  'ImageManipulator',
  '.clipboard',
  'paste',
  'scan',
  EXPORT_DIRECTORY,
];

export async function removeCachedImages(cacheFiles: FileStore): Promise<void> {
  for (const directory of IMAGE_CACHE_DIRECTORIES) {
    await cacheFiles.removePath(directory);
  }
}

/** Removes the directories that have no record. A corrupt record keeps its own. */
export async function removeOrphanedDirectories(
  draftFiles: FileStore,
  keyValueStore: KeyValueStore,
): Promise<void> {
  const draftIds = new Set(await listDraftIds(keyValueStore));
  for (const name of await draftFiles.listDirectory('')) {
    if (!draftIds.has(name)) await draftFiles.removePath(name);
  }
}

/** Removes outdated overviews, and the sources that left the draft. */
export async function removeUnusedFiles(
  draftFiles: FileStore,
  draft: Draft,
): Promise<void> {
  const usedPaths = new Set([
    draft.workingImagePath,
    ...draft.sourceRefs.flatMap(({ copiedPath, tiles }) => [
      copiedPath,
      ...tiles.map((tile) => tile.path),
    ]),
  ]);
  for (const name of await draftFiles.listDirectory(draft.id)) {
    const path = `${draft.id}/${name}`;
    if (!usedPaths.has(path)) await draftFiles.removePath(path);
  }
}

/** The record for a copy of `draft` whose files are in the directory `id`. */
export function copyDraftRecord(draft: Draft, id: string): Draft {
  const movePath = (path: string): string => id + path.slice(draft.id.length);
  const timestamp = new Date().toISOString();
  return {
    ...draft,
    id,
    workingImagePath: movePath(draft.workingImagePath),
    sourceRefs: draft.sourceRefs.map((source) => ({
      ...source,
      copiedPath: movePath(source.copiedPath),
      tiles: source.tiles.map((tile) => ({
        ...tile,
        path: movePath(tile.path),
      })),
    })),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
