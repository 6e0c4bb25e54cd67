import { createEmitter } from '@/lib/async/emitter';
import type { AppLifecycle, LifecycleState } from '@/lib/services/device';

export interface FakeLifecycle extends AppLifecycle {
  emitState(state: LifecycleState): void;
  /** Goes to the background and returns, with the clock `durationMs` later. */
  simulateAbsence(durationMs: number): void;
}

export function createFakeLifecycle(getClockMs: () => number): FakeLifecycle {
  const states = createEmitter<LifecycleState>();
  let skippedMs = 0;
  return {
    subscribe: states.subscribe,
    emitState: states.emit,
    getElapsedMs: () => getClockMs() + skippedMs,
    simulateAbsence(durationMs) {
      states.emit('background');
      skippedMs += durationMs;
      states.emit('active');
    },
  };
}
