import * as iap from 'expo-iap';
import { createBilling, PRO_SKU } from '@/lib/services/native/billing';
import { createCodedError } from './support';

jest.mock('expo-iap');
jest.mock('expo-constants', () => ({
  expoConfig: { android: { package: 'com.blotshot.app' } },
}));

const PURCHASE = { productId: PRO_SKU, purchaseState: 'purchased' };
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };
const IOS_PRODUCT = { id: PRO_SKU, platform: 'ios', displayPrice: '4,99 €' };
const ANDROID_PRODUCT = {
  id: PRO_SKU,
  platform: 'android',
  subscriptionOffers: [
    {
      id: 'trial',
      basePlanIdAndroid: 'monthly',
      displayPrice: 'Free',
      offerTokenAndroid: 'trial-token',
    },
    {
      id: 'monthly',
      basePlanIdAndroid: 'monthly',
      displayPrice: '$4.99',
      offerTokenAndroid: 'base-token',
    },
  ],
};
const FUTURE_DATE = '2999-01-01T00:00:00.000Z';
const NOT_PRO = { isPro: false, expiresAt: null };
let billing;

beforeEach(() => {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockImplementation(async ({ type }) =>
    type === 'subs' ? [IOS_PRODUCT] : [],
  );
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.getActiveSubscriptions.mockResolvedValue([]);
  iap.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
  billing = createBilling();
});

describe('getProduct', () => {
  test('returns the localised App Store price', async () => {
    expect(await billing.getProduct()).toBe('4,99 €');
  });

  test("returns the price of Google Play's base plan", async () => {
    iap.fetchProducts.mockResolvedValue([ANDROID_PRODUCT]);
    expect(await billing.getProduct()).toBe('$4.99');
  });

  test.each([
    ['product', []],
    ['offer', [{ ...ANDROID_PRODUCT, subscriptionOffers: [] }]],
  ])('rejects when the store lists no %s', async (_name, products) => {
    iap.fetchProducts.mockResolvedValue(products);
    await expect(billing.getProduct()).rejects.toThrow(PRO_SKU);
  });

  test('reconnects after a failed connection', async () => {
    iap.initConnection.mockResolvedValueOnce(false);
    await expect(billing.getProduct()).rejects.toThrow('initConnection');
    expect(await billing.getProduct()).toBe('4,99 €');
  });
});

describe('subscribe', () => {
  test('buys the offer whose price was shown', async () => {
    iap.fetchProducts.mockResolvedValue([ANDROID_PRODUCT]);
    iap.requestPurchase.mockResolvedValue([PURCHASE]);
    await billing.subscribe();
    expect(iap.requestPurchase.mock.lastCall[0].request.google).toEqual({
      skus: [PRO_SKU],
      subscriptionOffers: [{ sku: PRO_SKU, offerToken: 'base-token' }],
    });
  });

  test.each([
    ['an iOS purchase', 'purchased', PURCHASE],
    ['an Android purchase', 'purchased', [PURCHASE]],
    ['an unpaid Android purchase', 'pending', [PENDING_PURCHASE]],
  ])('reports %s as %s', async (_name, expected, result) => {
    iap.requestPurchase.mockResolvedValue(result);
    expect(await billing.subscribe()).toBe(expected);
  });

  function emitError(code) {
    iap.purchaseErrorListener.mock.lastCall[0]({ code, message: code });
  }

  describe.each([
    [
      'an event and a rejection (iOS)',
      async (code) => {
        emitError(code);
        throw createCodedError(code);
      },
    ],
    [
      'an event, then an empty result (Android)',
      async (code) => {
        emitError(code);
        return [];
      },
    ],
    [
      'an empty result, then an event (Android)',
      async (code) => {
        setImmediate(emitError, code);
        return [];
      },
    ],
  ])('when a failure arrives as %s', (_name, failPurchase) => {
    function subscribeWithError(code) {
      iap.requestPurchase.mockImplementation(() => failPurchase(code));
      return billing.subscribe();
    }

    test.each([
      ['user-cancelled', 'cancelled'],
      ['deferred-payment', 'pending'],
    ])('reports %s as %s', async (code, expected) => {
      expect(await subscribeWithError(code)).toBe(expected);
    });

    test('reports already-owned as purchased if the subscription is active', async () => {
      iap.getActiveSubscriptions.mockResolvedValue([{ isActive: true }]);
      expect(await subscribeWithError('already-owned')).toBe('purchased');
    });

    test.each(['service-error', 'already-owned'])(
      'rejects on %s without a subscription',
      async (code) => {
        await expect(subscribeWithError(code)).rejects.toThrow(code);
      },
    );
  });

  test('rejects when an empty result has no error event', async () => {
    jest.useFakeTimers();
    iap.requestPurchase.mockResolvedValue([]);
    const assertion = expect(billing.subscribe()).rejects.toThrow('Timed out');
    await jest.advanceTimersByTimeAsync(5_000);
    await assertion;
  });
});

