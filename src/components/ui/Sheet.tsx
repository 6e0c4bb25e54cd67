import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/lib/hooks/useBackButton';
import { spacing, springs } from '@/theme/tokens';
import { ModalHeader } from './Header';
import { CONTENT_COLUMN } from './Screen';

const EXIT_DURATION_MS = 180;

interface SheetProps {
  title: string;
  /** In dp, or a percentage of the screen. */
  height: number | `${number}%`;
  onClose: () => void;
  children: ReactNode;
}

function SheetBackground({ style }: ViewProps): ReactNode {
  return <View style={style} className="rounded-t-pill bg-surface-panel" />;
}

function SheetHandle(): ReactNode {
  return (
    <View className="mt-2 h-1 w-10 self-center rounded-full bg-surface-control" />
  );
}

/** Open for as long as it is mounted. Pass it to `Screen` as the overlay. */
export function Sheet({
  title,
  height,
  onClose,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = (): void =>
    sheetRef.current?.forceClose({ duration: EXIT_DURATION_MS });
  useBackButton(closeSheet);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      className="absolute inset-0"
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-black/50"
        onPress={closeSheet}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={[
          typeof height === 'number' ? height + insets.bottom : height,
        ]}
        topInset={insets.top}
        enableDynamicSizing={false}
        enablePanDownToClose
        animationConfigs={springs.glide}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <ModalHeader variant="title" title={title} onClose={closeSheet} />
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            className={`${CONTENT_COLUMN} gap-rowGap`}
            style={{ paddingBottom: insets.bottom + spacing.gutter }}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
