import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, Screen } from '@/components/ui';
import { TriangleAlertIcon } from '@/lib/icons';

interface FailureScreenProps {
  title: string;
  onRetry: () => void;
}

export function FailureScreen({
  title,
  onRetry,
}: FailureScreenProps): ReactNode {
  return (
    <View className="absolute inset-0">
      <Screen footer={<Button label="Try again" onPress={onRetry} />}>
        <EmptyState
          icon={TriangleAlertIcon}
          title={title}
          message="Your drafts are unchanged. Try again, or restart the app."
        />
      </Screen>
    </View>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailureScreen title="Something went wrong" onRetry={retry} />;
}
