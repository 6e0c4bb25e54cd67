import { createStore, type StoreApi } from 'zustand';

/** The behaviours that each stand-in offers. The first is its default. */
export const SWITCH_OPTIONS = {
  subscription: ['free', 'pro'],
  billing: ['succeed', 'cancel', 'pending', 'fail'],
  network: ['online', 'offline'],
  ads: ['bundled', 'fixed', 'fail', 'stall'],
  authentication: ['success', 'cancelled', 'failed', 'unavailable'],
  scanner: ['real', 'fixed', 'fail', 'stall'],
  picker: ['allow', 'deny'],
  photoLibrary: ['allow', 'deny'],
  storage: ['available', 'full'],
} as const;

export type SwitchName = keyof typeof SWITCH_OPTIONS;
export type SwitchValues = {
  [Name in SwitchName]: (typeof SWITCH_OPTIONS)[Name][number];
};
export type Switches = StoreApi<SwitchValues>;

export function createSwitches(
  initialValues: Partial<SwitchValues> = {},
): Switches {
  const defaults = Object.fromEntries(
    Object.entries(SWITCH_OPTIONS).map(([name, options]) => [name, options[0]]),
  ) as SwitchValues;
  return createStore(() => ({ ...defaults, ...initialValues }));
}
