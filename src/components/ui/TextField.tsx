import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { colors } from '@/theme/tokens';
import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({
  label,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <View className="gap-1">
      <AppText variant="detail" tone="secondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        className="min-h-12 rounded-field border border-ink-ornament bg-surface-raised px-3 font-regular text-text text-ink-primary"
        // Keeps personal details out of the keyboard's learned words.
        autoCorrect={false}
        autoCapitalize="none"
        keyboardAppearance="dark"
        selectionColor={colors.tone.action}
        {...inputProps}
      />
      {error && (
        <AppText role="alert" variant="detail" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}
