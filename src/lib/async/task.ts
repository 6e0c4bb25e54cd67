/** Progress and cancellation for long work. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed share, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export class CancelledError extends Error {
  constructor() {
    super('Task cancelled through its AbortSignal');
  }
}

// React Native's AbortSignal has no throwIfAborted method.
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}

/** Lets pending input and rendering run between two steps of long work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Rejects if `promise` has not settled within `timeoutMs`. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Timed out after timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Records an error that the caller has handled, or can go on without. */
export function logFailure(error: unknown): undefined {
  console.warn(error);
}
