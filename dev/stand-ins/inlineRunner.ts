import { yieldToEventLoop } from '@/lib/async/task';
import type { BackgroundRunner } from '@/lib/services/device';

const FRAME_MS = 16;
let lastYieldTime = 0;

/** Runs worklets on the calling thread, where no worklet runtime exists. */
export const inlineRunner: BackgroundRunner = {
  async runWorklet(worklet, ...args) {
    // A browser delays each nested timer by 4 ms, so this yields once a frame.
    if (performance.now() - lastYieldTime > FRAME_MS) {
      await yieldToEventLoop();
      lastYieldTime = performance.now();
    }
    return worklet(...args);
  },
};
