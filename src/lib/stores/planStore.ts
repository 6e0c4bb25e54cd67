import { createStore, type StoreApi } from 'zustand';
import { logFailure } from '@/lib/async/task';
import { getPlan } from '@/lib/plan/entitlement';
import { FREE_PLAN, type Plan } from '@/lib/plan/limits';
import { type Entitlement, entitlementSchema } from '@/lib/schemas/preferences';
import { parseRecord, serializeRecord } from '@/lib/schemas/record';
import type { Services } from '@/lib/services';
import type { StoreEntitlement } from '@/lib/services/billing';

const STORAGE_KEY = 'entitlement';

export type BillingOutcome =
  'activated' | 'cancelled' | 'pending' | 'notFound' | 'offline' | 'failed';

export interface PlanState {
  plan: Plan;
  entitlement: Entitlement | null;
  /** False until the first refresh ends; a Pro user may look free until then. */
  hasRefreshed: boolean;
  loadEntitlement(): Promise<void>;
  /** Recomputes `plan` for the current time. */
  syncWithClock(): void;
  /** Keeps the cached entitlement when offline or when the query fails. */
  refreshEntitlement(): Promise<void>;
  purchasePro(): Promise<BillingOutcome>;
  restorePro(): Promise<BillingOutcome>;
}

export type PlanStore = StoreApi<PlanState>;

export function createPlanStore({
  keyValueStore,
  billing,
  network,
}: Pick<Services, 'keyValueStore' | 'billing' | 'network'>): PlanStore {
  return createStore<PlanState>((set, get) => {
    let purchaseCount = 0;

    async function cacheEntitlement(result: StoreEntitlement): Promise<void> {
      const entitlement = {
        ...result,
        lastCheckedAt: new Date().toISOString(),
      };
      set({ entitlement });
      get().syncWithClock();
      await keyValueStore
        .setItem(STORAGE_KEY, serializeRecord(entitlement))
        .catch(logFailure);
    }

    async function callWhenOnline(
      request: () => Promise<BillingOutcome>,
    ): Promise<BillingOutcome> {
      try {
        return (await network.isOnline()) ? await request() : 'offline';
      } catch (error) {
        logFailure(error);
        return 'failed';
      }
    }

    function queryStore(
      getEntitlement: () => Promise<StoreEntitlement>,
    ): Promise<BillingOutcome> {
      return callWhenOnline(async () => {
        const purchaseCountBefore = purchaseCount;
        const result = await getEntitlement();
        // A query that a purchase overtook is out of date.
        if (purchaseCount === purchaseCountBefore)
          await cacheEntitlement(result);
        return get().plan.isPro ? 'activated' : 'notFound';
      });
    }

    return {
      plan: FREE_PLAN,
      entitlement: null,
      hasRefreshed: false,
      async loadEntitlement() {
        const json = await keyValueStore.getItem(STORAGE_KEY);
        set({ entitlement: parseRecord(json, entitlementSchema) });
        get().syncWithClock();
      },
      syncWithClock: () =>
        set({ plan: getPlan(get().entitlement, new Date()) }),
      async refreshEntitlement() {
        await queryStore(() => billing.getEntitlement());
        set({ hasRefreshed: true });
      },
      purchasePro: () =>
        callWhenOnline(async () => {
          const outcome = await billing.subscribe();
          if (outcome !== 'purchased') return outcome;
          purchaseCount++;
          await cacheEntitlement({ isPro: true, expiresAt: null });
          return 'activated';
        }),
      restorePro: () => queryStore(() => billing.restore()),
    };
  });
}
