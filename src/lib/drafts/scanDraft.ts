import {
  applyTimeout,
  type TaskOptions,
  throwIfCancelled,
} from '@/lib/async/task';
import type { SourceImage, Suggestion } from '@/lib/schemas/draft';
import type { Scanner } from '@/lib/services/scanner';

const TIMEOUT_PER_TILE_MS = 90_000;

/** Scans every source whole, and rejects if any one of them fails. */
export async function scanSources(
  scanner: Scanner,
  sources: SourceImage[],
  alwaysHide: string[],
  { signal, onProgress }: TaskOptions,
): Promise<Suggestion[]> {
  async function runPass(
    knownNames: string[],
    onPassProgress: TaskOptions['onProgress'],
  ): Promise<Suggestion[]> {
    const suggestions: Suggestion[] = [];
    for (const [index, { copiedPath, ...image }] of sources.entries()) {
      const scan = scanner.scan(copiedPath, {
        image,
        knownNames,
        alwaysHide,
        signal,
        onProgress: (progress) =>
          onPassProgress?.((index + progress) / sources.length),
      });
      const timeoutMs = TIMEOUT_PER_TILE_MS * image.tiles.length;
      suggestions.push(...(await applyTimeout(scan, timeoutMs)));
      throwIfCancelled(signal);
    }
    return suggestions;
  }

  const suggestions = await runPass([], onProgress);
  if (sources.length === 1) return suggestions;
  // A name found in one shot identifies its mentions in the others. The second
  // pass reuses the recognitions that the scanner has cached.
  const names = suggestions.flatMap(({ type, text }) =>
    type === 'name' && text ? text : [],
  );
  return runPass([...new Set(names)], undefined);
}
