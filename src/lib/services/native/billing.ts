import Constants from 'expo-constants';
import {
  type ActiveSubscription,
  type AndroidSubscriptionOfferInput,
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { createEmitter } from '@/lib/async/emitter';
import { applyTimeout } from '@/lib/async/task';
import type {
  BillingService,
  PurchaseOutcome,
  StoreEntitlement,
} from '@/lib/services/billing';
import { getErrorCode } from './errorCode';

export const PRO_SKU = 'blotshot_pro_monthly';
const ERROR_EVENT_TIMEOUT_MS = 5_000;

interface ProOffer {
  displayPrice: string;
  androidOffers: AndroidSubscriptionOfferInput[];
}

/** Idempotent. Also reconnects after Google Play drops the connection. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection()))
    throw new Error('initConnection returned false');
}

async function fetchProOffer(): Promise<ProOffer> {
  await connectToStore();
  const products = await fetchProducts({ skus: [PRO_SKU], type: 'subs' });
  const product = products?.[0];
  if (product?.platform === 'ios') {
    return { displayPrice: product.displayPrice, androidOffers: [] };
  }
  // Play also lists trials and discounts. The Paywall shows the base plan.
  const basePlan = product?.subscriptionOffers?.find(
    (offer) => offer.id === offer.basePlanIdAndroid,
  );
  if (!basePlan?.offerTokenAndroid) {
    throw new Error(`The store has no subscription with sku=${PRO_SKU}`);
  }
  return {
    displayPrice: basePlan.displayPrice,
    androidOffers: [{ sku: PRO_SKU, offerToken: basePlan.offerTokenAndroid }],
  };
}

function isPaidProPurchase({ productId, purchaseState }: Purchase): boolean {
  return productId === PRO_SKU && purchaseState === 'purchased';
}

function isUnacknowledged(purchase: Purchase): boolean {
  return (
    'isAcknowledgedAndroid' in purchase &&
    purchase.isAcknowledgedAndroid === false
  );
}

/**
 * Never rejects, since the user has paid. After a failure StoreKit redelivers
 * the transaction at launch, and `getEntitlement` retries for Google Play.
 */
async function acknowledgePurchases(purchases: Purchase[]): Promise<void> {
  await Promise.allSettled(
    purchases.map((purchase) =>
      finishTransaction({ purchase, isConsumable: false }),
    ),
  );
}

function toEntitlement(subscription?: ActiveSubscription): StoreEntitlement {
  if (subscription?.isActive) {
    // Google Play reports no expiry to the device.
    const expiryMs = subscription.expirationDateIOS;
    return {
      isPro: true,
      expiresAt: expiryMs ? new Date(expiryMs).toISOString() : null,
    };
  }
  // `isActive` is false during Apple's billing grace period.
  const graceEndMs = subscription?.renewalInfoIOS?.gracePeriodExpirationDate;
  if (graceEndMs && graceEndMs > Date.now()) {
    return { isPro: true, expiresAt: new Date(graceEndMs).toISOString() };
  }
  return { isPro: false, expiresAt: null };
}

async function getEntitlement(): Promise<StoreEntitlement> {
  await connectToStore();
  // Google refunds a purchase that stays unacknowledged for three days.
  const purchases = await getAvailablePurchases();
  void acknowledgePurchases(
    purchases.filter(isPaidProPurchase).filter(isUnacknowledged),
  );
  const [subscription] = await getActiveSubscriptions([PRO_SKU]);
  return toEntitlement(subscription);
}

async function requestProPurchase(offer: ProOffer): Promise<Purchase> {
  let errorSubscription: { remove(): void } | undefined;
  const errorEvent = new Promise<{ code?: string; message: string }>(
    (resolve) => {
      errorSubscription = purchaseErrorListener(resolve);
    },
  );
  try {
    const result = await requestPurchase({
      type: 'subs',
      request: {
        apple: { sku: PRO_SKU },
        google: { skus: [PRO_SKU], subscriptionOffers: offer.androidOffers },
      },
    });
    const purchase = Array.isArray(result) ? result[0] : result;
    if (purchase) return purchase;
    // iOS rejects on failure. Android resolves empty and emits the cause.
    const { code, message } = await applyTimeout(
      errorEvent,
      ERROR_EVENT_TIMEOUT_MS,
    );
    throw Object.assign(new Error(message), { code });
  } finally {
    errorSubscription?.remove();
  }
}

async function subscribeToPro(): Promise<PurchaseOutcome> {
  try {
    const purchase = await requestProPurchase(await fetchProOffer());
    return isPaidProPurchase(purchase) ? 'purchased' : 'pending';
  } catch (error) {
    const code = getErrorCode(error);
    if (code === ErrorCode.UserCancelled) return 'cancelled';
    if (code === ErrorCode.DeferredPayment) return 'pending';
    if (code === ErrorCode.AlreadyOwned && (await getEntitlement()).isPro) {
      return 'purchased';
    }
    throw error;
  }
}

export function createBilling(): BillingService {
  const entitlementChanges = createEmitter();
  // Receives every purchase: immediate, approved late, or renewed.
  purchaseUpdatedListener((purchase) => {
    if (!isPaidProPurchase(purchase)) return;
    void acknowledgePurchases([purchase]);
    entitlementChanges.emit();
  });

  return {
    getProduct: async () => (await fetchProOffer()).displayPrice,
    subscribe: subscribeToPro,
    async restore() {
      await connectToStore();
      await restorePurchases();
      return getEntitlement();
    },
    getEntitlement,
    async openSubscriptionManagement() {
      await connectToStore();
      await deepLinkToSubscriptions({
        skuAndroid: PRO_SKU,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
    onEntitlementChanged: entitlementChanges.subscribe,
  };
}
