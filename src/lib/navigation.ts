import { router } from 'expo-router';
import type { PlanLimit } from '@/lib/plan/limits';

/** Goes to Home when the screen was opened by a link and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateHome(): void {
  router.dismissTo('/');
}

export function openPaywall(limit?: PlanLimit): void {
  router.navigate({ pathname: '/paywall', params: limit && { limit } });
}
