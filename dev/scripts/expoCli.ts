import { spawnSync } from 'node:child_process';
import { ROOT_DIRECTORY } from './paths';

/** Runs the Expo CLI without network access, and exits if it fails. */
export function runExpoOffline(args: string[]): void {
  const { status } = spawnSync(
    process.execPath,
    [
      '--require',
      require.resolve('./loopbackOnly.cjs'),
      require.resolve('expo/bin/cli'),
      ...args,
    ],
    {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}
