import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useBackButton } from '@/lib/hooks/useBackButton';
import { Appear } from './Appear';
import { AppText } from './AppText';
import { Button } from './Button';

interface DialogProps {
  title: string;
  messages?: string[];
  closeLabel: string;
  isCloseDisabled?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. Pass it to `Screen` as the overlay. */
export function Dialog({
  title,
  messages = [],
  closeLabel,
  isCloseDisabled,
  onClose,
  children,
}: DialogProps): ReactNode {
  useBackButton(onClose);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      className="absolute inset-0 bg-surface-page/85"
    >
      <ScrollView contentContainerClassName="grow justify-center px-gutter py-16">
        <Appear>
          <View className="w-full max-w-[360px] gap-4 self-center rounded-dialog bg-surface-raised p-gutter">
            <AppText role="heading" variant="label">
              {title}
            </AppText>
            {messages.map((message, index) => (
              <AppText key={index} variant="compact" tone="secondary">
                {message}
              </AppText>
            ))}
            <View className="gap-rowGap">
              {children}
              <Button
                variant="quiet"
                label={closeLabel}
                isDisabled={isCloseDisabled}
                onPress={onClose}
              />
            </View>
          </View>
        </Appear>
      </ScrollView>
    </View>
  );
}

interface ConfirmDialogProps {
  question: string;
  consequence: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function ConfirmDialog({
  question,
  consequence,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const [isBusy, setIsBusy] = useState(false);
  return (
    <Dialog
      title={question}
      messages={[consequence]}
      closeLabel="Cancel"
      isCloseDisabled={isBusy}
      onClose={onClose}
    >
      <Button
        variant="danger"
        haptic="medium"
        label={confirmLabel}
        isBusy={isBusy}
        onPress={() => {
          setIsBusy(true);
          void onConfirm().finally(onClose);
        }}
      />
    </Dialog>
  );
}
