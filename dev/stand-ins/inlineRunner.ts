import { yieldToEventLoop } from '@/lib/async/task';
import type { BackgroundRunner } from '@/lib/services/device';

/** Runs worklets on the calling thread, where no worklet runtime exists. */
export const inlineRunner: BackgroundRunner = {
  async runWorklet(worklet, ...args) {
    await yieldToEventLoop();
    return worklet(...args);
  },
};
