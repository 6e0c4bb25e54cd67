import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { BILLING_MESSAGES } from '@/components/paywall/billingMessages';
import {
  AppText,
  LinkRow,
  reportFailure,
  Row,
  Section,
  showToast,
} from '@/components/ui';
import { openPaywall } from '@/lib/navigation';
import { useAppModel } from '@/lib/stores/context';

export function SubscriptionSection(): ReactNode {
  const { planStore, services } = useAppModel();
  const { plan, entitlement, restorePro } = useStore(planStore);
  const [isRestoring, setIsRestoring] = useState(false);
  const expiresAt = plan.isPro ? entitlement?.expiresAt : null;

  async function restoreSubscription(): Promise<void> {
    if (isRestoring) return;
    setIsRestoring(true);
    const { tone, text } = BILLING_MESSAGES[await restorePro()];
    showToast(tone, text);
    setIsRestoring(false);
  }

  return (
    <Section title="Subscription">
      <Row
        title="Plan"
        detail={
          expiresAt
            ? `Paid until ${new Date(expiresAt).toLocaleDateString()}.`
            : undefined
        }
      >
        <AppText variant="value" tone={plan.isPro ? 'pro' : 'readout'}>
          {plan.isPro ? 'Pro' : 'Free'}
        </AppText>
      </Row>
      {!plan.isPro && (
        <LinkRow
          title="See Pro"
          detail="No limits, watermark or ads."
          onPress={openPaywall}
        />
      )}
      <LinkRow
        title="Manage"
        detail="Change or cancel in the store."
        onPress={() =>
          reportFailure(
            services.billing.openSubscriptionManagement(),
            "Couldn't open the store. Try again.",
          )
        }
      />
      <LinkRow
        title="Restore"
        detail={
          isRestoring
            ? 'Asking the store…'
            : 'Use a subscription that you already have.'
        }
        onPress={restoreSubscription}
      />
    </Section>
  );
}
