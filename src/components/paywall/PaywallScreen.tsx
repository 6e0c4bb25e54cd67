import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Icon,
  ModalHeader,
  Notice,
  Pill,
  Screen,
  ScrollBody,
  showToast,
} from '@/components/ui';
import { CheckIcon } from '@/lib/icons';
import { navigateBack } from '@/lib/navigation';
import { FREE_PLAN, type PlanLimit, PRO_PLAN } from '@/lib/plan/limits';
import { useAppModel, usePlan } from '@/lib/stores/context';
import { BILLING_MESSAGES, type BillingMessage } from './billingMessages';
import { PriceCard } from './PriceCard';

type BillingAction = 'purchasePro' | 'restorePro';

const LIMIT_MESSAGES: Record<PlanLimit, string> = {
  imports: `You have used today's ${FREE_PLAN.batchesPerDay} free imports. They renew at midnight.`,
  redactions: `The free plan allows ${FREE_PLAN.redactionsPerDraft} redactions in a draft.`,
  export: `The free plan exports up to ${FREE_PLAN.redactionsPerDraft} redactions. Remove some, or subscribe.`,
};

const BENEFITS = [
  'Unlimited redactions',
  'Unlimited imports each day',
  `Up to ${PRO_PLAN.imagesPerBatch} images at a time`,
  'No watermark',
  'No ads',
];

export function PaywallScreen(): ReactNode {
  const { limit } = useLocalSearchParams<{ limit?: PlanLimit }>();
  const { planStore } = useAppModel();
  const { isPro } = usePlan();
  const [runningAction, setRunningAction] = useState<BillingAction | null>(
    null,
  );
  const [message, setMessage] = useState<BillingMessage | null>(null);

  // Watching the plan also covers a pending purchase that completes later.
  useFocusEffect(
    useCallback(() => {
      if (!isPro) return;
      showToast('done', BILLING_MESSAGES.activated.text);
      navigateBack();
    }, [isPro]),
  );

  async function runAction(action: BillingAction): Promise<void> {
    setMessage(null);
    setRunningAction(action);
    const outcome = await planStore.getState()[action]();
    if (outcome !== 'activated') setMessage(BILLING_MESSAGES[outcome]);
    setRunningAction(null);
  }

  return (
    <Screen
      header={<ModalHeader title="Blotshot Pro" onClose={navigateBack} />}
      footer={
        <>
          {message && <Notice tone={message.tone} title={message.text} />}
          <View className="flex-row gap-rowGap">
            <Button
              variant="pro"
              label="Subscribe"
              className="flex-1"
              isBusy={runningAction === 'purchasePro'}
              isDisabled={runningAction === 'restorePro'}
              onPress={() => runAction('purchasePro')}
            />
            <Button
              variant="quiet"
              label="Restore"
              isBusy={runningAction === 'restorePro'}
              isDisabled={runningAction === 'purchasePro'}
              onPress={() => runAction('restorePro')}
            />
          </View>
        </>
      }
    >
      <ScrollBody>
        {limit && <Notice tone="pro" title={LIMIT_MESSAGES[limit]} />}
        <Card className="gap-2">
          {BENEFITS.map((benefit) => (
            <View key={benefit} className="flex-row items-center gap-3">
              <Icon icon={CheckIcon} size={18} tone="pro" />
              <AppText className="flex-1">{benefit}</AppText>
            </View>
          ))}
        </Card>
        <PriceCard />
        <View className="flex-row justify-center gap-rowGap">
          <Pill
            tone="secondary"
            label="Terms"
            onPress={() => router.navigate('/terms')}
          />
          <Pill
            tone="secondary"
            label="Privacy"
            onPress={() => router.navigate('/privacy')}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}
