import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { AppText, Card, Pill } from '@/components/ui';
import { applyTimeout } from '@/lib/async/task';
import { RENEWAL_TERMS } from '@/lib/copy/legal';
import { useTask } from '@/lib/hooks/useTask';
import { useAppModel } from '@/lib/stores/context';

const PRICE_TIMEOUT_MS = 15_000;

export function PriceCard(): ReactNode {
  const { billing } = useAppModel().services;
  const [price, retryPrice] = useTask(
    useCallback(
      () => applyTimeout(billing.getProduct(), PRICE_TIMEOUT_MS),
      [billing],
    ),
  );
  return (
    <Card className="gap-1">
      <View
        aria-live="polite"
        className="min-h-touchTarget flex-row flex-wrap items-center gap-x-3"
      >
        {price.status === 'running' && (
          <AppText tone="secondary">Loading the price…</AppText>
        )}
        {price.status === 'failed' && (
          <>
            <AppText tone="caution" className="grow">
              Price unavailable
            </AppText>
            <Pill label="Reload" onPress={retryPrice} />
          </>
        )}
        {price.status === 'done' && (
          <>
            <AppText variant="display" tone="readout">
              {price.result}
            </AppText>
            <AppText>a month</AppText>
          </>
        )}
      </View>
      <AppText variant="detail" tone="secondary">
        {RENEWAL_TERMS}
      </AppText>
    </Card>
  );
}
