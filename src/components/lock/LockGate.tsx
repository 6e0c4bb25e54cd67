import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAppModel } from '@/lib/stores/context';
import { LockScreen } from './LockScreen';

/** Unmounts its children while locked, so that no screen reader finds them. */
export function WhenUnlocked({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useStore(useAppModel().lockStore, (state) => state.isLocked);
  return isLocked ? null : children;
}

export function LockOverlay(): ReactNode {
  const { isLocked, isCovered } = useStore(useAppModel().lockStore);
  if (!isLocked && !isCovered) return null;
  return (
    <View className="absolute inset-0 bg-surface-page">
      {isLocked && <LockScreen />}
    </View>
  );
}
