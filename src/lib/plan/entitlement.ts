import type { Entitlement } from '@/lib/schemas/preferences';
import { FREE_PLAN, type Plan, PRO_PLAN } from './limits';

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** `expiresAt` is not consulted: a renewal cannot be seen while offline. */
export function getPlan(entitlement: Entitlement | null, now: Date): Plan {
  if (!entitlement?.isPro) return FREE_PLAN;
  // The absolute value keeps a clock set far back from extending the cache.
  const ageMs = Math.abs(now.getTime() - Date.parse(entitlement.lastCheckedAt));
  return ageMs <= CACHE_LIFETIME_MS ? PRO_PLAN : FREE_PLAN;
}
