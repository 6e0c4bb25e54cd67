import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChevronLeftIcon, XIcon } from '@/lib/icons';
import { AppText, BAR_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';
import { CONTENT_COLUMN } from './Screen';

interface HeaderProps {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, onBack, actions }: HeaderProps): ReactNode {
  return (
    <View className="h-14 flex-row items-center px-3">
      <View className="w-touchTarget">
        {onBack && (
          <IconButton
            icon={ChevronLeftIcon}
            size={28}
            label="Back"
            onPress={onBack}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="label"
        tone="heading"
        className="flex-1 text-center"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE}
      >
        {title}
      </AppText>
      <View className="min-w-touchTarget flex-row items-center">{actions}</View>
    </View>
  );
}

interface ModalHeaderProps {
  title: string;
  onClose: () => void;
  variant?: 'display' | 'title';
}

export function ModalHeader({
  title,
  onClose,
  variant = 'display',
}: ModalHeaderProps): ReactNode {
  return (
    <View className={`${CONTENT_COLUMN} min-h-14 flex-row items-center`}>
      <AppText
        role="heading"
        variant={variant}
        tone="heading"
        className="flex-1"
        maxFontSizeMultiplier={BAR_FONT_SCALE}
      >
        {title}
      </AppText>
      <View className="-mr-2.5">
        <IconButton icon={XIcon} size={24} label="Close" onPress={onClose} />
      </View>
    </View>
  );
}
