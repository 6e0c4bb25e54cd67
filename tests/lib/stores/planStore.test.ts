import { subscribeToDevice } from '@/lib/stores/appModel';
import {
  createDevice,
  launchTestApp,
  silenceWarnings,
  waitForPendingWork,
} from '../../support/testApp';

silenceWarnings();

const isPro = (app) => app.planStore.getState().plan.isPro;

test.each([
  ['succeed', 'activated', true],
  ['cancel', 'cancelled', false],
  ['pending', 'pending', false],
  ['fail', 'failed', false],
])(
  'a purchase set to %s ends as %s',
  async (billing, expectedOutcome, expectedIsPro) => {
    const app = await launchTestApp(createDevice(), { billing });
    expect(await app.planStore.getState().purchasePro()).toBe(expectedOutcome);
    expect(isPro(app)).toBe(expectedIsPro);
  },
);

test.each([
  ['purchasePro', 'subscribe'],
  ['restorePro', 'restore'],
])('offline, %s does not call the store', async (action, method) => {
  const app = await launchTestApp(createDevice(), { network: 'offline' });
  const storeCall = jest.spyOn(app.services.billing, method);
  expect(await app.planStore.getState()[action]()).toBe('offline');
  expect(storeCall).not.toHaveBeenCalled();
});

test.each([
  ['pro', 'activated'],
  ['free', 'notFound'],
])(
  'restoring a %s account ends as %s',
  async (subscription, expectedOutcome) => {
    const app = await launchTestApp();
    app.switches.setState({ subscription });
    expect(await app.planStore.getState().restorePro()).toBe(expectedOutcome);
  },
);

test.each([
  ['offline', { network: 'offline' }, true],
  ['with a failing store', { billing: 'fail' }, true],
  ['after the store reports a lapse', {}, false],
])(
  'a cached Pro user who relaunches %s',
  async (_, switchValues, expectedIsPro) => {
    const { device } = await launchTestApp(createDevice(), {
      subscription: 'pro',
    });
    expect(isPro(await launchTestApp(device, switchValues))).toBe(
      expectedIsPro,
    );
  },
);

test('a slow query from before a purchase does not revoke it', async () => {
  const app = await launchTestApp();
  let resolveQuery;
  jest
    .spyOn(app.services.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (resolveQuery = resolve)));
  const refresh = app.planStore.getState().refreshEntitlement();
  await app.planStore.getState().purchasePro();
  resolveQuery({ isPro: false, expiresAt: null });
  await refresh;
  expect(isPro(app)).toBe(true);
});

test('returning to the app refreshes the entitlement', async () => {
  const app = await launchTestApp();
  const unsubscribe = subscribeToDevice(app);
  await waitForPendingWork();
  app.services.billing.getEntitlement = async () => ({
    isPro: true,
    expiresAt: null,
  });
  app.services.lifecycle.simulateAbsence(1000);
  await waitForPendingWork();
  unsubscribe();
  expect(isPro(app)).toBe(true);
});
