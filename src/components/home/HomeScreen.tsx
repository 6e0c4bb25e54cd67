import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AdSlotView } from '@/components/ads/AdSlotView';
import { useImportOverlay } from '@/components/import/useImportOverlay';
import {
  AppText,
  Button,
  BAR_FONT_SCALE,
  Header,
  IconButton,
  MeasuredView,
  Screen,
} from '@/components/ui';
import { SettingsIcon } from '@/lib/icons';
import type { Draft } from '@/lib/schemas/draft';
import { useAppModel, usePlan } from '@/lib/stores/context';
import { DraftGrid } from './DraftGrid';
import { DraftMenu } from './DraftMenu';

function ImportFooter(): ReactNode {
  const { importStore, usageStore } = useAppModel();
  const { pickImages, pasteImage } = importStore.getState();
  const batchesUsed = useStore(usageStore, (state) => state.batchesUsed);
  const { isPro, batchesPerDay, imagesPerBatch } = usePlan();
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText
          variant="detail"
          tone={isPro ? 'pro' : 'readout'}
          maxFontSizeMultiplier={BAR_FONT_SCALE}
        >
          {isPro
            ? 'Pro'
            : `Imports today: ${Math.min(batchesUsed, batchesPerDay)}/${batchesPerDay}`}
        </AppText>
        <AppText
          variant="detail"
          tone="secondary"
          maxFontSizeMultiplier={BAR_FONT_SCALE}
        >
          {`Up to ${imagesPerBatch} images each`}
        </AppText>
      </View>
      <View className="flex-row gap-rowGap">
        <Button
          label="Import"
          haptic="medium"
          className="flex-1"
          onPress={pickImages}
        />
        <Button label="Paste" variant="quiet" onPress={pasteImage} />
      </View>
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { editorStore } = useAppModel();
  const [menuDraft, setMenuDraft] = useState<Draft | null>(null);
  const importOverlay = useImportOverlay();
  const isFocused = useIsFocused();

  useFocusEffect(
    useCallback(() => editorStore.getState().closeDraft(), [editorStore]),
  );

  return (
    <Screen
      header={
        <Header
          title="Blotshot"
          actions={
            <IconButton
              icon={SettingsIcon}
              size={24}
              label="Settings"
              onPress={() => router.navigate('/settings')}
            />
          }
        />
      }
      footer={<ImportFooter />}
      overlay={
        importOverlay ??
        (menuDraft && (
          <DraftMenu draft={menuDraft} onClose={() => setMenuDraft(null)} />
        ))
      }
    >
      <MeasuredView className="flex-1">
        {({ width }) => (
          <DraftGrid
            width={width}
            isActive={isFocused && !importOverlay}
            onOpenMenu={setMenuDraft}
          />
        )}
      </MeasuredView>
      <AdSlotView />
    </Screen>
  );
}
