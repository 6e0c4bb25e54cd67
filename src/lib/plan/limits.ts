export interface Plan {
  isPro: boolean;
  batchesPerDay: number;
  imagesPerBatch: number;
  redactionsPerDraft: number;
  hasWatermark: boolean;
  hasAds: boolean;
}

export const FREE_PLAN: Plan = {
  isPro: false,
  batchesPerDay: 5,
  imagesPerBatch: 3,
  redactionsPerDraft: 3,
  hasWatermark: true,
  hasAds: true,
};

export const PRO_PLAN: Plan = {
  isPro: true,
  batchesPerDay: Infinity,
  imagesPerBatch: 20,
  redactionsPerDraft: Infinity,
  hasWatermark: false,
  hasAds: false,
};

/** The limit that opened the Paywall. */
export type PlanLimit = 'imports' | 'redactions' | 'export';

export function canImportBatch(plan: Plan, batchesUsed: number): boolean {
  return batchesUsed < plan.batchesPerDay;
}

export function countFreeSlots(plan: Plan, redactionCount: number): number {
  return Math.max(0, plan.redactionsPerDraft - redactionCount);
}

/** A draft over the limit after Pro lapses can be edited, but cannot grow. */
export function canChangeRedactionCount(
  plan: Plan,
  currentCount: number,
  nextCount: number,
): boolean {
  return nextCount - currentCount <= countFreeSlots(plan, currentCount);
}

export function canExport(plan: Plan, redactionCount: number): boolean {
  return redactionCount <= plan.redactionsPerDraft;
}
