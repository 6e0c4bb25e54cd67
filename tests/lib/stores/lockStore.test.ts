import {
  createDevice,
  createTestApp,
  launchTestApp,
} from '../../support/testApp';

const isLocked = (app) => app.lockStore.getState().isLocked;
const isLockEnabled = (app) =>
  app.settingsStore.getState().settings.lockEnabled;

async function launchWithLockOn() {
  const app = await launchTestApp();
  await app.lockStore.getState().setLockEnabled(true);
  app.services.lifecycle.subscribe(
    app.lockStore.getState().handleLifecycleChange,
  );
  return app;
}

test('the app is locked until its settings have loaded', () => {
  expect(isLocked(createTestApp())).toBe(true);
});

test('corrupt settings leave the app locked', async () => {
  const device = createDevice();
  device.records.set('settings', '{');
  expect(isLocked(await launchTestApp(device))).toBe(true);
});

test.each([
  [60_000, false],
  [60_001, true],
])(
  'after %i ms in the background, isLocked is %s',
  async (durationMs, expected) => {
    const app = await launchWithLockOn();
    app.services.lifecycle.simulateAbsence(durationMs);
    expect(isLocked(app)).toBe(expected);
  },
);

test('setting the wall clock back does not prevent the lock', async () => {
  const app = await launchWithLockOn();
  app.services.lifecycle.emitState('background');
  const wallClock = jest.spyOn(Date, 'now').mockReturnValue(0);
  app.services.lifecycle.simulateAbsence(120_000);
  wallClock.mockRestore();
  expect(isLocked(app)).toBe(true);
});

test('a short absence does not unlock a locked app', async () => {
  const app = await launchWithLockOn();
  app.services.lifecycle.simulateAbsence(120_000);
  app.services.lifecycle.simulateAbsence(1000);
  expect(isLocked(app)).toBe(true);
});

test.each(['cancelled', 'failed', 'unavailable'])(
  'a prompt that is %s keeps the lock',
  async (authentication) => {
    const { device } = await launchWithLockOn();
    const app = await launchTestApp(device, { authentication });
    await app.lockStore.getState().unlockApp();
    expect(isLocked(app)).toBe(true);
  },
);

test('turning the lock off needs authentication', async () => {
  const app = await launchWithLockOn();
  app.switches.setState({ authentication: 'cancelled' });
  await app.lockStore.getState().setLockEnabled(false);
  expect(isLockEnabled(app)).toBe(true);
});

test('turning the lock on needs authentication', async () => {
  const app = await launchTestApp(createDevice(), { authentication: 'failed' });
  await app.lockStore.getState().setLockEnabled(true);
  expect(isLockEnabled(app)).toBe(false);
});

test('the app switcher is protected only while the lock is on', async () => {
  const app = await launchWithLockOn();
  await app.lockStore.getState().setLockEnabled(false);
  expect(app.services.screenPrivacy.setProtected.mock.calls).toEqual([
    [false],
    [true],
    [false],
  ]);
});
