import { useCallback, useEffect, useMemo, useState } from 'react';
import { logFailure, type TaskOptions } from '@/lib/async/task';

export type TaskState<Result> =
  | { status: 'running'; progress: number }
  | { status: 'done'; result: Result }
  | { status: 'failed' };

type Task<Result> = (options: Required<TaskOptions>) => Promise<Result>;

const INITIAL_STATE = { status: 'running', progress: 0 } as const;

/**
 * Runs the memoised `task`, and cancels it when it changes or the component
 * unmounts. Returns its state and a function that runs it again.
 */
export function useTask<Result>(
  task: Task<Result>,
): [TaskState<Result>, () => void] {
  const [attempt, setAttempt] = useState(0);
  const run = useMemo(() => ({ task, attempt }), [task, attempt]);
  const [latest, setLatest] = useState<{
    run: typeof run;
    state: TaskState<Result>;
  }>();

  useEffect(() => {
    const controller = new AbortController();
    const setState = (state: TaskState<Result>): void => {
      if (!controller.signal.aborted) setLatest({ run, state });
    };
    run
      .task({
        signal: controller.signal,
        onProgress: (progress) => setState({ status: 'running', progress }),
      })
      .then((result) => setState({ status: 'done', result }))
      .catch((error: unknown) => {
        if (!controller.signal.aborted) logFailure(error);
        setState({ status: 'failed' });
      });
    return () => controller.abort();
  }, [run]);

  const retryTask = useCallback(() => setAttempt((count) => count + 1), []);
  // The result of an earlier run is never returned, not even for one render.
  return [latest?.run === run ? latest.state : INITIAL_STATE, retryTask];
}
