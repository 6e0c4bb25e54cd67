import { z } from 'zod';
import { redactionStyleSchema } from './draft';

export const settingsSchema = z.object({
  lockEnabled: z.boolean().default(false),
  defaultStyle: redactionStyleSchema.default('solid'),
  analyticsOptOut: z.boolean().default(false),
  alwaysHide: z.array(z.string()).default([]),
});

export const usageCounterSchema = z.object({
  localDate: z.iso.date(),
  batchesUsed: z.int().nonnegative(),
});

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime(),
});

export const analyticsCountsSchema = z.object({
  imports: z.int().default(0),
  scans: z.int().default(0),
  exports: z.int().default(0),
});

export type Settings = z.infer<typeof settingsSchema>;
export type UsageCounter = z.infer<typeof usageCounterSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type AnalyticsCounts = z.infer<typeof analyticsCountsSchema>;
