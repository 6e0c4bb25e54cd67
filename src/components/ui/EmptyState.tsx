import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function EmptyState({
  icon,
  title,
  message,
}: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-4 px-gutter pt-12">
      <Icon icon={icon} size={48} tone="ornament" />
      <AppText variant="label" className="text-center">
        {title}
      </AppText>
      <AppText tone="secondary" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
