import { useCallback } from 'react';
import { type TaskOptions, throwIfCancelled } from '@/lib/async/task';
import { type TaskState, useTask } from '@/lib/hooks/useTask';
import type { SourceImage } from '@/lib/schemas/draft';
import type { Recognition } from '@/lib/services/scanner';
import { useAppModel } from '@/lib/stores/context';

/** Recognises each source in the background, so that taps and Scan need not wait. */
export function useRecognitions(
  sources: SourceImage[],
): [TaskState<Recognition[]>, () => void] {
  const { scanner } = useAppModel().services;
  return useTask(
    useCallback(
      async ({ signal }: TaskOptions) => {
        const recognitions: Recognition[] = [];
        for (const source of sources) {
          recognitions.push(await scanner.recognizeSource(source, { signal }));
          throwIfCancelled(signal);
        }
        return recognitions;
      },
      [scanner, sources],
    ),
  );
}
