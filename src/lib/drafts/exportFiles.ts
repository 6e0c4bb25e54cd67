import { randomUUID } from 'expo-crypto';
import { type TaskOptions, throwIfCancelled } from '@/lib/async/task';
import type { Size } from '@/lib/geometry/rect';
import { canExport, type Plan } from '@/lib/plan/limits';
import type { ExportOptions, Renderer } from '@/lib/rendering/renderer';
import type { Draft } from '@/lib/schemas/draft';
import type { FileStore } from '@/lib/services/storage';
import { EXPORT_DIRECTORY } from './draftFiles';

export type ExportFormat = ExportOptions['format'];

export interface ExportFile extends Size {
  /** Relative to the cache directory. */
  path: string;
  uri: string;
}

interface ExportRequest extends TaskOptions {
  draft: Draft;
  plan: Plan;
  format: ExportFormat;
}

/** Renders fresh PNG files whose names say nothing about their source. */
export async function writeExportFiles(
  renderer: Renderer,
  cacheFiles: FileStore,
  { draft, plan, ...options }: ExportRequest,
): Promise<ExportFile[]> {
  const redactionCount = draft.redactions.length;
  if (!canExport(plan, redactionCount)) {
    throw new Error(`redactionCount=${redactionCount} exceeds the plan limit`);
  }
  const images = await renderer.renderExport(draft, {
    ...options,
    hasWatermark: plan.hasWatermark,
  });
  throwIfCancelled(options.signal);
  const stem = `${EXPORT_DIRECTORY}/image-${randomUUID().slice(0, 6)}`;
  const files: ExportFile[] = [];
  for (const [index, { png, width, height }] of images.entries()) {
    const path = images.length > 1 ? `${stem}-${index + 1}.png` : `${stem}.png`;
    await cacheFiles.writeFile(path, png);
    files.push({ path, uri: cacheFiles.getUri(path), width, height });
  }
  return files;
}
