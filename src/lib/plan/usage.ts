import type { UsageCounter } from '@/lib/schemas/preferences';

/** YYYY-MM-DD in the device's time zone. */
function getLocalDate(now: Date): string {
  return [now.getFullYear(), now.getMonth() + 1, now.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

export function getMsUntilLocalMidnight(now: Date): number {
  const midnight = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() + 1,
  );
  return midnight.getTime() - now.getTime();
}

export function getBatchesUsed(usage: UsageCounter | null, now: Date): number {
  return usage?.localDate === getLocalDate(now) ? usage.batchesUsed : 0;
}

export function addBatch(usage: UsageCounter | null, now: Date): UsageCounter {
  return {
    localDate: getLocalDate(now),
    batchesUsed: getBatchesUsed(usage, now) + 1,
  };
}
