import { reportFailure } from '@/components/ui';

/** Tells the user if `update` could not be stored. */
export function saveSetting(update: Promise<unknown>): Promise<void> {
  return reportFailure(
    update,
    "Couldn't save that setting. Free up some storage and try again.",
  );
}
