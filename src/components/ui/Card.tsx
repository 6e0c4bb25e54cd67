import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...viewProps }: ViewProps): ReactNode {
  return (
    <View
      className={`rounded-block bg-surface-panel p-inset ${className}`}
      {...viewProps}
    />
  );
}
