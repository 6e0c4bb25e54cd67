import type { Directory, File } from 'expo-file-system';

export function ensureDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** A rename, since all of the app's directories are on one volume. */
export function moveFile(source: File, destination: File): void {
  ensureDirectory(destination.parentDirectory);
  source.moveSync(destination, { overwrite: true });
}
