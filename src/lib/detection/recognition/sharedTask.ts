import { CancelledError, type TaskOptions } from '@/lib/async/task';

/** Work that runs once for any number of callers. */
export interface SharedTask<Result> {
  /** Aborting `signal` rejects this call only. */
  joinTask(options: TaskOptions): Promise<Result>;
  /** False once the work has failed or has stopped for lack of callers. */
  isUsable(): boolean;
}

/**
 * Starts `run`. Its `reportProgress` throws a `CancelledError` once every
 * caller has cancelled, which stops the work between two steps.
 */
export function startSharedTask<Result>(
  run: (reportProgress: (progress: number) => void) => Promise<Result>,
): SharedTask<Result> {
  const callers = new Set<TaskOptions>();
  let isUsable = true;
  const result = run((progress) => {
    if (callers.size === 0) {
      isUsable = false;
      throw new CancelledError();
    }
    callers.forEach((caller) => caller.onProgress?.(progress));
  });
  result.catch(() => {
    isUsable = false;
  });

  return {
    isUsable: () => isUsable,
    joinTask: ({ signal, onProgress }) =>
      new Promise((resolve, reject) => {
        const caller = { onProgress };
        const cancelCall = (): void => {
          callers.delete(caller);
          reject(new CancelledError());
        };
        callers.add(caller);
        signal?.addEventListener('abort', cancelCall);
        void result.then(resolve, reject).finally(() => {
          callers.delete(caller);
          signal?.removeEventListener('abort', cancelCall);
        });
      }),
  };
}
