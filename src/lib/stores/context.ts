import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Plan } from '@/lib/plan/limits';
import type { Settings } from '@/lib/schemas/preferences';
import type { AppModel } from './appModel';

export const AppModelContext = createContext<AppModel | null>(null);

export function useAppModel(): AppModel {
  const model = useContext(AppModelContext);
  if (!model) throw new Error('useAppModel called outside AppModelContext');
  return model;
}

export function usePlan(): Plan {
  return useStore(useAppModel().planStore, (state) => state.plan);
}

export function useSettings(): Settings {
  return useStore(useAppModel().settingsStore, (state) => state.settings);
}
