import type { BillingService, StoreEntitlement } from '@/lib/services/billing';
import type { Switches } from './switches';

export function createFakeBilling(switches: Switches): BillingService {
  function throwIfFailing(): void {
    if (switches.getState().billing === 'fail')
      throw new Error('Fake store error: billing=fail');
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    throwIfFailing();
    return {
      isPro: switches.getState().subscription === 'pro',
      expiresAt: null,
    };
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async getProduct() {
      throwIfFailing();
      return '$4.99';
    },
    async subscribe() {
      throwIfFailing();
      const { billing } = switches.getState();
      if (billing === 'cancel') return 'cancelled';
      if (billing === 'pending') return 'pending';
      switches.setState({ subscription: 'pro' });
      return 'purchased';
    },
    openSubscriptionManagement: async () => throwIfFailing(),
    onEntitlementChanged: (listener) =>
      switches.subscribe((values, previous) => {
        if (values.subscription !== previous.subscription) listener();
      }),
  };
}
