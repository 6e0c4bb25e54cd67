import type { ToastTone } from '@/components/ui';
import type { BillingOutcome } from '@/lib/stores/planStore';

export interface BillingMessage {
  tone: ToastTone;
  text: string;
}

export const BILLING_MESSAGES: Record<BillingOutcome, BillingMessage> = {
  activated: { tone: 'done', text: 'Pro is active.' },
  cancelled: { tone: 'readout', text: 'Purchase cancelled. Nothing changed.' },
  pending: {
    tone: 'caution',
    text: 'Your purchase is pending. Pro starts once the store confirms it.',
  },
  notFound: {
    tone: 'caution',
    text: 'This store account has no active subscription.',
  },
  offline: { tone: 'danger', text: 'No connection — try again' },
  failed: {
    tone: 'danger',
    text: "The store couldn't finish that. Nothing changed; try again.",
  },
};
