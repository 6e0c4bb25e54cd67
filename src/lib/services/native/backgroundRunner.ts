import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import type { BackgroundRunner } from '@/lib/services/device';

/** Runs worklets in call order on one thread, which starts on first use. */
export function createBackgroundRunner(): BackgroundRunner {
  let runtime: WorkletRuntime | undefined;
  return {
    async runWorklet(worklet, ...args) {
      runtime ??= createWorkletRuntime({ name: 'background' });
      return runOnRuntimeAsync(runtime, worklet, ...args);
    },
  };
}
