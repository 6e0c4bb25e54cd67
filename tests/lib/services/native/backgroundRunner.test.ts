import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { createBackgroundRunner } from '@/lib/services/native/backgroundRunner';

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(({ name }) => ({ name })),
  runOnRuntimeAsync: jest.fn(async (_runtime, worklet, ...args) =>
    worklet(...args),
  ),
}));

afterEach(jest.clearAllMocks);

test("resolves with the worklet's result", async () => {
  expect(await createBackgroundRunner().runWorklet(Math.pow, 2, 3)).toBe(8);
});

test('reuses one runtime', async () => {
  const runner = createBackgroundRunner();
  await Promise.all([
    runner.runWorklet(jest.fn()),
    runner.runWorklet(jest.fn()),
  ]);
  const [[firstRuntime], [secondRuntime]] = runOnRuntimeAsync.mock.calls;
  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
  expect(secondRuntime).toBe(firstRuntime);
});
