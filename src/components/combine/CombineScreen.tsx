import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { UnsavedNotice } from '@/components/shell/UnsavedNotice';
import {
  AppText,
  Button,
  ConfirmDialog,
  CONTENT_COLUMN,
  Header,
  MeasuredView,
  Screen,
} from '@/components/ui';
import { formatPixelSize } from '@/lib/copy/counts';
import { changeLayout } from '@/lib/drafts/imageEdits';
import { navigateBack } from '@/lib/navigation';
import type { CombineLayout, Draft, SourceImage } from '@/lib/schemas/draft';
import { buildScene } from '@/lib/stitching/scene';
import { useAppModel } from '@/lib/stores/context';
import { CombinePreview } from './CombinePreview';
import { JoinOffer } from './JoinOffer';
import { LayoutControls } from './LayoutControls';
import { SeamAdjuster } from './SeamAdjuster';
import { SeamRow } from './SeamRow';
import { ShotRow } from './ShotRow';
import { useOverlaps } from './useOverlaps';

export function CombineScreen({ draft }: { draft: Draft }): ReactNode {
  const { editorStore } = useAppModel();
  // Each layout is applied to the draft as it was on arrival, so that a seam
  // that the user only tried adds no copies to the redactions.
  const [initialDraft] = useState(draft);
  const { sourceRefs } = initialDraft;
  const layout = draft.layout!;
  const [previewChanges, setPreviewChanges] = useState<Partial<CombineLayout>>(
    {},
  );
  const [seamIndex, setSeamIndex] = useState<number | null>(null);
  const [sourceToRemove, setSourceToRemove] = useState<SourceImage | null>(
    null,
  );

  const scene = useMemo(
    () => buildScene({ sourceRefs, layout, rotation: 0 }),
    [sourceRefs, layout],
  );
  const previewScene = useMemo(
    () =>
      buildScene({
        sourceRefs,
        layout: { ...layout, ...previewChanges },
        rotation: 0,
      }),
    [sourceRefs, layout, previewChanges],
  );
  const search = useOverlaps(sourceRefs, layout.order);
  const matches =
    (search.state.status === 'done' && search.state.result?.matches) || [];
  const getShotName = (source: SourceImage): string =>
    `Shot ${sourceRefs.indexOf(source) + 1}`;

  function applyChanges(changes: Partial<CombineLayout>): void {
    // The list reports a drop after its animation, which can outlast the screen.
    if (editorStore.getState().draftId !== draft.id) return;
    setPreviewChanges({});
    const mergeKey = `layout of ${initialDraft.workingImagePath}`;
    editorStore
      .getState()
      .applyEdit(
        () => changeLayout(initialDraft, { ...layout, ...changes }),
        mergeKey,
      );
  }

  const editProps = {
    layout,
    onPreview: setPreviewChanges,
    onChange: applyChanges,
  };
  const closeAdjuster = (): void => setSeamIndex(null);
  const isAdjusting = seamIndex !== null;

  const shotList = (
    <DraggableFlatList
      data={scene.sources}
      extraData={search.state}
      keyExtractor={(source) => source.assetId}
      activationDistance={10}
      containerStyle={{ flex: 1, display: isAdjusting ? 'none' : 'flex' }}
      onDragEnd={({ data }) =>
        applyChanges({ order: data.map((source) => source.assetId) })
      }
      ListHeaderComponent={
        <View className={`${CONTENT_COLUMN} gap-tileGap py-2`}>
          <UnsavedNotice />
          <LayoutControls
            joinOffer={
              <JoinOffer
                scene={scene}
                search={search}
                onChange={applyChanges}
              />
            }
            {...editProps}
          />
          <AppText role="heading" variant="section" tone="heading">
            Order
          </AppText>
        </View>
      }
      renderItem={({ item, drag, isActive }) => {
        const index = scene.sources.indexOf(item);
        return (
          <View className={`${CONTENT_COLUMN} pb-2`}>
            <ShotRow
              source={item}
              name={getShotName(item)}
              order={layout.order}
              isDragged={isActive}
              onDragStart={drag}
              onReorder={(order) => applyChanges({ order })}
              onRemove={() => setSourceToRemove(item)}
            />
            {layout.mode === 'vertical' && (
              <SeamRow
                scene={scene}
                index={index}
                match={matches[index]}
                onAdjust={() => setSeamIndex(index)}
              />
            )}
          </View>
        );
      }}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={isAdjusting ? `Seam ${seamIndex + 1}` : 'Combine'}
          onBack={isAdjusting ? closeAdjuster : navigateBack}
        />
      }
      footer={
        isAdjusting ? (
          <Button label="Done" onPress={closeAdjuster} />
        ) : (
          <Button
            label="Continue"
            onPress={() => router.dismissTo(`/editor/${draft.id}`)}
          />
        )
      }
      overlay={
        sourceToRemove && (
          <ConfirmDialog
            question={`Remove ${getShotName(sourceToRemove)}?`}
            consequence="It leaves this draft. Your original stays as it is."
            confirmLabel="Remove"
            onConfirm={async () =>
              applyChanges({
                order: layout.order.filter(
                  (id) => id !== sourceToRemove.assetId,
                ),
              })
            }
            onClose={() => setSourceToRemove(null)}
          />
        )
      }
    >
      <MeasuredView className="h-[38%]">
        {(size) => (
          <CombinePreview
            size={size}
            scene={previewScene}
            focusedAssetId={isAdjusting ? layout.order[seamIndex] : undefined}
          />
        )}
      </MeasuredView>
      <AppText variant="detail" tone="readout" className="py-1 text-center">
        {formatPixelSize(previewScene.size)}
      </AppText>
      {shotList}
      {isAdjusting && (
        <SeamAdjuster
          upper={scene.sources[seamIndex]}
          lower={scene.sources[seamIndex + 1]}
          match={matches[seamIndex]}
          onClose={closeAdjuster}
          {...editProps}
        />
      )}
    </Screen>
  );
}