describe('purchase events', () => {
  function emitPurchase(purchase) {
    const listener = jest.fn();
    billing.onEntitlementChanged(listener);
    iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
    return listener;
  }

  test('a paid purchase is acknowledged and announced', () => {
    expect(emitPurchase(PURCHASE)).toHaveBeenCalledTimes(1);
    expect(iap.finishTransaction).toHaveBeenCalledWith({
      purchase: PURCHASE,
      isConsumable: false,
    });
  });

  test('a pending purchase is ignored', () => {
    expect(emitPurchase(PENDING_PURCHASE)).not.toHaveBeenCalled();
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });
});

describe('getEntitlement', () => {
  const futureMs = Date.parse(FUTURE_DATE);

  test.each([
    ['no subscription', [], NOT_PRO],
    [
      'an Android subscription',
      [{ isActive: true }],
      { isPro: true, expiresAt: null },
    ],
    [
      'an iOS subscription',
      [{ isActive: true, expirationDateIOS: futureMs }],
      { isPro: true, expiresAt: FUTURE_DATE },
    ],
    [
      'a grace period',
      [
        {
          isActive: false,
          renewalInfoIOS: { gracePeriodExpirationDate: futureMs },
        },
      ],
      { isPro: true, expiresAt: FUTURE_DATE },
    ],
    [
      'an expired grace period',
      [{ isActive: false, renewalInfoIOS: { gracePeriodExpirationDate: 1 } }],
      NOT_PRO,
    ],
  ])('maps %s', async (_name, subscriptions, expected) => {
    iap.getActiveSubscriptions.mockResolvedValue(subscriptions);
    expect(await billing.getEntitlement()).toEqual(expected);
  });

  test('rejects when the query fails', async () => {
    iap.getActiveSubscriptions.mockRejectedValue(
      createCodedError('network-error'),
    );
    await expect(billing.getEntitlement()).rejects.toThrow('network-error');
  });

  test('acknowledges only paid, unacknowledged purchases', async () => {
    const purchase = { ...PURCHASE, isAcknowledgedAndroid: false };
    iap.getAvailablePurchases.mockResolvedValue([
      purchase,
      { ...PURCHASE, isAcknowledgedAndroid: true },
      { ...PENDING_PURCHASE, isAcknowledgedAndroid: false },
    ]);
    await billing.getEntitlement();
    expect(iap.finishTransaction.mock.calls).toEqual([
      [{ purchase, isConsumable: false }],
    ]);
  });

  test('grants Pro even if acknowledgement fails', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      { ...PURCHASE, isAcknowledgedAndroid: false },
    ]);
    iap.getActiveSubscriptions.mockResolvedValue([{ isActive: true }]);
    iap.finishTransaction.mockRejectedValue(createCodedError('network-error'));
    expect((await billing.getEntitlement()).isPro).toBe(true);
  });
});

test('restore reads the entitlement after the store has synchronised', async () => {
  iap.restorePurchases.mockImplementation(async () => {
    iap.getActiveSubscriptions.mockResolvedValue([{ isActive: true }]);
  });
  expect((await billing.restore()).isPro).toBe(true);
});

test("management opens this app's subscription", async () => {
  await billing.openSubscriptionManagement();
  expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: PRO_SKU,
    packageNameAndroid: 'com.blotshot.app',
  });
});
